import { router } from 'expo-router';
import BookPlus from 'lucide-react-native/icons/book-plus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Coffee from 'lucide-react-native/icons/coffee';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/Section';
import type { IsoDate } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { findNextClassDay } from '@/domains/schedule/agenda';
import { useSchedule } from '@/domains/schedule/hooks';
import { getTermRange } from '@/domains/schedule/term';
import { SPACING } from '@/tokens/layout';

import { ClassCard } from './ClassCard';

const MAX_PREVIEW_COUNT = 6;

interface NoMoreClassesProps {
  today: IsoDate;
  hadClasses: boolean;
}

/** The end of Today when no class is left: what comes next, or what to do if nothing does. */
export function NoMoreClasses({ today, hadClasses }: NoMoreClassesProps) {
  const schedule = useSchedule();
  const { formatDate, formatRelativeDate } = useFormatter();
  const nextDay = useMemo(() => findNextClassDay(schedule, today), [schedule, today]);
  const title = hadClasses ? 'No more classes today' : 'No classes today';

  if (schedule.courses.length === 0) {
    return (
      <EmptyState icon={BookPlus} title={title} message="Add your courses to see what’s next here.">
        <Button label="Add a course" onPress={() => router.push('/course/new')} />
        <Button
          label="Scan timetable"
          variant="secondary"
          icon={ScanLine}
          onPress={() => router.push('/scan')}
        />
      </EmptyState>
    );
  }

  if (!nextDay) {
    const termEnd = getTermRange(schedule).end;
    const message =
      today > termEnd
        ? `The term ended on ${formatDate(termEnd, 'long')}.`
        : 'There are no more classes this term.';
    return (
      <EmptyState icon={CalendarCheck} title={title} message={message}>
        <Button label="Set up the next term" onPress={() => router.push('/timetable/new')} />
      </EmptyState>
    );
  }

  return (
    <View style={styles.nextDay}>
      <EmptyState
        icon={hadClasses ? CalendarCheck : Coffee}
        title={title}
        message={`Your next class day is ${formatDate(nextDay.date, 'long')}.`}
      />
      <SectionTitle>{formatRelativeDate(nextDay.date, today, 'long')}</SectionTitle>
      {nextDay.occurrences.slice(0, MAX_PREVIEW_COUNT).map((occurrence) => (
        <ClassCard key={occurrence.key} occurrence={occurrence} />
      ))}
      {nextDay.occurrences.length > MAX_PREVIEW_COUNT && (
        <Button
          variant="link"
          label={`See all ${nextDay.occurrences.length} in Week`}
          onPress={() => router.navigate({ pathname: '/week', params: { date: nextDay.date } })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ nextDay: { gap: SPACING.md } });
