import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconComponent } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/tokens/layout';

interface SourceTileProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

export function SourceTile({ icon, label, onPress }: SourceTileProps) {
  return (
    <Card isFlush style={styles.card}>
      <Touchable label={label} onPress={onPress} style={styles.tile}>
        <IconTile icon={icon} tone="accent" size="large" />
        <Text font="bold" isCentered>
          {label}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
    paddingHorizontal: SPACING.sm,
  },
});
