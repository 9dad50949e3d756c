import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Chip} from '@/components/Chip';
import {FieldError} from '@/components/FieldError';
import {
  CONTACT_TIMES,
  DESIGN_STYLES,
  ROOM_TYPES,
} from '@/features/designRequests/designRequestForm';

import type {DesignRequestForm} from '../useDesignRequestForm';

const OPTIONS = {roomType: ROOM_TYPES, style: DESIGN_STYLES, contactTime: CONTACT_TIMES};

export function ChoiceField({form, name}: {form: DesignRequestForm; name: keyof typeof OPTIONS}) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control: form.control, name});
  const label = t(`designRequests.${name}`);
  return (
    <View className="gap-1">
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {OPTIONS[name].map(option => (
          <Chip
            key={option}
            label={t(`designRequests.options.${option}`)}
            isSelected={option === field.value}
            onPress={() => field.onChange(option)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
