import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {TextColor} from '@/theme/tones';

import {IconButton} from './IconButton';
import {PageDots, type PageDotsProps} from './PageDots';

type Props = PageDotsProps & {color: TextColor; onIndexChange: (index: number) => void};

/** PageDots between Previous and Next buttons, which wrap around at the ends. */
export function PagerControls({currentIndex, pageCount, color, onIndexChange}: Props) {
  const {t} = useTranslation();
  if (pageCount < 2) {
    return null;
  }
  return (
    <View className="flex-row items-center justify-between px-1">
      <IconButton
        icon="chevron-left"
        label={t('common.previousPhoto')}
        color={color}
        onPress={() => onIndexChange((currentIndex + pageCount - 1) % pageCount)}
      />
      <PageDots currentIndex={currentIndex} pageCount={pageCount} />
      <IconButton
        icon="chevron-right"
        label={t('common.nextPhoto')}
        color={color}
        onPress={() => onIndexChange((currentIndex + 1) % pageCount)}
      />
    </View>
  );
}
