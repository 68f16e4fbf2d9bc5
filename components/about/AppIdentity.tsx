import { Image, StyleSheet, View } from 'react-native';

import appIcon from '@/assets/icons/icon.png';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/core/services/context';
import { RADII, SPACING } from '@/tokens/layout';

export function AppIdentity() {
  const { appVersion } = useServices();
  return (
    <View style={styles.identity}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <Text variant="title">Termbell</Text>
      <Text tone="muted">Version {appVersion}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.sm },
  icon: { width: 72, height: 72, marginBottom: SPACING.sm, borderRadius: RADII.card },
});
