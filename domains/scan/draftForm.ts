import { z } from 'zod';

import { upsertById } from '@/core/collections';
import { optionalNameSchema } from '@/core/fieldSchemas';
import { createSession } from '@/domains/course/defaults';
import { courseSchema, type Session, sessionSchema } from '@/domains/course/schema';
import { getSessionTimes } from '@/domains/course/sessionTimes';
import { createPeriodTiming } from '@/domains/course/slots';
import { findWeekPattern } from '@/domains/course/weeks';
import type { Schedule } from '@/domains/schedule/schema';

import { renameCourse } from './draftEdits';
import type { ClassDraft, DraftTiming, ScannedTable } from './drafts';
import { resolveTiming, resolveWeeks } from './placement';

const fieldsSchema = z.object({
  name: courseSchema.shape.name,
  renamesCourse: z.boolean(),
  classroom: optionalNameSchema,
  instructor: optionalNameSchema,
  session: sessionSchema,
});

export type DraftFormValues = z.output<typeof fieldsSchema>;

// The entity schemas accept missing fields. This narrows their input type to the form's values.
export const draftFormSchema = z
  .transform((values: DraftFormValues): z.input<typeof fieldsSchema> => values)
  .pipe(fieldsSchema);

export function createBlankDraft(id: string, { timetable }: Schedule): ClassDraft {
  return {
    id,
    name: '',
    classroom: null,
    instructor: null,
    weekday: timetable.firstWeekday,
    timing: null,
    weeks: 'every',
    isFlagged: false,
    box: null,
  };
}

/** A draft whose time `schedule` cannot hold starts at the first period. */
export function createFormValues(
  draft: ClassDraft,
  { periods, timetable }: Schedule,
): DraftFormValues {
  const { id, name, classroom, instructor, weekday } = draft;
  const timing = resolveTiming(draft.timing, periods) ?? createPeriodTiming(1, 1, periods);
  const weeks = resolveWeeks(draft.weeks, timetable.weekCount);
  const session = createSession({ id, courseId: id, weekday, weeks, ...timing });
  return { name, renamesCourse: name !== '', classroom, instructor, session };
}

/** Periods stay numbers only if the picture gave no times, as Timetable Setup then supplies them. */
function convertTiming(
  session: Session,
  hasClockTimes: boolean,
  { periods }: Schedule,
): DraftTiming {
  const { startPeriod, periodCount, customStart } = session;
  if (!hasClockTimes && customStart === null) {
    return { kind: 'periods', startPeriod, periodCount };
  }
  return { kind: 'times', ...getSessionTimes(session, periods) };
}

/** The table's drafts with `draft` saved from the form, and no longer flagged. */
export function applyFormValues(
  table: ScannedTable,
  draft: ClassDraft,
  { name, renamesCourse, classroom, instructor, session }: DraftFormValues,
  schedule: Schedule,
): ClassDraft[] {
  const { weekCount } = schedule.timetable;
  const hasSameWeeks = session.weeks.join() === resolveWeeks(draft.weeks, weekCount).join();
  const hasClockTimes = draft.timing ? draft.timing.kind === 'times' : table.periods !== null;
  const saved = {
    ...draft,
    name,
    classroom,
    instructor,
    weekday: session.weekday,
    timing: convertTiming(session, hasClockTimes, schedule),
    // Untouched weeks keep those past this term, which another destination may have.
    weeks: hasSameWeeks
      ? draft.weeks
      : (findWeekPattern(session.weeks, weekCount) ?? session.weeks),
    isFlagged: false,
  };
  return upsertById(renamesCourse ? renameCourse(table.drafts, draft, name) : table.drafts, [
    saved,
  ]);
}
