import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import type { TagLayout } from '@/domains/schedule/grid/blockText';
import type { GridMetrics } from '@/domains/schedule/grid/metrics';

import { GridText } from './GridText';

interface BlockTagProps extends TagLayout {
  icon: IconComponent;
  color: string;
  metrics: GridMetrics;
}

export function BlockTag({ icon, label, isStacked, color, metrics }: BlockTagProps) {
  return (
    <View style={!isStacked && styles.inline}>
      <View style={[styles.icon, { height: metrics.lineHeight }]}>
        <Icon icon={icon} size={metrics.iconSize} color={color} />
      </View>
      {label !== null && (
        <GridText lines={[label]} metrics={metrics} style={[styles.label, { color }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: -0.3 },
  inline: { flexDirection: 'row', gap: 1 },
  // The glyph has a margin of its own, which would indent it against the text.
  icon: { justifyContent: 'center', marginLeft: -1 },
});
