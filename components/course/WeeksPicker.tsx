import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { type Choice, ChoiceChips } from '@/components/ui/ChoiceChips';
import { ListGroup } from '@/components/ui/ListGroup';
import { StepperRow } from '@/components/ui/StepperRow';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/theme';
import { listIntegers } from '@/core/collections';
import {
  describeWeeks,
  listPatternWeeks,
  WEEK_PATTERNS,
  type WeekPattern,
} from '@/domains/course/weeks';
import { SPACING } from '@/tokens/layout';

export const PATTERN_CHOICES: Choice<WeekPattern>[] = [
  { value: 'every', label: 'Every week' },
  { value: 'odd', label: 'Odd', accessibilityLabel: 'Odd weeks' },
  { value: 'even', label: 'Even', accessibilityLabel: 'Even weeks' },
];

export interface WeeksPickerProps {
  weeks: readonly number[];
  weekCount: number;
  onChange: (weeks: number[]) => void;
}

/** A range of weeks with a pattern in it, and a chip to add or remove any one week. */
export function WeeksPicker({ weeks, weekCount, onChange }: WeeksPickerProps) {
  const isLargeText = useIsLargeText();
  const [range, setRange] = useState({ first: weeks[0] ?? 1, last: weeks.at(-1) ?? weekCount });
  const allWeeks = listIntegers(1, weekCount);

  function listRangeWeeks(pattern: WeekPattern, { first, last } = range) {
    return listPatternWeeks(pattern, weekCount).filter((week) => week >= first && week <= last);
  }

  const findPattern = () =>
    WEEK_PATTERNS.find((candidate) => listRangeWeeks(candidate).join() === weeks.join());
  // A half-typed range can be empty, so the pattern is kept and not derived from `weeks`.
  const [pattern, setPattern] = useState(() => findPattern() ?? 'every');
  const followsPattern = listRangeWeeks(pattern).join() === weeks.join();

  function applyRule(nextPattern: WeekPattern, nextRange: typeof range) {
    setPattern(nextPattern);
    setRange(nextRange);
    onChange(listRangeWeeks(nextPattern, nextRange));
  }

  function toggleWeek(toggled: number) {
    onChange(allWeeks.filter((week) => weeks.includes(week) !== (week === toggled)));
  }

  return (
    <>
      <ListGroup>
        <StepperRow
          label="First week"
          value={range.first}
          min={1}
          max={weekCount}
          onChange={(first) => applyRule(pattern, { ...range, first })}
        />
        <StepperRow
          label="Last week"
          value={range.last}
          min={1}
          max={weekCount}
          onChange={(last) => applyRule(pattern, { ...range, last })}
        />
      </ListGroup>
      <ChoiceChips
        label="Repeat"
        choices={PATTERN_CHOICES}
        value={followsPattern ? pattern : null}
        onChange={(nextPattern) => applyRule(nextPattern, range)}
      />
      <View>
        <View style={styles.summary}>
          <Text variant="label" aria-live="polite" style={styles.summaryText}>
            {weeks.length > 0 ? describeWeeks(weeks, weekCount) : 'Choose the weeks below'}
          </Text>
          <Button
            label="Clear"
            variant="link"
            size="small"
            isDisabled={weeks.length === 0}
            onPress={() => onChange([])}
          />
        </View>
        <View style={styles.grid}>
          {allWeeks.map((week) => (
            <View key={week} style={[styles.cell, isLargeText && styles.largeCell]}>
              <Chip
                role="checkbox"
                label={String(week)}
                accessibilityLabel={`Week ${week}`}
                isChecked={weeks.includes(week)}
                onPress={() => toggleWeek(week)}
              />
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summaryText: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { width: '16.66%', padding: SPACING.xs },
  largeCell: { width: '25%' },
});
