import { type ReminderSetting, sortSettings } from '@/domains/reminder/edits';
import { describeLeadTime } from '@/domains/reminder/wording';

function describeReminder({ minutesBefore, style }: ReminderSetting): string {
  const leadTime = describeLeadTime(minutesBefore);
  return style === 'alarm' ? `${leadTime} (alarm)` : leadTime;
}

/** "1 day before, 10 min before (alarm)". `defaults` apply when there are no `ownReminders`. */
export function describeReminders(
  ownReminders: readonly ReminderSetting[],
  defaults: readonly ReminderSetting[] = [],
): string {
  const usesDefaults = ownReminders.length === 0;
  const enabledReminders = (usesDefaults ? defaults : ownReminders).filter(
    ({ enabled }) => enabled,
  );
  if (enabledReminders.length === 0) return usesDefaults ? 'None' : 'Off';
  const description = sortSettings(enabledReminders).map(describeReminder).join(', ');
  return usesDefaults ? `Default: ${description}` : description;
}
