import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { ReminderProblemBanner } from '@/components/reminder/ReminderProblemBanner';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { useClock } from '@/core/clock';
import { getMinuteOfDay } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import type { Item } from '@/domains/item/schema';
import { getItemFireTime } from '@/domains/reminder/dueReminders';
import { useReminderProblem } from '@/domains/reminder/hooks';

/** Says whether and when a reminder item will notify. */
export function NotificationHint({ item }: { item: Item }) {
  const { formatTime } = useFormatter();
  const problem = useReminderProblem();
  const fireAt = new Date(getItemFireTime(item));
  const hasPassed = useClock((now) => fireAt <= now);

  if (hasPassed)
    return (
      <StatusLabel icon={BellOff} label="No notification: this time has passed" tone="warning" />
    );
  if (problem === 'denied') return <ReminderProblemBanner problem={problem} />;
  return (
    <StatusLabel
      icon={BellRing}
      label={`You’ll get a notification at ${formatTime(getMinuteOfDay(fireAt))}`}
    />
  );
}
