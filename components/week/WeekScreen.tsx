import { useCallback, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import type { IsoDate } from '@/core/dates';
import { getGridPage, getWeekOrigin } from '@/domains/schedule/grid/pages';
import { useSchedule } from '@/domains/schedule/hooks';
import { usePreferences } from '@/domains/settings/hooks';

import { GridSheets } from './GridSheets';
import { usePagePosition } from './usePagePosition';
import { createSharedScroll } from './useSharedScroll';
import { WeekFooter } from './WeekFooter';
import { WeekHeader } from './WeekHeader';
import { WeekPager, type WeekPagerHandle } from './WeekPager';

/** The pager's share of the window until it has been measured. */
const ESTIMATED_HEIGHT_SHARE = 0.68;

export function WeekScreen({ linkedDate }: { linkedDate: IsoDate | null }) {
  const schedule = useSchedule();
  const { dayMode } = usePreferences();
  const { width, height: windowHeight } = useWindowDimensions();
  const { origin, pageOffset, jumpCount, showDate, setPageOffset } = usePagePosition(linkedDate);
  const [height, setHeight] = useState(windowHeight * ESTIMATED_HEIGHT_SHARE);
  const [sharedScroll] = useState(createSharedScroll);
  const pagerRef = useRef<WeekPagerHandle>(null);
  const page = getGridPage(schedule, dayMode, origin, pageOffset);
  const showWeek = useCallback(
    (weekNumber: number) => showDate(getWeekOrigin(schedule, dayMode, weekNumber)),
    [schedule, dayMode, showDate],
  );

  return (
    <Screen>
      <GridSheets>
        <WeekHeader page={page} onShowWeek={showWeek} />
        <View
          style={styles.pager}
          // A tab that is not showing can report a height of 0.
          onLayout={({ nativeEvent: { layout } }) => setHeight(layout.height || height)}
        >
          <WeekPager
            key={`${jumpCount}:${width}`}
            ref={pagerRef}
            origin={origin}
            pageOffset={pageOffset}
            height={height}
            sharedScroll={sharedScroll}
            onPageChange={setPageOffset}
            onShowWeek={showWeek}
          />
        </View>
        <WeekFooter
          page={page}
          onTurnPage={(step) => pagerRef.current?.turnPage(step)}
          onShowDate={showDate}
        />
      </GridSheets>
    </Screen>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
