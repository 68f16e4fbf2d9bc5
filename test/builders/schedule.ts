import { listIntegers } from '@/core/collections';
import { createCourse, createSession } from '@/domains/course/defaults';
import type { Course, Session } from '@/domains/course/schema';
import type { Item } from '@/domains/item/schema';
import type { Reminder } from '@/domains/reminder/schema';
import { type Schedule, scheduleChangeSchema } from '@/domains/schedule/schema';
import type { Period, Timetable } from '@/domains/timetable/schema';

const PERIOD_STARTS = [
  '08:00',
  '08:55',
  '10:00',
  '10:55',
  '14:00',
  '14:55',
  '16:00',
  '16:55',
  '18:00',
  '18:55',
  '20:00',
  '20:55',
];

export interface CourseOptions extends Partial<Course> {
  name: string;
  /** Each defaults to Monday, periods 1 and 2, weeks 1 to 16. */
  sessions?: Partial<Session>[];
}

export interface ScheduleOptions {
  timetable?: Partial<Timetable>;
  periods?: Partial<Period>[];
  courses?: CourseOptions[];
  reminders?: Partial<Reminder>[];
  items?: Partial<Item>[];
  changes?: object[];
}

/**
 * By default: 20 weeks from Monday 2026-09-07, 12 periods of 45 minutes, and Math on Monday in
 * periods 1 and 2 of weeks 1 to 16. A course's id is its name in lower case, and its sessions'
 * ids are "math-1", "math-2" and so on. Two schedules in one database need different timetable
 * ids and course ids.
 */
export function buildSchedule(options: ScheduleOptions = {}): Schedule {
  const timetable: Timetable = {
    id: 'autumn',
    name: 'Autumn 2026',
    termStart: '2026-09-07',
    weekCount: 20,
    firstWeekday: 1,
    isActive: true,
    createdAt: '2026-09-01T09:00:00.000Z',
    ...options.timetable,
  };
  const timetableId = timetable.id;
  const createIdentity = (kind: string, offset: number) => ({
    id: `${timetableId}-${kind}-${offset + 1}`,
    timetableId,
  });

  const courses: Course[] = [];
  const sessions: Session[] = [];
  for (const { sessions: sessionOptions = [{}], ...fields } of options.courses ?? [
    { name: 'Math' },
  ]) {
    const course = createCourse({ id: fields.name.toLowerCase(), timetableId, ...fields }, courses);
    courses.push(course);
    sessions.push(
      ...sessionOptions.map((overrides, offset) =>
        createSession({
          id: `${course.id}-${offset + 1}`,
          courseId: course.id,
          weekday: 1,
          startPeriod: 1,
          periodCount: 2,
          weeks: listIntegers(1, Math.min(16, timetable.weekCount)),
          ...overrides,
        }),
      ),
    );
  }

  return {
    timetable,
    courses,
    sessions,
    periods: (options.periods ?? PERIOD_STARTS.map((start) => ({ start }))).map(
      (period, offset) => ({
        ...createIdentity('period', offset),
        index: offset + 1,
        start: '08:00',
        durationMin: 45,
        breakAfterMin: 10,
        ...period,
      }),
    ),
    reminders: (options.reminders ?? []).map((reminder, offset) => ({
      ...createIdentity('reminder', offset),
      courseId: null,
      minutesBefore: 10,
      style: 'normal',
      enabled: true,
      ...reminder,
    })),
    items: (options.items ?? []).map((item, offset) => ({
      ...createIdentity('item', offset),
      courseId: null,
      kind: 'event',
      title: 'Study group',
      start: '2026-09-07T12:30',
      end: null,
      note: null,
      done: false,
      ...item,
    })),
    changes: (options.changes ?? []).map((change, offset) =>
      scheduleChangeSchema.parse({ ...createIdentity('change', offset), ...change }),
    ),
  };
}
