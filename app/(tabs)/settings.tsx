import { SettingsMenu } from '@/components/settings/SettingsMenu';
import { TabHeader } from '@/components/ui/Headers';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

export default function SettingsRoute() {
  return (
    <Screen>
      <TabHeader title="Settings" eyebrow="Everything stays on this phone" />
      <ScreenScrollView>
        <SettingsMenu />
      </ScreenScrollView>
    </Screen>
  );
}
