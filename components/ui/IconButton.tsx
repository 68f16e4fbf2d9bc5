import { RADII, SIZES } from '@/tokens/layout';

import { Icon, type IconComponent } from './Icon';
import { createStyles, type Tone } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** `raised` sits on the background, `inset` on a card, and `plain` has no fill. */
  variant?: 'raised' | 'inset' | 'plain';
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  tone,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  inset: { backgroundColor: colors.inset },
  plain: {},
}));
