import { type ReminderProblem, useReminderProblem } from '@/domains/reminder/hooks';

import { ReminderProblemBanner } from './ReminderProblemBanner';
import { useNextReminder } from './useNextReminder';

function BannerWhileRemindersRemain({ problem }: { problem: ReminderProblem }) {
  return useNextReminder() && <ReminderProblemBanner problem={problem} />;
}

/** Shows while the active timetable has a reminder to come that cannot be delivered. */
export function ReminderPermissionBanner() {
  const problem = useReminderProblem();
  return problem && <BannerWhileRemindersRemain problem={problem} />;
}
