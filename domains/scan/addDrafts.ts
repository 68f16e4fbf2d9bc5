import { groupBy } from '@/core/collections';
import { createCourse, createSession } from '@/domains/course/defaults';
import { courseSchema, sessionSchema } from '@/domains/course/schema';
import { findCourseByName } from '@/domains/course/search';
import { EMPTY_SCHEDULE_ROWS, type Schedule } from '@/domains/schedule/schema';

import { type ClassDraft, getCourseKey } from './drafts';
import { placeDraft } from './placement';

type Detail = 'classroom' | 'instructor';

function findSharedDetail(drafts: readonly ClassDraft[], detail: Detail): string | null {
  const [value = null, ...otherValues] = new Set(drafts.map((draft) => draft[detail]));
  return otherValues.length === 0 ? value : null;
}

/** The drafts that `schedule` lacks, with their slots. Identical drafts count once. */
function listNewClasses(schedule: Schedule, drafts: readonly ClassDraft[]) {
  const classes = drafts.flatMap((draft) => {
    const placement = placeDraft(draft, schedule);
    return placement.status === 'new' ? { ...draft, slot: placement.slot } : [];
  });
  const groups = groupBy(classes, (draft) =>
    JSON.stringify([getCourseKey(draft), draft.classroom, draft.slot]),
  );
  return [...groups.values()].flatMap((group) => group.slice(0, 1));
}

/**
 * Adds a session for each new draft, to the course of its name or to a new course. Incomplete
 * drafts are skipped, so a caller that saves the result must refuse them first.
 */
export function addDrafts(
  schedule: Schedule,
  drafts: readonly ClassDraft[],
  generateId: () => string,
): Schedule {
  const courses = [...schedule.courses];
  const sessions = [...schedule.sessions];

  function addCourse(name: string, classes: readonly ClassDraft[]) {
    const fields = {
      id: generateId(),
      timetableId: schedule.timetable.id,
      name,
      classroom: findSharedDetail(classes, 'classroom'),
      instructor: findSharedDetail(classes, 'instructor'),
    };
    const course = courseSchema.parse(createCourse(fields, courses));
    courses.push(course);
    return course;
  }

  for (const classes of groupBy(listNewClasses(schedule, drafts), getCourseKey).values()) {
    const name = classes[0]?.name ?? '';
    const course = findCourseByName(schedule, name) ?? addCourse(name, classes);
    for (const { slot, classroom, instructor } of classes) {
      const session = createSession({
        id: generateId(),
        courseId: course.id,
        ...slot,
        classroom: classroom === course.classroom ? null : classroom,
        instructor: instructor === course.instructor ? null : instructor,
      });
      sessions.push(sessionSchema.parse(session));
    }
  }
  return { ...schedule, courses, sessions };
}

/** Only the scanned classes, on the term and periods of `schedule`, to compare with the picture. */
export function buildPreview(
  { timetable, periods, courses }: Schedule,
  drafts: readonly ClassDraft[],
  generateId: () => string,
): Schedule {
  const withoutSessions = { ...EMPTY_SCHEDULE_ROWS, timetable, periods, courses };
  const preview = addDrafts(withoutSessions, drafts, generateId);
  const courseIds = new Set(preview.sessions.map(({ courseId }) => courseId));
  return { ...preview, courses: preview.courses.filter(({ id }) => courseIds.has(id)) };
}
