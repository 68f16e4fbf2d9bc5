import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/components/ui/theme';
import { getWeekday, type IsoDate, toClockTime } from '@/core/dates';
import { useServices } from '@/core/services/context';
import type { VerticalScale } from '@/domains/schedule/grid/scale';
import { findSlot, type Slot } from '@/domains/schedule/grid/slots';
import { RADII } from '@/tokens/layout';

const LONG_PRESS_MS = 350;
/** Keeps the highlight from flashing at the start of a swipe. */
const HIGHLIGHT_DELAY_MS = 90;

function openCourseEditor(date: IsoDate, slot: Slot | null): void {
  const time = slot && (slot.periods ?? { start: toClockTime(slot.startMinute) });
  router.push({ pathname: '/course/new', params: { weekday: getWeekday(date), ...time } });
}

interface EmptyCellsProps {
  date: IsoDate;
  scale: VerticalScale;
  /** Introduces the day to a screen reader, which reaches this before the day's blocks. */
  label: string;
}

/** The space behind a day's blocks. A tap adds a class, and a long press and drag a longer one. */
export function EmptyCells({ date, scale, label }: EmptyCellsProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const [pressedSlot, setPressedSlot] = useState<Slot | null>(null);
  const [draggedSlot, setDraggedSlot] = useState<Slot | null>(null);
  // Stays null when a screen reader activates the day, since that press has no position.
  const tappedSlot = useRef<Slot | null>(null);
  const highlight = draggedSlot ?? pressedSlot;

  function handlePressIn({ nativeEvent: { locationY } }: GestureResponderEvent) {
    tappedSlot.current = findSlot(scale, locationY, locationY);
    setPressedSlot(tappedSlot.current);
  }

  function handlePress() {
    openCourseEditor(date, tappedSlot.current);
    tappedSlot.current = null;
  }

  function selectSlot({ y, translationY }: { y: number; translationY: number }) {
    const slot = findSlot(scale, y - translationY, y);
    if (slot?.top === draggedSlot?.top && slot?.height === draggedSlot?.height) return;
    haptics.play('selection');
    setDraggedSlot(slot);
  }

  const drag = Gesture.Pan()
    .withTestId(`drag-${date}`)
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(selectSlot)
    .onUpdate(selectSlot)
    .onEnd(({ y, translationY }, isCompleted) => {
      if (isCompleted) openCourseEditor(date, findSlot(scale, y - translationY, y));
    })
    .onFinalize(() => setDraggedSlot(null));

  return (
    <GestureDetector gesture={drag} touchAction="manipulation">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Pressable
          testID="grid-day"
          role="button"
          aria-label={label}
          accessibilityHint="Adds a class on this day"
          unstable_pressDelay={HIGHLIGHT_DELAY_MS}
          delayLongPress={LONG_PRESS_MS - HIGHLIGHT_DELAY_MS}
          onPressIn={handlePressIn}
          onPressOut={() => setPressedSlot(null)}
          onPress={handlePress}
          // A long press belongs to the drag, so its release must not also count as a tap.
          onLongPress={() => (tappedSlot.current = null)}
          style={StyleSheet.absoluteFill}
        />
        {highlight && (
          <View style={[styles.highlight, { top: highlight.top, height: highlight.height }]}>
            <Icon icon={Plus} tone="accent" />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  highlight: {
    position: 'absolute',
    left: 1,
    right: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.block,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
    pointerEvents: 'none',
  },
}));
