import {type Ref, use, useRef, useState} from 'react';
import {Keyboard, TextInput, type TextInputProps, View} from 'react-native';

import {usePalette} from '@/theme/usePalette';

import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {FieldScrollerContext} from './KeyboardAwareScrollView';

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
  const fieldScroller = use(FieldScrollerContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = getFieldBorderClass({hasError: Boolean(error), isFocused});
  // Past the maximum height the text scrolls inside the field, so the caret stays in view.
  const heightClass = inputProps.multiline ? 'max-h-36 min-h-28 py-4' : 'min-h-14';

  function handleFocus() {
    setIsFocused(true);
    fieldScroller?.setFocusedField(fieldRef.current);
    // An open keyboard causes no further layout event.
    if (Keyboard.isVisible()) {
      fieldScroller?.scrollToFocusedField();
    }
  }

  function handleBlur() {
    setIsFocused(false);
    fieldScroller?.setFocusedField(null);
  }

  return (
    <View ref={fieldRef} className="gap-2">
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={handleFocus}
        onBlur={handleBlur}
        className={`rounded-field border-[1.5px] bg-surface px-4 text-[16px] text-foreground ${heightClass} ${borderClass}`}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}
