import { RADII, SIZES, SPACING } from '@/tokens/layout';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createStyles, type Tone } from './theme';
import { Touchable } from './Touchable';

const VARIANT_TONES = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  destructive: 'onAccent',
  /** On the saturated card. */
  onAccent: 'onAccent',
  link: 'accent',
  destructiveLink: 'danger',
} satisfies Record<string, Tone>;

export type ButtonVariant = keyof typeof VARIANT_TONES;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A large button fills its container's width. A small one fits its label. */
  size?: 'large' | 'small';
  icon?: IconComponent;
  isDisabled?: boolean;
  /** For screen readers, when the label alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', size = 'large', icon, isDisabled } = props;
  const styles = useStyles();
  const tone = VARIANT_TONES[variant];
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[size], styles[variant]]}
    >
      {icon && <Icon icon={icon} tone={tone} size={size === 'large' ? 'medium' : 'small'} />}
      <Text
        variant={size === 'large' ? 'body' : 'label'}
        font="bold"
        tone={tone}
        isCentered={size === 'large'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  label: { flexShrink: 1 },
  large: { minHeight: SIZES.button, borderRadius: RADII.control },
  small: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    borderRadius: RADII.tile,
    alignSelf: 'flex-start',
  },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentTint },
  destructive: { backgroundColor: colors.dangerFill },
  onAccent: { backgroundColor: colors.accentFillDeep },
  link: { paddingHorizontal: SPACING.xs, minWidth: SIZES.touchTarget },
  destructiveLink: { paddingHorizontal: SPACING.xs, minWidth: SIZES.touchTarget },
}));
