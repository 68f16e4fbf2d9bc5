import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TimeRow } from '@/components/ui/DateTimeRows';
import { parseClockTime, toClockTime } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import {
  getSessionTimes,
  type MinuteRange,
  type SessionTiming,
} from '@/domains/course/sessionTimes';
import { createCustomTiming, createPeriodTiming } from '@/domains/course/slots';
import type { PeriodTimes } from '@/domains/timetable/schema';
import { SPACING } from '@/tokens/layout';

export interface SessionTimeFieldProps {
  value: SessionTiming;
  periods: readonly PeriodTimes[];
  onChange: (timing: SessionTiming) => void;
  /** Own times that one tap selects. */
  suggestions?: readonly MinuteRange[];
  /** Shown under the end of own times. */
  error?: string;
}

export function CustomTimesField(props: SessionTimeFieldProps) {
  const { value, periods, onChange, suggestions = [], error } = props;
  const { formatTimeRange } = useFormatter();
  const { startMinute, endMinute } = getSessionTimes(value, periods);
  const setTimes = (times: MinuteRange) => onChange(createCustomTiming(times, periods));

  /** A valid class keeps its length when its start moves. */
  function moveStart(start: number) {
    const end = endMinute > startMinute ? start + endMinute - startMinute : endMinute;
    setTimes({ startMinute: start, endMinute: end });
  }

  return (
    <View>
      <View style={styles.timeRows}>
        <TimeRow
          label="Starts"
          value={toClockTime(startMinute)}
          onChange={(time) => moveStart(parseClockTime(time))}
        />
        <TimeRow
          label="Ends"
          isEndTime
          value={toClockTime(endMinute)}
          error={error}
          onChange={(time) => setTimes({ startMinute, endMinute: parseClockTime(time) })}
        />
      </View>
      <View style={styles.shortcuts}>
        <Button
          label="Use periods instead"
          variant="link"
          size="small"
          onPress={() =>
            onChange(createPeriodTiming(value.startPeriod, value.periodCount, periods))
          }
        />
        {suggestions.map((times) => {
          const label = formatTimeRange(times);
          return (
            <Button
              key={label}
              label={label}
              accessibilityLabel={`Use ${label}`}
              variant="tinted"
              size="small"
              onPress={() => setTimes(times)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeRows: { marginHorizontal: -SPACING.sm },
  shortcuts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
});
