import { memo, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useToday } from '@/core/clock';
import { getMinuteOfDay, type IsoDate } from '@/core/dates';
import { useServices } from '@/core/services/context';
import { useItemSegments } from '@/domains/item/hooks';
import {
  computeGridLayout,
  findInitialOffset,
  type GridLayout,
} from '@/domains/schedule/grid/layout';
import { computeGridMetrics } from '@/domains/schedule/grid/metrics';
import { getGridPage } from '@/domains/schedule/grid/pages';
import { useSchedule } from '@/domains/schedule/hooks';
import { usePreferences } from '@/domains/settings/hooks';
import { SPACING } from '@/tokens/layout';

import { AllDayRow } from './AllDayRow';
import { DayColumn } from './DayColumn';
import { DayHeaders, getDayHeaderHeight } from './DayHeaders';
import { CANVAS_MARGIN, GridCanvas } from './GridCanvas';
import { PageNotice } from './PageNotice';
import { type SharedScroll, useSharedScroll } from './useSharedScroll';

const BOTTOM_MARGIN = SPACING.xs;

const DayGrid = memo(function DayGrid({ layout, today }: { layout: GridLayout; today: IsoDate }) {
  return (
    <GridCanvas
      layout={layout}
      showsNow={layout.days.some(({ date }) => date === today)}
      renderDay={(day) => <DayColumn day={day} layout={layout} isToday={day.date === today} />}
    />
  );
});

interface WeekPageProps {
  origin: IsoDate;
  pageOffset: number;
  height: number;
  isVisible: boolean;
  sharedScroll: SharedScroll;
  onShowWeek: (weekNumber: number) => void;
}

/** Each page has its own axis, because its items can add rows outside the periods. */
export const WeekPage = memo(function WeekPage(props: WeekPageProps) {
  const { origin, pageOffset, height, isVisible, sharedScroll, onShowWeek } = props;
  const schedule = useSchedule();
  const today = useToday();
  const { clock } = useServices();
  const { dayMode, timeAxis, verticalScroll } = usePreferences();
  const { width, fontScale } = useWindowDimensions();
  const page = useMemo(
    () => getGridPage(schedule, dayMode, origin, pageOffset),
    [schedule, dayMode, origin, pageOffset],
  );
  const segments = useItemSegments(page.range);
  const metrics = useMemo(
    () => computeGridMetrics(width, dayMode, fontScale),
    [width, dayMode, fontScale],
  );

  // Most pages have only their day headers above the grid, so they are laid out once.
  const [headerHeight, setHeaderHeight] = useState(getDayHeaderHeight(metrics));
  const bodyHeight = height - headerHeight;
  const fittedHeight = verticalScroll ? null : bodyHeight - CANVAS_MARGIN - BOTTOM_MARGIN;
  const layout = useMemo(
    () => computeGridLayout(schedule, page, segments, { metrics, timeAxis, fittedHeight }),
    [schedule, page, segments, metrics, timeAxis, fittedHeight],
  );
  const scrollProps = useSharedScroll(sharedScroll, isVisible, () =>
    findInitialOffset(layout, { date: today, minute: getMinuteOfDay(clock.getNow()) }, bodyHeight),
  );

  return (
    // A collapsable view would re-attach its native children when `aria-hidden` changes in mid-swipe.
    <View aria-hidden={!isVisible} collapsable={false} style={{ width, height }}>
      <View onLayout={({ nativeEvent }) => setHeaderHeight(Math.round(nativeEvent.layout.height))}>
        <PageNotice page={page} onShowWeek={onShowWeek} />
        <DayHeaders layout={layout} today={today} />
        <AllDayRow layout={layout} />
      </View>
      <ScrollView
        {...scrollProps}
        testID="week-rows"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <DayGrid layout={layout} today={today} />
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({ content: { paddingBottom: BOTTOM_MARGIN } });
