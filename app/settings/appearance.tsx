import { GridOptions } from '@/components/settings/GridOptions';
import { ThemeOptions } from '@/components/settings/ThemeOptions';
import { StackHeader } from '@/components/ui/Headers';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

export default function AppearanceRoute() {
  return (
    <Screen>
      <StackHeader title="Appearance" />
      <ScreenScrollView>
        <ThemeOptions />
        <GridOptions />
      </ScreenScrollView>
    </Screen>
  );
}
