import { FlatList } from 'react-native';

import { COURSE_ICONS } from '@/components/course/courseIcons';
import { openCourse } from '@/components/course/courseLinks';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Course } from '@/domains/course/schema';

/** Past this, the sheet takes the screen's height and its list is virtualized. */
const MAX_FITTED_ROW_COUNT = 8;

/** Lists the courses that share a pin. */
export function CourseChoiceSheet({
  courses,
  onClose,
}: {
  courses: Course[];
  onClose: () => void;
}) {
  function renderRow({ id, name, icon, color, classroom }: Course) {
    function handlePress() {
      onClose();
      openCourse(id);
    }
    return (
      <ListRow
        key={id}
        icon={COURSE_ICONS[icon]}
        iconColor={color}
        title={name}
        subtitle={classroom}
        onPress={handlePress}
      />
    );
  }

  const isFitted = courses.length <= MAX_FITTED_ROW_COUNT;
  return (
    <Sheet title="Courses here" layout={isFitted ? 'rows' : 'full'} onClose={onClose}>
      {isFitted ? (
        courses.map(renderRow)
      ) : (
        <FlatList data={courses} renderItem={({ item }) => renderRow(item)} />
      )}
    </Sheet>
  );
}
