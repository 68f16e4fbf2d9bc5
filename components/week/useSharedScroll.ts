import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

const SCROLL_THROTTLE_MS = 100;

/** The vertical position of the visible page, and null until a page has been laid out. */
export type SharedScroll = StoreApi<{ offset: number | null }>;

export function createSharedScroll(): SharedScroll {
  return createStore<{ offset: number | null }>(() => ({ offset: null }));
}

/** The scroll view props that keep hidden pages level with the visible one, ready for a swipe. */
export function useSharedScroll(
  shared: SharedScroll,
  isVisible: boolean,
  getInitialOffset: () => number,
) {
  const ref = useRef<ScrollView>(null);

  useEffect(() => {
    if (isVisible) return;
    return shared.subscribe(({ offset }) =>
      ref.current?.scrollTo({ y: offset ?? 0, animated: false }),
    );
  }, [shared, isVisible]);

  function shareOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (isVisible) shared.setState({ offset: nativeEvent.contentOffset.y });
  }

  return {
    ref,
    scrollEventThrottle: SCROLL_THROTTLE_MS,
    onContentSizeChange() {
      if (isVisible && shared.getState().offset === null)
        shared.setState({ offset: getInitialOffset() });
      ref.current?.scrollTo({ y: shared.getState().offset ?? 0, animated: false });
    },
    onScroll: shareOffset,
    // Android's throttle drops the last scroll events, so these two report the final position.
    onScrollEndDrag: shareOffset,
    onMomentumScrollEnd: shareOffset,
  };
}
