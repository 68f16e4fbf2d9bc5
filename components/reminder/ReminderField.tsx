import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { listDefaultReminders } from '@/domains/reminder/edits';
import { useSchedule } from '@/domains/schedule/hooks';

import { CourseRemindersSheet } from './CourseRemindersSheet';
import { describeReminders } from './describeReminders';
import type { ReminderListProps } from './ReminderList';
import { STYLE_ROWS } from './reminderStyles';

/** The course editor's row for a course's own reminders. An empty `value` means the default. */
export function ReminderField({ value, onChange }: ReminderListProps) {
  const defaults = listDefaultReminders(useSchedule()).filter(({ enabled }) => enabled);
  const [isOpen, setIsOpen] = useState(false);
  const hasAlarm = (value.length > 0 ? value : defaults).some(
    ({ enabled, style }) => enabled && style === 'alarm',
  );

  return (
    <>
      <ListRow
        icon={STYLE_ROWS[hasAlarm ? 'alarm' : 'normal'].icon}
        title="Reminders"
        value={describeReminders(value, defaults)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CourseRemindersSheet
          value={value}
          onChange={onChange}
          defaults={defaults}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
