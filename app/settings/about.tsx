import { AppIdentity } from '@/components/about/AppIdentity';
import { Credits } from '@/components/about/Credits';
import { PrivacyNotes } from '@/components/about/PrivacyNotes';
import { StackHeader } from '@/components/ui/Headers';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

export default function AboutRoute() {
  return (
    <Screen>
      <StackHeader title="About" />
      <ScreenScrollView>
        <AppIdentity />
        <PrivacyNotes />
        <Credits />
      </ScreenScrollView>
    </Screen>
  );
}
