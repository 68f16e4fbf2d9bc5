import { FlatList } from 'react-native';

import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSchedule } from '@/domains/schedule/hooks';

import { COURSE_ICONS } from './courseIcons';

interface CoursePickerSheetProps {
  selectedId: string | null;
  onSelect: (courseId: string) => void;
  /** Adds a "No course" option. */
  onClear?: () => void;
  onClose: () => void;
}

/** Picks one course of the active timetable, and closes. */
export function CoursePickerSheet({
  selectedId,
  onSelect,
  onClear,
  onClose,
}: CoursePickerSheetProps) {
  const { courses } = useSchedule();

  function closeAfter(action: () => void) {
    action();
    onClose();
  }

  return (
    <Sheet title="Course" layout="full" onClose={onClose}>
      <FlatList
        data={courses}
        ListHeaderComponent={
          onClear && (
            <OptionRow
              title="No course"
              isChecked={selectedId === null}
              onPress={() => closeAfter(onClear)}
            />
          )
        }
        renderItem={({ item: course }) => (
          <OptionRow
            icon={COURSE_ICONS[course.icon]}
            iconColor={course.color}
            title={course.name}
            isChecked={course.id === selectedId}
            onPress={() => closeAfter(() => onSelect(course.id))}
          />
        )}
      />
    </Sheet>
  );
}
