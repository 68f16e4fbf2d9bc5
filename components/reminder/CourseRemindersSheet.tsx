import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/core/services/context';
import type { ReminderSetting } from '@/domains/reminder/edits';
import { useReminderProblem, useReminderScheduler } from '@/domains/reminder/hooks';

import { describeReminders } from './describeReminders';
import { ReminderList, type ReminderListProps } from './ReminderList';
import { ReminderProblemBanner } from './ReminderProblemBanner';

interface CourseRemindersSheetProps extends ReminderListProps {
  /** The timetable's enabled default reminders. */
  defaults: readonly ReminderSetting[];
  onClose: () => void;
}

export function CourseRemindersSheet({
  value,
  onChange,
  defaults,
  onClose,
}: CourseRemindersSheetProps) {
  const { generateId } = useServices();
  const scheduler = useReminderScheduler();
  const problem = useReminderProblem();
  const hasDefaults = defaults.length > 0;
  const usesOwn = value.some(({ enabled }) => enabled);

  /** Own reminders start as copies of the defaults. Disabled ones keep the defaults away. */
  function setOwnEnabled(enabled: boolean) {
    const settings =
      value.length > 0
        ? value
        : defaults.map(({ minutesBefore, style }) => ({ id: generateId(), minutesBefore, style }));
    onChange(settings.map((setting) => ({ ...setting, enabled })));
  }

  function chooseOwn() {
    if (!usesOwn) setOwnEnabled(true);
    void scheduler.requestPermission();
  }

  return (
    <Sheet
      title="Reminders"
      message={
        hasDefaults ? null : 'Get a notification or an alarm before each class of this course.'
      }
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      {problem === 'denied' && <ReminderProblemBanner problem={problem} />}
      {hasDefaults && (
        <ListGroup>
          <OptionRow
            title="Timetable default"
            subtitle={describeReminders(defaults)}
            isChecked={value.length === 0}
            onPress={() => onChange([])}
          />
          <OptionRow
            title="No reminders"
            isChecked={value.length > 0 && !usesOwn}
            onPress={() => setOwnEnabled(false)}
          />
          <OptionRow title="Custom for this course" isChecked={usesOwn} onPress={chooseOwn} />
        </ListGroup>
      )}
      {(usesOwn || !hasDefaults) && <ReminderList value={value} onChange={onChange} />}
    </Sheet>
  );
}
