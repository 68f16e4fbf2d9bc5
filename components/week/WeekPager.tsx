import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { listIntegers } from '@/core/collections';
import type { IsoDate } from '@/core/dates';

import type { SharedScroll } from './useSharedScroll';
import { WeekPage } from './WeekPage';

/** Over a year in each direction, in 3-day mode too. */
const MAX_PAGE_OFFSET = 130;
const PAGE_OFFSETS = listIntegers(-MAX_PAGE_OFFSET, MAX_PAGE_OFFSET);

export interface WeekPagerHandle {
  turnPage: (step: 1 | -1) => void;
}

interface WeekPagerProps {
  ref: Ref<WeekPagerHandle>;
  /** A date on the page whose offset is 0. */
  origin: IsoDate;
  pageOffset: number;
  height: number;
  sharedScroll: SharedScroll;
  onPageChange: (pageOffset: number) => void;
  onShowWeek: (weekNumber: number) => void;
}

function clampPageOffset(pageOffset: number): number {
  return Math.max(-MAX_PAGE_OFFSET, Math.min(MAX_PAGE_OFFSET, pageOffset));
}

/** Holds the visible page and its two neighbours. Remount it to move to a distant date. */
export function WeekPager({ ref, pageOffset, onPageChange, ...pageProps }: WeekPagerProps) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<number>>(null);
  const [initialIndex] = useState(pageOffset + MAX_PAGE_OFFSET);

  useImperativeHandle(ref, () => ({
    turnPage(step) {
      const index = clampPageOffset(pageOffset + step) + MAX_PAGE_OFFSET;
      listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
    },
  }));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const nearest = clampPageOffset(
      Math.round(nativeEvent.contentOffset.x / width) - MAX_PAGE_OFFSET,
    );
    if (nearest !== pageOffset) onPageChange(nearest);
  }

  return (
    <FlatList
      ref={listRef}
      testID="week-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={PAGE_OFFSETS}
      keyExtractor={String}
      renderItem={({ item }) => (
        <WeekPage {...pageProps} pageOffset={item} isVisible={item === pageOffset} />
      )}
      getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={3}
      scrollEventThrottle={32}
      onScroll={handleScroll}
    />
  );
}
