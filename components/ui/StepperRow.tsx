import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { useServices } from '@/core/services/context';
import { RADII, SIZES, SPACING } from '@/tokens/layout';
import { FONT_FAMILIES, TEXT_STYLES } from '@/tokens/typography';

import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { RowContent, rowStyles } from './RowContent';
import { createStyles, useScheme } from './theme';

interface StepperRowProps {
  label: string;
  /** Such as the unit. */
  subtitle?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** A typed value is passed on even outside `min` to `max`, for the form's schema to refuse. */
  onChange: (value: number) => void;
  error?: string;
}

/** A whole number that the student steps or types. */
export function StepperRow({
  label,
  subtitle,
  value,
  min,
  max,
  step = 1,
  onChange,
  error,
}: StepperRowProps) {
  const styles = useStyles();
  const scheme = useScheme();
  const { haptics } = useServices();
  const { fontScale } = useWindowDimensions();
  // An emptied field reports 0 but stays empty, so that the next digit does not follow a zero.
  const [isEmpty, setIsEmpty] = useState(false);

  function stepBy(amount: number) {
    haptics.play('selection');
    setIsEmpty(false);
    onChange(Math.min(max, Math.max(min, value + amount)));
  }

  function handleChangeText(text: string) {
    const digits = text.replace(/\D/g, '');
    setIsEmpty(digits === '');
    onChange(Number(digits));
  }

  const stepper = (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        variant="inset"
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={value <= min}
        onPress={() => stepBy(-step)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        keyboardAppearance={scheme}
        maxLength={String(max).length}
        selectTextOnFocus
        value={isEmpty ? '' : String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setIsEmpty(false)}
        style={[styles.input, { width: SIZES.touchTarget * Math.max(1, fontScale) }]}
      />
      <IconButton
        icon={Plus}
        variant="inset"
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={value >= max}
        onPress={() => stepBy(step)}
      />
    </View>
  );

  return (
    <View>
      <View style={[rowStyles.row, styles.row]}>
        <RowContent title={label} subtitle={subtitle} badge={stepper} />
      </View>
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { paddingVertical: SPACING.sm },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  input: {
    minHeight: SIZES.touchTarget,
    padding: 0,
    textAlign: 'center',
    borderRadius: RADII.tile,
    outlineColor: colors.accent,
    color: colors.text,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
