import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import {
  type ClockTime,
  getMinuteOfDay,
  type IsoDate,
  MINUTES_PER_DAY,
  parseClockTime,
  toClockTime,
  toInstant,
  toIsoDate,
} from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { useServices } from '@/core/services/context';
import { RADII, SPACING } from '@/tokens/layout';

import { FieldError } from './FieldError';
import { RowContent, rowStyles } from './RowContent';
import { Text } from './Text';
import { createStyles, useColors, useScheme } from './theme';
import { Touchable } from './Touchable';

// A time picker needs some date. No time zone changes its clocks on this one.
const TIME_PICKER_DATE = '2024-01-17';

interface RowProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface PickerRowProps extends RowProps<Date> {
  mode: 'date' | 'time';
  text: string;
}

function PickerRow({ label, mode, text, value, onChange, error }: PickerRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  const pill = (
    <View style={[styles.pill, isOpen && styles.openPill]}>
      <Text variant="label" tone={isOpen ? 'accent' : 'text'}>
        {text}
      </Text>
    </View>
  );

  return (
    <View>
      <Touchable
        label={`${label}, ${text}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={rowStyles.row}
      >
        <RowContent title={label} badge={pill} />
      </Touchable>
      {isOpen && (
        <DatePicker
          mode={mode}
          label={label}
          value={value}
          colorScheme={scheme}
          accentColor={colors.accent}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}

export function DateRow({ value, onChange, ...props }: RowProps<IsoDate>) {
  const { formatDate } = useFormatter();
  return (
    <PickerRow
      {...props}
      mode="date"
      text={formatDate(value, 'withYear')}
      value={toInstant(value)}
      onChange={(instant) => onChange(toIsoDate(instant))}
    />
  );
}

interface TimeRowProps extends RowProps<ClockTime> {
  /** Reports midnight as "24:00", the end of the day. */
  isEndTime?: boolean;
}

export function TimeRow({ value, onChange, isEndTime, ...props }: TimeRowProps) {
  const { formatTime } = useFormatter();
  const minute = parseClockTime(value);

  function handleChange(instant: Date) {
    const pickedMinute = getMinuteOfDay(instant);
    onChange(toClockTime(isEndTime && pickedMinute === 0 ? MINUTES_PER_DAY : pickedMinute));
  }

  return (
    <PickerRow
      {...props}
      mode="time"
      text={formatTime(minute)}
      value={toInstant(TIME_PICKER_DATE, minute)}
      onChange={handleChange}
    />
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    alignSelf: 'flex-start',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.block,
    backgroundColor: colors.inset,
  },
  openPill: { backgroundColor: colors.accentTint },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
