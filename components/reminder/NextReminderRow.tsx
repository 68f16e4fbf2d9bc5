import BellOff from 'lucide-react-native/icons/bell-off';
import { useMemo } from 'react';

import { COURSE_ICONS } from '@/components/course/courseIcons';
import { ITEM_ICONS } from '@/components/item/itemIcons';
import { openItemEditor } from '@/components/item/itemLinks';
import { openCourseDetail } from '@/components/schedule/occurrenceLinks';
import { ListRow } from '@/components/ui/ListRow';
import { useNow } from '@/core/clock';
import { toIsoDate, toLocalDateTime } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { joinDetails } from '@/core/text';
import { describeItemTime } from '@/domains/item/wording';
import { findNextReminder } from '@/domains/reminder/dueReminders';
import { useSchedule } from '@/domains/schedule/hooks';

import { STYLE_ROWS } from './reminderStyles';

export function NextReminderRow() {
  const schedule = useSchedule();
  const now = useNow();
  const reminder = useMemo(() => findNextReminder(schedule, now), [schedule, now]);
  const formatter = useFormatter();
  if (!reminder)
    return (
      <ListRow icon={BellOff} title="None coming up" subtitle="No class ahead has a reminder" />
    );

  const timeText = describeItemTime(
    { start: toLocalDateTime(new Date(reminder.fireTime)), end: null },
    toIsoDate(now),
    formatter,
  );
  const subtitle = joinDetails(timeText, STYLE_ROWS[reminder.style].title);
  if ('item' in reminder) {
    const { id, title } = reminder.item;
    return (
      <ListRow
        icon={ITEM_ICONS.reminder}
        title={title}
        subtitle={subtitle}
        onPress={() => openItemEditor(id)}
      />
    );
  }
  const { occurrence } = reminder;
  const { icon, color, name } = occurrence.course;
  return (
    <ListRow
      icon={COURSE_ICONS[icon]}
      iconColor={color}
      title={name}
      subtitle={subtitle}
      onPress={() => openCourseDetail(occurrence)}
    />
  );
}
