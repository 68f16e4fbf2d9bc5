import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/tokens/layout';

import { Chip } from './Chip';

export interface Choice<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface ChoiceChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice of a few. The chips fill the row, and wrap when the text is large. */
export function ChoiceChips<Value extends string | number | boolean>(
  props: ChoiceChipsProps<Value>,
) {
  const { label, choices, value, onChange } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          label={choice.label}
          accessibilityLabel={choice.accessibilityLabel}
          isChecked={choice.value === value}
          onPress={() => onChange(choice.value)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1 },
});
