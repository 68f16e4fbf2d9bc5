import { StyleSheet, View } from 'react-native';

import { NavigateButton } from '@/components/location/NavigateButton';
import {
  AccentClassCard,
  AccentDetails,
  AccentStatusRow,
} from '@/components/schedule/AccentClassCard';
import { formatCountdown, VARIANT_LABELS } from '@/components/schedule/statusLabels';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/core/clock';
import { useFormatter } from '@/core/locale';
import { joinDetails } from '@/core/text';
import type { Occurrence } from '@/domains/schedule/occurrences';
import { getOccurrenceStatus, getProgress } from '@/domains/schedule/status';
import { SPACING } from '@/tokens/layout';

import { useOccurrencePress } from './useOccurrencePress';

/** The saturated card: the ongoing class, or else the next one. */
export function FeaturedClassCard({ occurrence }: { occurrence: Occurrence }) {
  const { course, classroom, instructor, place } = occurrence;
  const isLargeText = useIsLargeText();
  const now = useNow();
  const { formatTimeRange } = useFormatter();
  const { pressProps, actionsSheet } = useOccurrencePress(occurrence);

  const isOngoing = getOccurrenceStatus(occurrence, now) === 'ongoing';
  const heading = joinDetails(isOngoing ? 'Ongoing' : 'Next', formatTimeRange(occurrence));
  const countdown = formatCountdown(occurrence, now);
  const details = joinDetails(classroom, instructor);
  const variantLabel = VARIANT_LABELS[occurrence.variant];

  return (
    <AccentClassCard>
      <Touchable
        {...pressProps}
        label={joinDetails(course.name, heading, countdown, details, variantLabel?.label)}
        style={styles.summary}
      >
        <AccentStatusRow
          isOngoing={isOngoing}
          label={isLargeText ? heading.replace(' · ', '\n') : heading}
          countdown={countdown}
        />
        <View style={styles.titles}>
          <Text variant="title" tone="onAccent" numberOfLines={4}>
            {course.name}
          </Text>
          <AccentDetails occurrence={occurrence} />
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
    </AccentClassCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.lg },
  progress: { flexGrow: 1, minWidth: '40%' },
  titles: { gap: SPACING.xs },
});
