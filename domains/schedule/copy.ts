import type { Schedule, ScheduleChange } from './schema';

/** The same schedule under new ids, as an inactive timetable created at `now`. */
export function copySchedule(source: Schedule, generateId: () => string, now: Date): Schedule {
  const timetableId = generateId();
  const courseIds = new Map(source.courses.map(({ id }) => [id, generateId()]));
  const sessionIds = new Map(source.sessions.map(({ id }) => [id, generateId()]));

  function getNewId(newIds: Map<string, string>, sourceId: string): string {
    const id = newIds.get(sourceId);
    if (id === undefined) throw new Error(`id "${sourceId}" is not in the source schedule`);
    return id;
  }

  function copyRow<Row>(row: Row): Row {
    return { ...row, id: generateId(), timetableId };
  }

  function copyCourseRow<Row extends { courseId: string | null }>(row: Row): Row {
    return { ...copyRow(row), courseId: row.courseId && getNewId(courseIds, row.courseId) };
  }

  function copyChange(change: ScheduleChange): ScheduleChange {
    if ('courseId' in change) return copyCourseRow(change);
    if (!('sessionId' in change)) return copyRow(change);
    return { ...copyRow(change), sessionId: getNewId(sessionIds, change.sessionId) };
  }

  return {
    timetable: {
      ...source.timetable,
      id: timetableId,
      isActive: false,
      createdAt: now.toISOString(),
    },
    periods: source.periods.map(copyRow),
    courses: source.courses.map((course) => ({
      ...course,
      id: getNewId(courseIds, course.id),
      timetableId,
    })),
    sessions: source.sessions.map((session) => ({
      ...session,
      id: getNewId(sessionIds, session.id),
      courseId: getNewId(courseIds, session.courseId),
    })),
    reminders: source.reminders.map(copyCourseRow),
    items: source.items.map(copyCourseRow),
    changes: source.changes.map(copyChange),
  };
}
