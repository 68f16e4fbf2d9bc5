import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { Image, StyleSheet, View } from 'react-native';

import appIcon from '@/assets/icons/icon.png';
import { useImportFiles } from '@/components/transfer/useImportFiles';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/theme';
import { RADII, SIZES, SPACING } from '@/tokens/layout';

import { WeekIllustration } from './WeekIllustration';

export function OnboardingScreen() {
  const importFiles = useImportFiles();
  const isLargeText = useIsLargeText();

  return (
    <Screen>
      <ScreenScrollView alwaysBounceVertical={false}>
        <View style={styles.brand}>
          <Image aria-hidden source={appIcon} style={styles.mark} />
          <Text variant="title">Termbell</Text>
        </View>
        <View style={styles.introduction}>
          {!isLargeText && <WeekIllustration />}
          <View style={styles.group}>
            <Text role="heading" variant="display">
              Know what’s next
            </Text>
            <Text tone="muted">
              Your classes, rooms and reminders in one timetable. No account: it all stays on this
              phone.
            </Text>
          </View>
        </View>
        <View style={styles.group}>
          <Button icon={ScanLine} label="Scan timetable" onPress={() => router.push('/scan')} />
          <Button
            icon={PencilLine}
            label="Build manually"
            variant="tinted"
            onPress={() => router.push('/timetable/new')}
          />
          <Button icon={FileDown} label="Import .fc" variant="link" onPress={importFiles} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm },
  mark: { width: SIZES.iconTile, height: SIZES.iconTile, borderRadius: RADII.block },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  group: { gap: SPACING.sm },
});
