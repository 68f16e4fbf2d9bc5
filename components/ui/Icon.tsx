import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import { ICON_SIZES } from '@/tokens/layout';

import { type Tone, useColors } from './theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
  /** A course's colour, in place of `tone`. */
  color?: string;
}

/**
 * Hidden from screen readers: the text or control beside it carries the meaning. Memoized, because
 * each icon is a tree of SVG components.
 */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 'medium',
  tone = 'text',
  color,
}: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={ICON_SIZES[size]}
        color={color ?? colors[tone]}
        strokeWidth={size === 'tiny' ? 2.6 : 2}
      />
    </View>
  );
});
