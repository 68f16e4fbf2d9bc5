import { useScheduleReminderProblem } from '@/domains/reminder/hooks';

import { ReminderProblemBanner } from './ReminderProblemBanner';

/** Shows while the active timetable has reminders that cannot be delivered. */
export function ReminderPermissionBanner() {
  const problem = useScheduleReminderProblem();
  return problem && <ReminderProblemBanner problem={problem} />;
}
