import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '@/tokens/layout';

import { Text } from './Text';
import { useColors } from './theme';

export function LoadingState({ label }: { label: string }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={useColors().accent} />
      <Text tone="muted" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
