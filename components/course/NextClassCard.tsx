import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { View } from 'react-native';

import { NavigateButton } from '@/components/location/NavigateButton';
import { STATUS_LABELS, VARIANT_LABELS } from '@/components/schedule/statusLabels';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { useClock, useNow, useToday } from '@/core/clock';
import { getEndInstant, getStartInstant, toIsoDate } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { formatDuration, joinDetails } from '@/core/text';
import type { CourseSummary } from '@/domains/course/search';
import { getPlace } from '@/domains/location/schema';
import { ALL_DATES, listOccurrences, type Occurrence } from '@/domains/schedule/occurrences';
import { countMinutesUntil, getOccurrenceStatus } from '@/domains/schedule/status';
import { RADII, SPACING } from '@/tokens/layout';

/** Re-renders its caller only when a class of the course ends. */
function useNextOccurrence({ course, sessions, schedule }: CourseSummary): Occurrence | undefined {
  const occurrences = useMemo(
    () =>
      listOccurrences({ ...schedule, sessions }, ALL_DATES).filter(
        (occurrence) => occurrence.course.id === course.id,
      ),
    [course, sessions, schedule],
  );
  const index = useClock((now) => occurrences.findIndex((span) => getEndInstant(span) > now));
  return occurrences[index];
}

/** The status, with a countdown on the day of the class. */
function StatusLine({ occurrence }: { occurrence: Occurrence }) {
  const styles = useStyles();
  const now = useNow();
  const isOngoing = getOccurrenceStatus(occurrence, now) === 'ongoing';
  const duration = formatDuration(
    countMinutesUntil(isOngoing ? getEndInstant(occurrence) : getStartInstant(occurrence), now),
  );
  const label = joinDetails(
    isOngoing ? 'Ongoing' : 'Next class',
    VARIANT_LABELS[occurrence.variant]?.label,
  );
  return (
    <View style={styles.statusLine}>
      <View style={styles.pill}>
        <StatusLabel
          icon={STATUS_LABELS[isOngoing ? 'ongoing' : 'upcoming'].icon}
          label={label}
          tone="onAccent"
        />
      </View>
      {occurrence.date === toIsoDate(now) && (
        <Text variant="caption" font="mono" tone="onAccent">
          {isOngoing ? `${duration} left` : `in ${duration}`}
        </Text>
      )}
    </View>
  );
}

/** The ongoing or next class of a course, with Navigate when it has a location. */
export function NextClassCard({ summary }: { summary: CourseSummary }) {
  const { course, sessions } = summary;
  const today = useToday();
  const occurrence = useNextOccurrence(summary);
  const place = occurrence ? occurrence.place : [course, ...sessions].map(getPlace).find(Boolean);
  const styles = useStyles();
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

  const { date, weekNumber, classroom, instructor } = occurrence;
  const details = joinDetails(classroom, instructor);
  return (
    <View style={styles.card}>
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
        {classroom && <StatusLabel icon={MapPin} label={details} tone="onAccent" />}
      </View>
      {place && <NavigateButton place={place} label={course.name} variant="onAccent" />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.hero,
    backgroundColor: colors.accentFill,
    boxShadow: colors.accentShadow,
  },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  pill: {
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.accentFillDeep,
  },
  text: { gap: SPACING.xs },
}));
