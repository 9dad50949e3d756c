import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {DividedCard} from '@/components/DividedCard';
import {EmptyState} from '@/components/EmptyState';
import {Icon} from '@/components/Icon';
import {IconButton} from '@/components/IconButton';
import {ScrollContent} from '@/components/ScrollContent';
import {Section, SectionButton} from '@/components/Section';
import {
  clearRecentSearches,
  removeRecentSearch,
  selectRecentSearches,
} from '@/features/recentSearches/recentSearchesSlice';
import {useAppDispatch, useAppSelector} from '@/hooks/storeHooks';

function RecentSearchRow({searchText, onPress}: {searchText: string; onPress: () => void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="button"
        aria-label={searchText}
        onPress={onPress}
        className="min-h-12 flex-1 flex-row items-center gap-3 pl-4 active:opacity-70">
        <Icon name="history" color="muted" />
        <AppText numberOfLines={1} className="flex-1">
          {searchText}
        </AppText>
      </Pressable>
      <IconButton
        icon="close"
        label={t('shop.removeRecentSearch', {searchText})}
        onPress={() => dispatch(removeRecentSearch(searchText))}
      />
    </View>
  );
}

type Props = {minQueryLength: number; onSelect: (searchText: string) => void};

/** Lists the recent searches, or explains how to search if there are none. */
export function RecentSearches({minQueryLength, onSelect}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const searchTexts = useAppSelector(selectRecentSearches);

  if (searchTexts.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title={t('shop.searchPromptTitle')}
        help={t('shop.searchPromptHelp', {minLength: minQueryLength})}
      />
    );
  }
  return (
    <ScrollContent>
      <Section
        title={t('shop.recentSearches')}
        action={
          <SectionButton
            label={t('shop.clearRecentSearches')}
            onPress={() => dispatch(clearRecentSearches())}
          />
        }>
        <DividedCard>
          {searchTexts.map(text => (
            <RecentSearchRow key={text} searchText={text} onPress={() => onSelect(text)} />
          ))}
        </DividedCard>
      </Section>
    </ScrollContent>
  );
}
