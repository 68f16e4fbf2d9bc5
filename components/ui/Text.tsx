import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import {
  FONT_FAMILIES,
  type FontName,
  MAX_FONT_SCALES,
  TEXT_STYLES,
  type TextVariant,
} from '@/tokens/typography';

import { type Tone, useColors } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Replaces the variant's own weight or typeface. */
  font?: FontName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  font,
  isCentered,
  style,
  ...props
}: TextProps) {
  const color = useColors()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color },
        font && { fontFamily: FONT_FAMILIES[font] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
