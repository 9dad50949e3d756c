import {type ReactNode, useEffect, useRef, useState} from 'react';
import {FlatList, type NativeScrollEvent, type NativeSyntheticEvent, View} from 'react-native';

import type {Size} from '@/features/photos/photoGeometry';

export type PageState = {
  index: number;
  isCurrent: boolean;
  /** The page is or has been the current one. */
  isVisited: boolean;
};

type Props<Item> = {
  items: Item[];
  pageSize: Size;
  currentIndex: number;
  onIndexChange: (index: number) => void;
  renderPage: (item: Item, state: PageState) => ReactNode;
  isSwipeEnabled?: boolean;
};

/** Swipeable pages. Only the current page and its two neighbours have content. */
export function Pager<Item>({
  items,
  pageSize,
  currentIndex,
  onIndexChange,
  renderPage,
  isSwipeEnabled = true,
}: Props<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  const scrolledIndex = useRef(currentIndex);
  const [initialIndex] = useState(currentIndex);
  const [visitedIndexes, setVisitedIndexes] = useState([currentIndex]);
  const {width} = pageSize;

  if (!visitedIndexes.includes(currentIndex)) {
    setVisitedIndexes([...visitedIndexes, currentIndex]);
  }

  // Follows a currentIndex that was changed by something other than a swipe.
  useEffect(() => {
    if (scrolledIndex.current !== currentIndex) {
      scrolledIndex.current = currentIndex;
      listRef.current?.scrollToOffset({offset: currentIndex * width, animated: false});
    }
  }, [currentIndex, width]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.round(event.nativeEvent.contentOffset.x / width);
    // iOS reports offsets beyond both ends while the list bounces.
    if (index !== scrolledIndex.current && index >= 0 && index < items.length) {
      scrolledIndex.current = index;
      onIndexChange(index);
    }
  }

  function renderItem({item, index}: {item: Item; index: number}) {
    const isCurrent = index === currentIndex;
    return (
      <View aria-hidden={!isCurrent} style={pageSize} className="overflow-hidden">
        {Math.abs(index - currentIndex) <= 1 &&
          renderPage(item, {index, isCurrent, isVisited: visitedIndexes.includes(index)})}
      </View>
    );
  }

  return (
    <View style={pageSize}>
      <FlatList
        ref={listRef}
        testID="pager"
        data={items}
        renderItem={renderItem}
        keyExtractor={(_item, index) => String(index)}
        getItemLayout={(_items, index) => ({index, length: width, offset: index * width})}
        initialScrollIndex={initialIndex}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        scrollEnabled={isSwipeEnabled}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
}
