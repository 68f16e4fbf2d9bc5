import { useState } from 'react';

import { COURSE_ICONS } from '@/components/course/courseIcons';
import { CoursePickerSheet } from '@/components/course/CoursePickerSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useEditorForm } from '@/components/ui/useEditorForm';
import { useToday } from '@/core/clock';
import { addDays, toClockTime } from '@/core/dates';
import { useServices } from '@/core/services/context';
import type { Course } from '@/domains/course/schema';
import { getSessionTimes } from '@/domains/course/sessionTimes';
import { useSchedule } from '@/domains/schedule/hooks';
import { type ExtraClass, extraClassSchema } from '@/domains/schedule/schema';

import { ClassSlotFields } from './ClassSlotFields';
import { useChangeActions } from './useChangeActions';

const FIRST_PERIOD = { startPeriod: 1, periodCount: 1, customStart: null, customEnd: null };

interface ExtraClassEditorProps {
  stored: ExtraClass | null;
  initialCourse: Course;
}

export function ExtraClassEditor({ stored, initialCourse }: ExtraClassEditorProps) {
  const { courses, sessions, periods } = useSchedule();
  const today = useToday();
  const { generateId } = useServices();
  const { save } = useChangeActions();
  const [isPickingCourse, setIsPickingCourse] = useState(false);

  const usualTiming =
    sessions.find(({ courseId }) => courseId === initialCourse.id) ?? FIRST_PERIOD;
  const { startMinute, endMinute } = getSessionTimes(usualTiming, periods);
  const { values, update, errors, screenProps } = useEditorForm(
    extraClassSchema,
    stored ?? {
      id: generateId(),
      timetableId: initialCourse.timetableId,
      kind: 'extraClass',
      courseId: initialCourse.id,
      date: addDays(today, 1),
      start: toClockTime(startMinute),
      end: toClockTime(endMinute),
      classroom: null,
    },
    save,
  );
  const course = courses.find(({ id }) => id === values.courseId) ?? initialCourse;

  return (
    <FormScreen title="Extra class" {...screenProps}>
      <Section title="Course">
        <ListGroup>
          <ListRow
            icon={COURSE_ICONS[course.icon]}
            iconColor={course.color}
            title={course.name}
            accessibilityLabel={`Course, ${course.name}`}
            onPress={() => setIsPickingCourse(true)}
          />
        </ListGroup>
      </Section>
      <ClassSlotFields
        slot={values}
        errors={errors}
        onChange={update}
        usualClassroom={course.classroom}
        isEditedClass={({ key }) => key === values.id}
      />
      {isPickingCourse && (
        <CoursePickerSheet
          selectedId={course.id}
          onSelect={(courseId) => update({ courseId })}
          onClose={() => setIsPickingCourse(false)}
        />
      )}
    </FormScreen>
  );
}
