import { View } from 'react-native';

import { COURSE_ICONS } from '@/components/course/courseIcons';
import { useStatusLabel, VARIANT_LABELS } from '@/components/schedule/statusLabels';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowContent, rowStyles } from '@/components/ui/RowContent';
import { StatusLabel, type StatusLabelProps } from '@/components/ui/StatusLabel';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useClock } from '@/core/clock';
import { useFormatter } from '@/core/locale';
import { joinDetails } from '@/core/text';
import { describeAdjustment } from '@/domains/schedule/describeChanges';
import { isTakingPlace, type Occurrence } from '@/domains/schedule/occurrences';
import { getOccurrenceStatus, getProgress } from '@/domains/schedule/status';
import { SPACING } from '@/tokens/layout';

import { useOccurrencePress } from './useOccurrencePress';

interface ClassCardProps {
  occurrence: Occurrence;
  status?: StatusLabelProps;
  /** From 0 to 1, while the class is ongoing. */
  progress?: number | null;
}

export function ClassCard({ occurrence, status, progress = null }: ClassCardProps) {
  const { course, change, variant } = occurrence;
  const styles = useStyles();
  const formatter = useFormatter();
  const { pressProps, actionsSheet } = useOccurrencePress(occurrence);
  const variantLabel = VARIANT_LABELS[variant];
  const location =
    variant === 'movedAway' && change?.kind === 'adjustment'
      ? describeAdjustment(change, formatter)
      : occurrence.classroom;
  const subtitle = joinDetails(formatter.formatTimeRange(occurrence), location);

  return (
    <Card isFlush style={!isTakingPlace(occurrence) && styles.notHeld}>
      <Touchable
        {...pressProps}
        label={joinDetails(course.name, subtitle, status?.label, variantLabel?.label)}
        style={rowStyles.row}
      >
        <RowContent
          icon={COURSE_ICONS[course.icon]}
          iconColor={course.color}
          title={course.name}
          subtitle={subtitle}
          status={status && <StatusLabel {...status} />}
          note={variantLabel && <StatusLabel {...variantLabel} />}
        />
      </Touchable>
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar label={`${course.name} progress`} progress={progress} />
        </View>
      )}
      {actionsSheet}
    </Card>
  );
}

/** A class of today, with a status that follows the clock. */
export function LiveClassCard({ occurrence }: { occurrence: Occurrence }) {
  const status = useStatusLabel(occurrence);
  const progress = useClock((now) =>
    getOccurrenceStatus(occurrence, now) === 'ongoing' ? getProgress(occurrence, now) : null,
  );
  return <ClassCard occurrence={occurrence} status={status} progress={progress} />;
}

const useStyles = createStyles((colors) => ({
  notHeld: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.background,
    boxShadow: 'none',
  },
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
