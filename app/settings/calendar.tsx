import { CalendarSettings } from '@/components/calendar/CalendarSettings';
import { StackHeader } from '@/components/ui/Headers';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

export default function CalendarRoute() {
  return (
    <Screen>
      <StackHeader title="Calendar" />
      <ScreenScrollView>
        <CalendarSettings />
      </ScreenScrollView>
    </Screen>
  );
}
