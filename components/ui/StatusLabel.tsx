import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/tokens/layout';
import { LARGE_FONT_SCALE, TEXT_STYLES } from '@/tokens/typography';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import type { Tone } from './theme';

export interface StatusLabelProps {
  icon: IconComponent;
  label: string;
  tone?: Tone;
}

/** A status as an icon and a word, so that it never depends on colour alone. */
export function StatusLabel({ icon, label, tone = 'muted' }: StatusLabelProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.status}>
      <View style={[styles.icon, { height: TEXT_STYLES.caption.lineHeight * fontScale }]}>
        <Icon icon={icon} size={fontScale >= LARGE_FONT_SCALE ? 'medium' : 'small'} tone={tone} />
      </View>
      <Text variant="caption" font="semibold" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: SPACING.xs, maxWidth: '100%' },
  // One line high, so that it stays beside the first line of a label that wraps.
  icon: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
