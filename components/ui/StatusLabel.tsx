import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/tokens/layout';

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
  return (
    <View style={styles.status}>
      <Icon icon={icon} size="small" tone={tone} />
      <Text variant="caption" font="semibold" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
