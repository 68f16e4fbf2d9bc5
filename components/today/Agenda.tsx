import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { DayNotice } from '@/components/changes/DayNotice';
import { ReminderPermissionBanner } from '@/components/reminder/ReminderPermissionBanner';
import { WeatherStrip } from '@/components/weather/WeatherStrip';
import { useClock } from '@/core/clock';
import type { IsoDate } from '@/core/dates';
import { useItemSegments } from '@/domains/item/hooks';
import { useScheduleReminderProblem } from '@/domains/reminder/hooks';
import { buildAgenda, findFeaturedOccurrence } from '@/domains/schedule/agenda';
import { useSchedule } from '@/domains/schedule/hooks';
import { isTakingPlace, listOccurrences } from '@/domains/schedule/occurrences';
import { SCREEN_INSET, SPACING } from '@/tokens/layout';

import { AgendaRow } from './AgendaRow';
import { NoMoreClasses } from './NoMoreClasses';
import { useInitialScroll } from './useInitialScroll';

/** The whole of today: notices, then classes and items in time order. */
export function Agenda({ today }: { today: IsoDate }) {
  const schedule = useSchedule();
  const segments = useItemSegments({ start: today, end: today });
  const occurrences = useMemo(
    () => listOccurrences(schedule, { start: today, end: today }, { includeCancelled: true }),
    [schedule, today],
  );
  const entries = useMemo(() => buildAgenda(occurrences, segments), [occurrences, segments]);
  const featuredKey = useClock((now) => findFeaturedOccurrence(occurrences, now)?.key ?? null);
  const hadClasses = occurrences.some(isTakingPlace);
  const featuredIndex = entries.findIndex(({ key }) => key === featuredKey);
  const footerRowIndex = entries.length + 1;
  const endOfDayRowIndex = hadClasses ? entries.length : 0;
  const currentRowIndex = featuredKey === null ? endOfDayRowIndex : featuredIndex + 1;
  // The banner that offers the permission prompt must not open scrolled out of view.
  const needsPermission = useScheduleReminderProblem() === 'undetermined';
  const { listProps, measureRow } = useInitialScroll(needsPermission ? 0 : currentRowIndex);

  return (
    <FlatList
      {...listProps}
      data={entries}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View onLayout={(event) => measureRow(0, event)} style={styles.notices}>
          <ReminderPermissionBanner />
          <DayNotice date={today} />
          <WeatherStrip />
          {/* Adds a gap under the notices only when one is shown. */}
          <View />
        </View>
      }
      renderItem={({ item, index }) => (
        <View onLayout={(event) => measureRow(index + 1, event)} style={styles.row}>
          <AgendaRow entry={item} isFeatured={item.key === featuredKey} />
        </View>
      )}
      ListFooterComponent={
        <View onLayout={(event) => measureRow(footerRowIndex, event)} style={styles.footer}>
          {featuredKey === null && <NoMoreClasses today={today} hadClasses={hadClasses} />}
        </View>
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_INSET, paddingBottom: SPACING.md },
  notices: { gap: SPACING.md },
  row: { paddingBottom: SPACING.md },
  footer: { flexGrow: 1 },
});
