import { ReminderSettings } from '@/components/reminder/ReminderSettings';
import { StackHeader } from '@/components/ui/Headers';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

export default function RemindersRoute() {
  return (
    <Screen>
      <StackHeader title="Class reminders" />
      <ScreenScrollView>
        <ReminderSettings />
      </ScreenScrollView>
    </Screen>
  );
}
