import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '@/core/services/context';
import { RADII, SIZES, SPACING } from '@/tokens/layout';

import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** For screen readers, when the label is abbreviated. */
  accessibilityLabel?: string;
  role?: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  accessibilityLabel,
  role = 'radio',
  isChecked,
  onPress,
  style,
}: ChipProps) {
  const styles = useStyles();
  const { haptics } = useServices();

  function handlePress() {
    haptics.play('selection');
    onPress();
  }

  return (
    <Touchable
      role={role}
      label={accessibilityLabel ?? label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.chip, isChecked && styles.checked, style]}
    >
      <Text variant="label" tone={isChecked ? 'onInverse' : 'text'} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: colors.inset,
  },
  checked: { backgroundColor: colors.inverse },
}));
