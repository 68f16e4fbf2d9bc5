import { useRef } from 'react';
import type { FlatList } from 'react-native';

import { useIsLargeText } from '@/components/ui/theme';
import type { AgendaEntry } from '@/domains/schedule/agenda';
import { SPACING } from '@/tokens/layout';

/**
 * List props that keep the featured class and the entry after it in view while the list's content
 * settles, until the student touches it. With no featured class, the end of the day is shown.
 */
export function useInitialScroll(entryCount: number, featuredIndex: number | null) {
  const listRef = useRef<FlatList<AgendaEntry>>(null);
  const wasTouched = useRef(false);
  const isLargeText = useIsLargeText();
  const lastIndex = entryCount - 1;

  function scrollToFeatured() {
    if (wasTouched.current || entryCount === 0) return;
    if (featuredIndex === null) {
      listRef.current?.scrollToIndex({ index: lastIndex, viewPosition: 0.3, animated: false });
    } else if (isLargeText) {
      listRef.current?.scrollToIndex({ index: featuredIndex, animated: false });
    } else {
      // Aligning with the bottom edge scrolls no further than needed.
      const index = Math.min(featuredIndex + 1, lastIndex);
      listRef.current?.scrollToIndex({
        index,
        viewPosition: 1,
        viewOffset: -SPACING.lg,
        animated: false,
      });
    }
  }

  // The rows' own layout events arrive after the list's.
  const scheduleScroll = () => requestAnimationFrame(scrollToFeatured);

  return {
    ref: listRef,
    // A row can be scrolled to only once it has been measured.
    initialNumToRender: (featuredIndex ?? lastIndex) + 6,
    onContentSizeChange: scheduleScroll,
    onScrollToIndexFailed: ({
      index,
      averageItemLength,
    }: {
      index: number;
      averageItemLength: number;
    }) => listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false }),
    onTouchStart: () => {
      wasTouched.current = true;
    },
  };
}
