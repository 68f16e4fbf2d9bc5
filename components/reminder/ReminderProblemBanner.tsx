import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { Banner } from '@/components/ui/Banner';
import { useToast } from '@/components/ui/Toast';
import { useServices } from '@/core/services/context';
import { type ReminderProblem, useReminderScheduler } from '@/domains/reminder/hooks';

/** Says why reminders cannot arrive, and offers the fix. */
export function ReminderProblemBanner({ problem }: { problem: ReminderProblem }) {
  const scheduler = useReminderScheduler();
  const { links } = useServices();
  const { showToast } = useToast();

  async function openSettings() {
    if ((await links.openAppSettings()) === 'opened') return;
    showToast({
      message: 'Open your phone’s settings and allow notifications for Termbell.',
      isError: true,
    });
  }

  switch (problem) {
    case 'undetermined':
      return (
        <Banner
          icon={BellRing}
          title="Turn on your reminders"
          message="Termbell needs your permission to send them."
          action={{
            label: 'Allow notifications',
            onPress: () => void scheduler.requestPermission(),
          }}
        />
      );
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon={BellOff}
          title="Notifications are off"
          message="Reminders and alarms can’t reach you until you allow them."
          action={{ label: 'Open settings', onPress: () => void openSettings() }}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title="Couldn’t set your reminders"
          message="Some of them may not arrive."
          action={{ label: 'Try again', onPress: () => void scheduler.refresh() }}
        />
      );
  }
}
