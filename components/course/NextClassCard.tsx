import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavigateButton } from '@/components/location/NavigateButton';
import {
  AccentClassCard,
  AccentDetails,
  AccentStatusRow,
} from '@/components/schedule/AccentClassCard';
import { formatCountdown, VARIANT_LABELS } from '@/components/schedule/statusLabels';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useClock, useNow, useToday } from '@/core/clock';
import { getEndInstant, toIsoDate } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { joinDetails } from '@/core/text';
import type { CourseSummary } from '@/domains/course/search';
import { getPlace } from '@/domains/location/schema';
import { ALL_DATES, listCourseOccurrences, type Occurrence } from '@/domains/schedule/occurrences';
import { getOccurrenceStatus } from '@/domains/schedule/status';
import { SPACING } from '@/tokens/layout';

/** Re-renders its caller only when a class of the course ends. */
function useNextOccurrence({ course, schedule }: CourseSummary): Occurrence | undefined {
  const occurrences = useMemo(
    () => listCourseOccurrences(schedule, course.id, ALL_DATES),
    [schedule, course.id],
  );
  const index = useClock((now) => occurrences.findIndex((span) => getEndInstant(span) > now));
  return occurrences[index];
}

/** The status, with a countdown on the day of the class. */
function StatusLine({ occurrence }: { occurrence: Occurrence }) {
  const now = useNow();
  const isOngoing = getOccurrenceStatus(occurrence, now) === 'ongoing';
  const label = joinDetails(
    isOngoing ? 'Ongoing' : 'Next class',
    VARIANT_LABELS[occurrence.variant]?.label,
  );
  const countdown = occurrence.date === toIsoDate(now) ? formatCountdown(occurrence, now) : null;
  return <AccentStatusRow isOngoing={isOngoing} label={label} countdown={countdown} />;
}

/** The ongoing or next class of a course, with Navigate when it has a location. */
export function NextClassCard({ summary }: { summary: CourseSummary }) {
  const { course, sessions } = summary;
  const today = useToday();
  const occurrence = useNextOccurrence(summary);
  const place = occurrence ? occurrence.place : [course, ...sessions].map(getPlace).find(Boolean);
  const { formatRelativeDate, formatTimeRange } = useFormatter();

  if (!occurrence) {
    return (
      <>
        <ListGroup>
          <ListRow icon={CalendarCheck} title="No more classes this term" />
        </ListGroup>
        {place && <NavigateButton place={place} label={course.name} />}
      </>
    );
  }

  const { date, weekNumber } = occurrence;
  return (
    <AccentClassCard>
      <StatusLine occurrence={occurrence} />
      <View accessible style={styles.text}>
        <Text variant="title" tone="onAccent">
          {formatRelativeDate(date, today, 'long')}
        </Text>
        <Text font="semibold" tone="onAccent">
          {joinDetails(
            formatTimeRange(occurrence),
            weekNumber !== null && `Week\u00a0${weekNumber}`,
          )}
        </Text>
        <AccentDetails occurrence={occurrence} />
      </View>
      {place && <NavigateButton place={place} label={course.name} variant="onAccent" />}
    </AccentClassCard>
  );
}

const styles = StyleSheet.create({ text: { gap: SPACING.xs } });
