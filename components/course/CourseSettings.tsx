import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import MapPin from 'lucide-react-native/icons/map-pin';

import { LocationField } from '@/components/location/LocationField';
import { useSave } from '@/components/schedule/useSave';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { upsertById } from '@/core/collections';
import type { CourseSummary } from '@/domains/course/search';
import { formatPlace } from '@/domains/location/geography';
import { getPlace, NO_PLACE, type Place } from '@/domains/location/schema';

interface CourseSettingsProps {
  summary: CourseSummary;
  onEdit: () => void;
}

/** The location and reminders of a course. They are read-only in an inactive timetable. */
export function CourseSettings({ summary: { course, schedule }, onEdit }: CourseSettingsProps) {
  const { saveEdit } = useSave();
  const { isActive } = schedule.timetable;
  const place = getPlace(course);

  function savePlace(pickedPlace: Place | null) {
    const edited = { ...course, ...(pickedPlace ?? NO_PLACE) };
    saveEdit(
      course.timetableId,
      (current) => ({ ...current, courses: upsertById(current.courses, [edited]) }),
      { message: pickedPlace ? 'Location saved' : 'Location removed', canUndo: true },
    );
  }

  return (
    <ListGroup>
      {isActive ? (
        <LocationField value={place} placeholder="Add" onChange={savePlace} />
      ) : (
        <ListRow icon={MapPin} title="Location" value={place ? formatPlace(place) : 'None'} />
      )}
      <ListRow
        icon={AlarmClock}
        title="Reminders"
        value={'REMINDERS'}
        onPress={isActive ? onEdit : undefined}
      />
    </ListGroup>
  );
}
