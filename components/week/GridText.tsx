import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import type { GridMetrics } from '@/domains/schedule/grid/metrics';
import { measureText } from '@/domains/schedule/grid/textWidth';

// Spare width, so that a line that is a little wider than estimated still does not wrap.
const WRAP_GUARD = 1.5;

interface GridTextProps extends Pick<TextProps, 'tone' | 'style'> {
  lines: readonly string[];
  metrics: GridMetrics;
}

/** Lines that were already fitted, at the size that they were fitted for. */
export function GridText({ lines, metrics: { fontSize, lineHeight }, tone, style }: GridTextProps) {
  const width = Math.max(...lines.map(measureText)) * fontSize * WRAP_GUARD + fontSize;
  return (
    <Text
      variant="micro"
      tone={tone}
      // `metrics` already include the phone's font scale.
      allowFontScaling={false}
      style={[styles.text, { fontSize, lineHeight, width }, style]}
    >
      {lines.join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'left', flexShrink: 0 } });
