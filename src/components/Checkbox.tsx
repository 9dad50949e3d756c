import {Pressable, View} from 'react-native';

import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {Icon} from './Icon';

type Props = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
};

export function Checkbox({label, isChecked, onChange, error}: Props) {
  return (
    <View className="gap-2">
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={label}
        onPress={() => onChange(!isChecked)}
        className={`min-h-14 flex-row items-center gap-3 rounded-field border-[1.5px] px-4 py-3 active:opacity-70 ${error ? 'border-error bg-error/12' : 'border-outline bg-surface'}`}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={error ? 'error' : 'accent-text'}
        />
        <AppText variant="strong" className="flex-1">
          {label}
        </AppText>
      </Pressable>
      <FieldError message={error} />
    </View>
  );
}
