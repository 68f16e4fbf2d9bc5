import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RowContent, rowStyles } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/core/locale';
import { formatDuration, joinDetails } from '@/core/text';
import { getGap } from '@/domains/timetable/periodEdits';
import type { Period } from '@/domains/timetable/schema';
import { formatPeriodTimes } from '@/domains/timetable/wording';
import { RADII, SIZES, SPACING } from '@/tokens/layout';

interface PeriodRowProps {
  period: Period;
  next: Period | undefined;
  onPress: () => void;
}

function describeGap(gap: number): string {
  return gap === 0 ? 'no break' : `${formatDuration(gap)} break`;
}

export function PeriodRow({ period, next, onPress }: PeriodRowProps) {
  const styles = useStyles();
  const times = formatPeriodTimes(period, useFormatter());
  const details = joinDetails(
    `${period.durationMin} min`,
    next && describeGap(getGap(period, next)),
  );

  return (
    <Touchable
      label={`Period ${period.index}, ${times}, ${details}`}
      onPress={onPress}
      style={rowStyles.row}
    >
      <View style={styles.number}>
        <Text font="extrabold" tone="accent" maxFontSizeMultiplier={1.4}>
          {period.index}
        </Text>
      </View>
      <RowContent title={times} subtitle={details} />
      <Icon icon={ChevronRight} size="small" tone="muted" />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  number: {
    minWidth: SIZES.iconTile,
    minHeight: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: colors.accentTint,
  },
}));
