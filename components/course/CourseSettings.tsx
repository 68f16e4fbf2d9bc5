import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import MapPin from 'lucide-react-native/icons/map-pin';

import { LocationField } from '@/components/location/LocationField';
import { describeReminders } from '@/components/reminder/describeReminders';
import { ReminderField } from '@/components/reminder/ReminderField';
import { useSave } from '@/components/schedule/useSave';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { CourseDraft } from '@/domains/course/draft';
import { saveCourse } from '@/domains/course/edits';
import type { CourseSummary } from '@/domains/course/search';
import { formatPlace } from '@/domains/location/geography';
import { getPlace, NO_PLACE } from '@/domains/location/schema';
import { listDefaultReminders } from '@/domains/reminder/edits';

/** The location and reminders of a course, which save as they change in the active timetable. */
export function CourseSettings({ summary }: { summary: CourseSummary }) {
  const { course, sessions, schedule } = summary;
  const { saveEdit } = useSave();
  const place = getPlace(course);
  const reminders = schedule.reminders.filter(({ courseId }) => courseId === course.id);

  function saveFields(fields: Partial<CourseDraft>) {
    saveEdit(course.timetableId, (current) =>
      saveCourse(current, { course, sessions, reminders, ...fields }),
    );
  }

  if (!schedule.timetable.isActive) {
    return (
      <ListGroup>
        <ListRow icon={MapPin} title="Location" value={place ? formatPlace(place) : 'None'} />
        <ListRow
          icon={AlarmClock}
          title="Reminders"
          value={describeReminders(reminders, listDefaultReminders(schedule))}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <LocationField
        value={place}
        placeholder="Add"
        onChange={(picked) => saveFields({ course: { ...course, ...(picked ?? NO_PLACE) } })}
      />
      <ReminderField value={reminders} onChange={(edited) => saveFields({ reminders: edited })} />
    </ListGroup>
  );
}
