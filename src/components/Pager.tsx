import {type ReactNode, useCallback, useLayoutEffect, useRef, useState} from 'react';
import {type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View} from 'react-native';

import type {Size} from '@/utils/geometry';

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
  const scrollRef = useRef<ScrollView>(null);
  const scrolledIndex = useRef(currentIndex);
  const [visitedIndexes, setVisitedIndexes] = useState([currentIndex]);
  const {width} = pageSize;

  if (!visitedIndexes.includes(currentIndex)) {
    setVisitedIndexes([...visitedIndexes, currentIndex]);
  }

  const scrollToCurrentPage = useCallback(() => {
    scrolledIndex.current = currentIndex;
    scrollRef.current?.scrollTo({x: currentIndex * width, animated: false});
  }, [currentIndex, width]);

  // Follows a currentIndex that was changed by something other than a swipe.
  useLayoutEffect(() => {
    if (scrolledIndex.current !== currentIndex) {
      scrollToCurrentPage();
    }
  }, [currentIndex, scrollToCurrentPage]);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.round(event.nativeEvent.contentOffset.x / width);
    // iOS reports offsets beyond both ends while the view bounces.
    if (index !== scrolledIndex.current && index >= 0 && index < items.length) {
      scrolledIndex.current = index;
      onIndexChange(index);
    }
  }

  return (
    <View style={pageSize}>
      <ScrollView
        ref={scrollRef}
        testID="pager"
        onContentSizeChange={scrollToCurrentPage}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        scrollEnabled={isSwipeEnabled}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}>
        {items.map((item, index) => {
          const isCurrent = index === currentIndex;
          return (
            <View key={index} aria-hidden={!isCurrent} style={pageSize} className="overflow-hidden">
              {Math.abs(index - currentIndex) <= 1 &&
                renderPage(item, {index, isCurrent, isVisited: visitedIndexes.includes(index)})}
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}
