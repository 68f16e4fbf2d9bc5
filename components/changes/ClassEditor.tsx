import { COURSE_ICONS } from '@/components/course/courseIcons';
import { useSave } from '@/components/schedule/useSave';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useEditorForm } from '@/components/ui/useEditorForm';
import { useFormatter } from '@/core/locale';
import { useServices } from '@/core/services/context';
import { getSessionTimes } from '@/domains/course/sessionTimes';
import { adjustClass, type ScheduledClass } from '@/domains/schedule/changeEdits';
import { useSchedule } from '@/domains/schedule/hooks';
import { classSlotSchema } from '@/domains/schedule/schema';

import { ClassSlotFields } from './ClassSlotFields';

interface ClassEditorProps {
  scheduledClass: ScheduledClass;
  isRoomFocused: boolean;
}

/** Gives one class of a session another date, time or room. */
export function ClassEditor({ scheduledClass, isRoomFocused }: ClassEditorProps) {
  const { course, session, usualSlot, currentSlot } = scheduledClass;
  const { periods } = useSchedule();
  const { formatDate, formatTimeRange } = useFormatter();
  const { generateId } = useServices();
  const { saveEdit } = useSave();
  const { values, update, errors, screenProps } = useEditorForm(
    classSlotSchema,
    currentSlot,
    (slot) =>
      saveEdit(course.timetableId, (schedule) =>
        adjustClass(schedule, scheduledClass, slot, generateId()),
      ),
  );

  return (
    <FormScreen title="Change one class" {...screenProps}>
      <Section footnote="The course’s other classes stay as they are.">
        <ListGroup>
          <ListRow
            icon={COURSE_ICONS[course.icon]}
            iconColor={course.color}
            title={course.name}
            subtitle={`Usually ${formatDate(usualSlot.date)}, ${formatTimeRange(getSessionTimes(session, periods))}`}
          />
        </ListGroup>
      </Section>
      <ClassSlotFields
        slot={values}
        errors={errors}
        onChange={update}
        usualClassroom={usualSlot.classroom}
        isRoomFocused={isRoomFocused}
        isEditedClass={(occurrence) =>
          occurrence.session?.id === session.id && occurrence.scheduledDate === usualSlot.date
        }
      />
    </FormScreen>
  );
}
