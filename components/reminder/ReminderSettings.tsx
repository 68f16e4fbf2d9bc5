import { useSave } from '@/components/schedule/useSave';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useToast } from '@/components/ui/Toast';
import type { NotificationStyle } from '@/core/services/notifier';
import { formatList } from '@/core/text';
import { listDefaultReminders, saveDefaultReminders } from '@/domains/reminder/edits';
import { useReminderProblem, useReminderScheduler } from '@/domains/reminder/hooks';
import { TEST_DELAY_SECONDS } from '@/domains/reminder/notifications';
import { REMINDER_STYLES } from '@/domains/reminder/schema';
import { useSchedule } from '@/domains/schedule/hooks';
import type { Schedule } from '@/domains/schedule/schema';

import { NextReminderRow } from './NextReminderRow';
import { ReminderList } from './ReminderList';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';
import { ReminderProblemBanner } from './ReminderProblemBanner';
import { STYLE_ROWS } from './reminderStyles';

function describeExceptions({ courses, reminders }: Schedule): string {
  const courseIds = new Set(reminders.map(({ courseId }) => courseId));
  const names = courses.filter(({ id }) => courseIds.has(id)).map(({ name }) => name);
  if (names.length === 0) return 'To give one course different reminders, edit that course.';
  return `${formatList(names)} ${names.length === 1 ? 'has its' : 'have their'} own reminders instead.`;
}

export function ReminderSettings() {
  const schedule = useSchedule();
  const scheduler = useReminderScheduler();
  const problem = useReminderProblem();
  const { saveEdit } = useSave();
  const { showToast } = useToast();

  async function sendTest(style: NotificationStyle) {
    const isScheduled = await scheduler.sendTest(style);
    showToast(
      isScheduled
        ? { message: `It arrives in ${TEST_DELAY_SECONDS} seconds` }
        : { message: 'Couldn’t send it. Check that notifications are allowed.', isError: true },
    );
  }

  return (
    <>
      {problem === 'denied' ? (
        <ReminderProblemBanner problem={problem} />
      ) : (
        <ReminderPermissionBanner />
      )}
      <Section title="Before every class" footnote={describeExceptions(schedule)}>
        <ReminderList
          value={listDefaultReminders(schedule)}
          onChange={(settings) =>
            saveEdit(schedule.timetable.id, (current) => saveDefaultReminders(current, settings))
          }
        />
      </Section>
      <Section
        title="Next reminder"
        footnote="Each time you open Termbell, it schedules up to two weeks of reminders."
      >
        <ListGroup>
          <NextReminderRow />
        </ListGroup>
      </Section>
      <Section title="Try it" footnote="Silent mode can mute an alarm.">
        <ListGroup>
          {REMINDER_STYLES.map((style) => (
            <ListRow
              key={style}
              icon={STYLE_ROWS[style].icon}
              title={`Send a test ${STYLE_ROWS[style].title.toLowerCase()}`}
              hasChevron={false}
              onPress={() => void sendTest(style)}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
