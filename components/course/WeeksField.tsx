import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { type Choice, ChoiceChips } from '@/components/ui/ChoiceChips';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import {
  describeWeeks,
  findWeekPattern,
  listPatternWeeks,
  type WeekPattern,
} from '@/domains/course/weeks';
import { SPACING } from '@/tokens/layout';

import { PATTERN_CHOICES, WeeksPicker, type WeeksPickerProps } from './WeeksPicker';

const CHOICES: Choice<WeekPattern | 'picked'>[] = [
  ...PATTERN_CHOICES,
  { value: 'picked', label: 'Pick', accessibilityLabel: 'Pick weeks' },
];

export function WeeksField({ error, ...props }: WeeksPickerProps & { error?: string }) {
  const { weeks, weekCount, onChange } = props;
  const [isPicking, setIsPicking] = useState(false);
  const pattern = findWeekPattern(weeks, weekCount);
  const closePicker = () => setIsPicking(false);

  function handleChoice(choice: WeekPattern | 'picked') {
    if (choice === 'picked') setIsPicking(true);
    else onChange(listPatternWeeks(choice, weekCount));
  }

  return (
    <View style={styles.field}>
      <ChoiceChips
        label="Weeks"
        choices={CHOICES}
        value={pattern ?? 'picked'}
        onChange={handleChoice}
      />
      {!pattern && weeks.length > 0 && (
        <Text variant="caption" tone="muted" style={styles.summary}>
          {describeWeeks(weeks, weekCount)}
        </Text>
      )}
      <FieldError message={error} />
      {isPicking && (
        <Sheet
          title="Weeks"
          onClose={closePicker}
          footer={<Button label="Done" onPress={closePicker} />}
        >
          <WeeksPicker {...props} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  summary: { paddingHorizontal: SPACING.sm },
});
