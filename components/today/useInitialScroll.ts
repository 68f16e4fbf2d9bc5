import { useRef } from 'react';
import type {
  FlatList,
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';

import type { AgendaEntry } from '@/domains/schedule/agenda';

const ROWS_AFTER_TARGET = 5;

function sumHeights(heights: number[]): number {
  return heights.reduce((sum, height) => sum + height, 0);
}

/**
 * Scrolls just far enough to show the row at `targetIndex` and the one after it. It keeps doing so
 * while rows are measured and the weather arrives, until the student touches or scrolls the list.
 * The header is row 0, the entries follow, and the footer is last.
 */
export function useInitialScroll(targetIndex: number) {
  const listRef = useRef<FlatList<AgendaEntry>>(null);
  const layout = useRef({
    viewportHeight: 0,
    rowHeights: [] as number[],
    offset: 0,
    isActive: true,
  });

  function scrollToTarget() {
    const { viewportHeight, rowHeights, isActive } = layout.current;
    if (!isActive || viewportHeight === 0) return;
    const top = sumHeights(rowHeights.slice(0, targetIndex));
    const bottom = sumHeights(rowHeights.slice(0, targetIndex + 2));
    layout.current.offset = Math.min(top, Math.max(0, bottom - viewportHeight));
    listRef.current?.scrollToOffset({ offset: layout.current.offset, animated: false });
  }

  function measureRow(rowIndex: number, event: LayoutChangeEvent) {
    layout.current.rowHeights[rowIndex] = event.nativeEvent.layout.height;
    scrollToTarget();
  }

  const listProps = {
    ref: listRef,
    initialNumToRender: targetIndex + ROWS_AFTER_TARGET,
    onLayout(event: LayoutChangeEvent) {
      layout.current.viewportHeight = event.nativeEvent.layout.height;
      scrollToTarget();
    },
    onTouchStart() {
      layout.current.isActive = false;
    },
    // A screen reader scrolls without a touch.
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      if (nativeEvent.contentOffset.y > layout.current.offset + 1) layout.current.isActive = false;
    },
  };

  return { listProps, measureRow };
}
