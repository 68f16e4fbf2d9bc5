import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/core/clock';
import { useFormatter } from '@/core/locale';
import { describeItemTime } from '@/domains/item/wording';
import { useSchedule } from '@/domains/schedule/hooks';

import { openItemEditor, openNewItemEditor } from './itemLinks';
import { ItemRow, OVERDUE_LABEL } from './ItemRow';
import { useItemGroups } from './useItemGroups';

const INITIAL_ROW_COUNT = 4;
const ADDED_ROW_COUNT = 15;

/** A course's exams and deadlines, for Course Detail. */
export function CourseItems({ courseId }: { courseId: string }) {
  const { items } = useSchedule();
  const today = useToday();
  const formatter = useFormatter();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const courseItems = useMemo(
    () => items.filter((item) => item.courseId === courseId),
    [items, courseId],
  );
  const { overdue, upcoming, finished } = useItemGroups(courseItems);

  return (
    <Section title="Exams and deadlines">
      <ListGroup>
        {[...overdue, ...upcoming, ...finished].slice(0, rowCount).map((item) => (
          <ItemRow
            key={item.id}
            item={item}
            timeText={describeItemTime(item, today, formatter)}
            hidesCourseName
            status={overdue.includes(item) ? OVERDUE_LABEL : null}
            onPress={() => openItemEditor(item.id)}
          />
        ))}
        {courseItems.length > rowCount && (
          <Button
            variant="link"
            label="Show more"
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
        <Button
          variant="link"
          icon={Plus}
          label="Add a reminder or event"
          onPress={() => openNewItemEditor({ kind: 'reminder', courseId })}
        />
      </ListGroup>
    </Section>
  );
}
