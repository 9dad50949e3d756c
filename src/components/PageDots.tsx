import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from './AppText';

const MAX_DOT_COUNT = 12;

export type PageDotsProps = {currentIndex: number; pageCount: number};

/** A Pager's position: one dot per page, or a number when there are too many pages for dots. */
export function PageDots({currentIndex, pageCount}: PageDotsProps) {
  const {t} = useTranslation();
  if (pageCount < 2) {
    return null;
  }
  return (
    <View aria-hidden className="flex-row gap-1.5 rounded-full bg-scrim/60 p-1.5">
      {pageCount > MAX_DOT_COUNT ? (
        <AppText variant="badge" color="on-accent" className="px-1.5">
          {t('common.photoPosition', {position: currentIndex + 1, count: pageCount})}
        </AppText>
      ) : (
        Array.from({length: pageCount}, (_value, index) => (
          <View
            key={index}
            className={`h-1.5 rounded-full bg-on-accent ${index === currentIndex ? 'w-4' : 'w-1.5 opacity-60'}`}
          />
        ))
      )}
    </View>
  );
}
