import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { DayNotice } from '@/components/changes/DayNotice';
import { ReminderPermissionBanner } from '@/components/reminder/ReminderPermissionBanner';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { WeatherStrip } from '@/components/weather/WeatherStrip';
import { useClock } from '@/core/clock';
import type { IsoDate } from '@/core/dates';
import { useItemSegments } from '@/domains/item/hooks';
import { buildAgenda, findFeaturedOccurrence } from '@/domains/schedule/agenda';
import { useSchedule } from '@/domains/schedule/hooks';
import { isTakingPlace, listOccurrences } from '@/domains/schedule/occurrences';
import { SPACING } from '@/tokens/layout';

import { AgendaRow } from './AgendaRow';
import { NoMoreClasses } from './NoMoreClasses';
import { useInitialScroll } from './useInitialScroll';

/** The whole of today: notices, then classes and items in time order. */
export function Agenda({ today }: { today: IsoDate }) {
  const schedule = useSchedule();
  const contentStyle = useScreenContentStyle();
  const segments = useItemSegments({ start: today, end: today });
  const occurrences = useMemo(
    () => listOccurrences(schedule, { start: today, end: today }, { includeCancelled: true }),
    [schedule, today],
  );
  const entries = useMemo(() => buildAgenda(occurrences, segments), [occurrences, segments]);
  const featuredKey = useClock((now) => findFeaturedOccurrence(occurrences, now)?.key ?? null);
  const hadClasses = occurrences.some(isTakingPlace);
  const featuredIndex =
    featuredKey === null ? null : entries.findIndex(({ key }) => key === featuredKey);
  const scrollProps = useInitialScroll(hadClasses ? entries.length : 0, featuredIndex);

  return (
    <FlatList
      {...scrollProps}
      data={entries}
      contentContainerStyle={[contentStyle, styles.content]}
      ListHeaderComponent={
        <View style={styles.notices}>
          <ReminderPermissionBanner />
          <DayNotice date={today} />
          <WeatherStrip />
        </View>
      }
      renderItem={({ item }) => (
        <View style={styles.row}>
          <AgendaRow entry={item} isFeatured={item.key === featuredKey} />
        </View>
      )}
      ListFooterComponent={
        featuredKey === null ? <NoMoreClasses today={today} hadClasses={hadClasses} /> : null
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  // Each row brings its own spacing, since the list leaves `gap` out of its scroll offsets.
  content: { gap: 0, paddingTop: 0 },
  notices: { gap: SPACING.md },
  row: { paddingTop: SPACING.md },
  footer: { flexGrow: 1 },
});
