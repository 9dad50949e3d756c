import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

type Props = {
  title: string;
  index: number;
  photoCount: number;
  onPress: () => void;
  children: ReactNode;
};

/** Fills a Pager page, and is announced as a photo that opens the PhotoViewer. */
export function PhotoButton({title, index, photoCount, onPress, children}: Props) {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('common.photoLabel', {name: title, position: index + 1, count: photoCount})}
      accessibilityHint={t('common.openPhotoHint')}
      onPress={onPress}
      className="flex-1 active:opacity-90">
      {children}
    </Pressable>
  );
}
