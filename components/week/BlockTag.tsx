import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { StatusLabelProps } from '@/components/ui/StatusLabel';
import type { TagLayout } from '@/domains/schedule/grid/blockText';
import type { GridMetrics } from '@/domains/schedule/grid/metrics';

import { GridText } from './GridText';

interface BlockTagProps {
  tag: StatusLabelProps;
  layout: TagLayout;
  color: string;
  metrics: GridMetrics;
}

export function BlockTag({ tag, layout, color, metrics }: BlockTagProps) {
  return (
    <View style={layout === 'inline' && styles.inline}>
      <View style={[styles.icon, { height: metrics.lineHeight }]}>
        <Icon icon={tag.icon} size="tiny" color={color} />
      </View>
      {layout !== 'icon' && <GridText lines={[tag.label]} metrics={metrics} style={{ color }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', gap: 1.5 },
  // The glyph has a margin of its own, which would indent it against the text.
  icon: { justifyContent: 'center', marginLeft: -1 },
});
