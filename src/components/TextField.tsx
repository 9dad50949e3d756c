import {type Ref, useState} from 'react';
import {TextInput, type TextInputProps, View} from 'react-native';

import {usePalette} from '@/theme/usePalette';

import {AppText} from './AppText';
import {FieldError} from './FieldError';

export type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
};

export function getFieldBorderClass(state: {hasError?: boolean; isFocused?: boolean}): string {
  if (state.hasError) {
    return 'border-error';
  }
  return state.isFocused ? 'border-accent-text' : 'border-outline';
}

export function TextField({label, error, ...inputProps}: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = getFieldBorderClass({hasError: Boolean(error), isFocused});
  const heightClass = inputProps.multiline ? 'min-h-28 py-4' : 'min-h-14';
  return (
    <View className="gap-2">
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`rounded-field border-[1.5px] bg-surface px-4 text-[16px] text-foreground ${heightClass} ${borderClass}`}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}
