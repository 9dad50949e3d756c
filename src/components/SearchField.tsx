import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, TextInput, View} from 'react-native';

import {usePalette} from '@/theme/usePalette';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

const MAX_QUERY_LENGTH = 200;
const FIELD_CLASSES = 'min-h-11 flex-row items-center gap-2 rounded-field bg-surface pl-3';

type Props = {value: string; onChangeText: (text: string) => void; onSubmit: () => void};

export function SearchField({value, onChangeText, onSubmit}: Props) {
  const {t} = useTranslation();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View className={`flex-1 ${FIELD_CLASSES}`}>
      <Icon name="magnify" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('shop.searchLabel')}
        placeholder={t('shop.searchPlaceholder')}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 py-0 text-[15px] text-foreground"
      />
      {value !== '' && (
        <IconButton icon="close-circle" label={t('common.clearSearch')} onPress={clearText} />
      )}
    </View>
  );
}

/** A button with the appearance of an empty SearchField. */
export function SearchFieldButton({onPress}: {onPress: () => void}) {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('shop.searchLabel')}
      onPress={onPress}
      className={`active:opacity-80 ${FIELD_CLASSES}`}>
      <Icon name="magnify" />
      <AppText color="muted" numberOfLines={1} className="flex-1">
        {t('shop.searchPlaceholder')}
      </AppText>
    </Pressable>
  );
}
