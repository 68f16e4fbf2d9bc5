import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import { NavigateButton } from '@/components/location/NavigateButton';
import { STATUS_LABELS, VARIANT_LABELS } from '@/components/schedule/statusLabels';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { createStyles, useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/core/clock';
import { getEndInstant, getStartInstant } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { formatDuration, joinDetails } from '@/core/text';
import type { Occurrence } from '@/domains/schedule/occurrences';
import { countMinutesUntil, getOccurrenceStatus, getProgress } from '@/domains/schedule/status';
import { RADII, SPACING } from '@/tokens/layout';

import { useOccurrencePress } from './useOccurrencePress';

/** The saturated card: the ongoing class, or else the next one. */
export function FeaturedClassCard({ occurrence }: { occurrence: Occurrence }) {
  const { course, classroom, instructor, place } = occurrence;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const { formatTimeRange } = useFormatter();
  const { pressProps, actionsSheet } = useOccurrencePress(occurrence);

  const isOngoing = getOccurrenceStatus(occurrence, now) === 'ongoing';
  const status = STATUS_LABELS[isOngoing ? 'ongoing' : 'upcoming'];
  const heading = joinDetails(isOngoing ? status.label : 'Next', formatTimeRange(occurrence));
  const countdown = isOngoing
    ? `${formatDuration(countMinutesUntil(getEndInstant(occurrence), now))} left`
    : `in ${formatDuration(countMinutesUntil(getStartInstant(occurrence), now))}`;
  const details = joinDetails(classroom, instructor);
  const variantLabel = VARIANT_LABELS[occurrence.variant];

  return (
    <View style={styles.card}>
      <Touchable
        {...pressProps}
        label={joinDetails(course.name, heading, countdown, details, variantLabel?.label)}
        style={styles.summary}
      >
        <View style={styles.statusRow}>
          <View style={styles.pill}>
            <StatusLabel
              icon={status.icon}
              label={isLargeText ? heading.replace(' · ', '\n') : heading}
              tone="onAccent"
            />
          </View>
          <Text variant="caption" font="mono" tone="onAccent">
            {countdown}
          </Text>
        </View>
        <View style={styles.titles}>
          <Text variant="title" tone="onAccent" numberOfLines={4}>
            {course.name}
          </Text>
          {details ? (
            <StatusLabel icon={classroom ? MapPin : UserRound} label={details} tone="onAccent" />
          ) : null}
          {variantLabel && <StatusLabel {...variantLabel} tone="onAccent" />}
        </View>
      </Touchable>
      {(isOngoing || place) && (
        <View style={styles.footer}>
          {isOngoing && (
            <View style={styles.progress}>
              <ProgressBar
                label={`${course.name} progress`}
                progress={getProgress(occurrence, now)}
                isOnAccent
              />
            </View>
          )}
          {place && <NavigateButton place={place} label={course.name} variant="onAccent" />}
        </View>
      )}
      {actionsSheet}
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
  summary: { gap: SPACING.md },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  pill: {
    flexShrink: 1,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.accentFillDeep,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  progress: { flexGrow: 1, minWidth: '40%' },
  titles: { gap: SPACING.xs },
}));
