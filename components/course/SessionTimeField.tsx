import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/core/locale';
import { useServices } from '@/core/services/context';
import { getSessionTimes } from '@/domains/course/sessionTimes';
import { createCustomTiming, createPeriodTiming } from '@/domains/course/slots';
import { describePeriods } from '@/domains/course/wording';
import { SIZES, SPACING } from '@/tokens/layout';

import { CustomTimesField, type SessionTimeFieldProps } from './CustomTimesField';
import { StartPeriodSheet } from './StartPeriodSheet';

function PeriodsField({ value, periods, onChange }: SessionTimeFieldProps) {
  const { startPeriod, periodCount } = value;
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const times = useFormatter().formatTimeRange(getSessionTimes(value, periods));
  const [isPicking, setIsPicking] = useState(false);

  function setPeriodCount(count: number) {
    haptics.play('selection');
    onChange(createPeriodTiming(startPeriod, count, periods));
  }

  return (
    <View style={[styles.row, isLargeText && styles.largeRow]}>
      <Touchable
        label={`${describePeriods(value)}, ${times}`}
        onPress={() => setIsPicking(true)}
        style={[styles.summary, isLargeText && styles.largeSummary]}
      >
        <View style={styles.title}>
          <Text font="bold">{describePeriods(value)}</Text>
          <Icon icon={ChevronsUpDown} size="small" tone="muted" />
        </View>
        <Text variant="caption" font="mono" tone="muted">
          {times}
        </Text>
      </Touchable>
      <IconButton
        icon={Minus}
        variant="inset"
        label="One period shorter"
        isDisabled={periodCount === 1}
        onPress={() => setPeriodCount(periodCount - 1)}
      />
      <IconButton
        icon={Plus}
        variant="inset"
        label="One period longer"
        isDisabled={startPeriod + periodCount > periods.length}
        onPress={() => setPeriodCount(periodCount + 1)}
      />
      <IconButton
        icon={Clock}
        variant="inset"
        label="Set exact times"
        onPress={() => onChange(createCustomTiming(getSessionTimes(value, periods), periods))}
      />
      {isPicking && (
        <StartPeriodSheet
          value={value}
          periods={periods}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

/** The periods of a session, or its own start and end. */
export function SessionTimeField(props: SessionTimeFieldProps) {
  return props.value.customStart === null ? (
    <PeriodsField {...props} />
  ) : (
    <CustomTimesField {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingLeft: SPACING.sm },
  largeRow: { flexWrap: 'wrap', gap: SPACING.sm },
  summary: { flexGrow: 1, minHeight: SIZES.field, justifyContent: 'center' },
  largeSummary: { width: '100%' },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
