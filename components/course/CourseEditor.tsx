import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSave } from '@/components/schedule/useSave';
import { FormScreen } from '@/components/ui/FormScreen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { type CourseDraft, createCourseDraftSchema } from '@/domains/course/draft';
import { addSessionsToCourse, saveCourse } from '@/domains/course/edits';
import { listOverlaps } from '@/domains/course/overlap';
import type { Course } from '@/domains/course/schema';
import { useSchedule } from '@/domains/schedule/hooks';
import type { ScheduleEdit } from '@/domains/schedule/store';

import { DeleteCourseButton } from './DeleteCourseButton';
import { DetailFields } from './DetailFields';
import { DuplicateNotice } from './DuplicateNotice';
import { IdentityFields } from './IdentityFields';
import { SessionList } from './SessionList';

interface CourseEditorProps {
  initialDraft: CourseDraft;
  isNew: boolean;
}

export function CourseEditor({ initialDraft, isNew }: CourseEditorProps) {
  const { course } = initialDraft;
  const activeSchedule = useSchedule();
  const [initialSchedule] = useState(activeSchedule);
  // An import above the editor can activate a timetable whose periods do not fit the draft.
  const schedule =
    activeSchedule.timetable.id === course.timetableId ? activeSchedule : initialSchedule;
  const { saveEdit } = useSave();
  const resolver = useMemo(() => zodResolver(createCourseDraftSchema(schedule)), [schedule]);
  const { control, handleSubmit, formState } = useForm<CourseDraft>({
    defaultValues: initialDraft,
    resolver,
  });
  const guard = useLeaveGuard(formState.isDirty);
  const sessions = useWatch({ control, name: 'sessions' });
  const overlapsBySession = new Map(
    sessions.map((session) => [session.id, listOverlaps(schedule, session, sessions)]),
  );
  const hasOverlaps = [...overlapsBySession.values()].some((overlaps) => overlaps.length > 0);
  const hasErrors = Object.keys(formState.errors).length > 0;

  function saveAndLeave(edit: ScheduleEdit, message?: string) {
    if (saveEdit(course.timetableId, edit, { message })) guard.leave();
  }

  function submitCourse(draft: CourseDraft) {
    saveAndLeave((current) => saveCourse(current, draft));
  }

  function submitToExistingCourse(target: Course) {
    void handleSubmit((draft) =>
      saveAndLeave(
        (current) => addSessionsToCourse(current, target, draft),
        `Added to ${target.name}`,
      ),
    )();
  }

  return (
    <FormScreen
      title={isNew ? 'New course' : 'Edit course'}
      guard={guard}
      submitLabel={hasOverlaps ? 'Save anyway' : 'Save'}
      error={hasErrors ? 'Check the marked fields' : null}
      onSubmit={handleSubmit(submitCourse)}
    >
      <IdentityFields control={control} isNew={isNew}>
        {isNew && !guard.isLeaving && (
          <DuplicateNotice control={control} schedule={schedule} onAddTo={submitToExistingCourse} />
        )}
      </IdentityFields>
      <SessionList
        control={control}
        schedule={schedule}
        courseId={course.id}
        overlapsBySession={overlapsBySession}
      />
      <DetailFields control={control} />
      {!isNew && <DeleteCourseButton course={course} guard={guard} />}
    </FormScreen>
  );
}
