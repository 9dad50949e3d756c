import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useRefreshControl} from '@/hooks/useRefreshControl';
import {usePalette} from '@/theme/usePalette';

import {Button} from './Button';

/** A query result. The paging members are present for an infinite query. */
export type ListQuery = {
  refetch: () => unknown;
  isFetching: boolean;
  isError: boolean;
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
};

// Each cell adds 6, which gives a margin of 16 and a gap of 12.
const styles = StyleSheet.create({content: {padding: 10}});

function NextPageFooter({query}: {query: ListQuery}) {
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <View className="h-20 justify-center">
      {query.isFetching ? (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={palette['accent-text']}
        />
      ) : (
        <Button
          variant="text"
          label={t(query.isError ? 'common.retry' : 'common.showMore')}
          onPress={() => query.fetchNextPage?.()}
        />
      )}
    </View>
  );
}

type Props<Item> = {
  items: Item[];
  query: ListQuery;
  renderCard: (item: Item) => ReactNode;
  columnCount?: number;
  header?: ReactElement;
  /** The list scrolls to its top, without remounting its cards, when this value changes. */
  scrollResetKey?: string;
};

/** A virtualised list of cards with pull to refresh and infinite scroll. */
export function CardList<Item extends {id: string}>({
  items,
  query,
  renderCard,
  columnCount = 1,
  header,
  scrollResetKey,
}: Props<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage?.();
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item}) => <View className="grow p-1.5">{renderCard(item)}</View>}
      numColumns={columnCount}
      ListHeaderComponent={header && <View className="p-1.5">{header}</View>}
      ListFooterComponent={query.hasNextPage ? <NextPageFooter query={query} /> : null}
      onEndReached={handleEndReached}
      refreshControl={refreshControl}
      // FlashList would otherwise keep a newly prepended card above the visible area.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}
