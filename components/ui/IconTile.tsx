import { View } from 'react-native';

import { getCourseColors } from '@/tokens/courseColors';
import { RADII, SIZES } from '@/tokens/layout';

import { Icon, type IconComponent } from './Icon';
import { createStyles, useColors, useScheme } from './theme';

export type TileTone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

interface IconTileProps {
  icon: IconComponent;
  size?: 'medium' | 'large';
  tone?: TileTone;
  /** A course's colour, in place of `tone`. */
  color?: string;
}

export function IconTile({ icon, size = 'medium', tone = 'neutral', color }: IconTileProps) {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const toneColors =
    tone === 'neutral'
      ? { tint: colors.inset, foreground: colors.text }
      : { tint: colors[`${tone}Tint`], foreground: colors[tone] };
  const { tint, foreground } = color ? getCourseColors(color, scheme) : toneColors;

  return (
    <View style={[styles.tile, styles[size], { backgroundColor: tint }]}>
      <Icon icon={icon} size={size} color={foreground} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  tile: { alignItems: 'center', justifyContent: 'center' },
  medium: { width: SIZES.iconTile, height: SIZES.iconTile, borderRadius: RADII.tile },
  large: { width: 64, height: 64, borderRadius: RADII.card },
}));
