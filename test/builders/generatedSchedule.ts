import { listIntegers } from '@/core/collections';
import { addDays } from '@/core/dates';
import type { Schedule } from '@/domains/schedule/schema';

import { buildSchedule } from './schedule';

const SUBJECTS = [
  'Linear Algebra',
  'Organic Chemistry',
  'Microeconomics',
  'Modern History',
  'Data Structures',
];
const SESSIONS_PER_COURSE = 2;
const WEEK_COUNT = 20;

/** A schedule of any size for benchmarks, with classes every week and a default reminder. */
export function buildGeneratedSchedule({ sessionCount = 30, changeCount = 0 } = {}): Schedule {
  const getWeekday = (sessionIndex: number) => (sessionIndex % 5) + 1;
  const courses = listIntegers(0, sessionCount / SESSIONS_PER_COURSE - 1).map((courseIndex) => ({
    id: `course-${courseIndex}`,
    name: `${SUBJECTS[courseIndex % SUBJECTS.length]} ${courseIndex + 1}`,
    classroom: `Room ${100 + courseIndex}`,
    instructor: `Instructor ${courseIndex % 17}`,
    sessions: listIntegers(0, SESSIONS_PER_COURSE - 1).map((offset) => {
      const sessionIndex = courseIndex * SESSIONS_PER_COURSE + offset;
      return {
        id: `session-${sessionIndex}`,
        weekday: getWeekday(sessionIndex),
        startPeriod: (Math.floor(sessionIndex / 5) % 6) * 2 + 1,
        weeks: listIntegers(1, WEEK_COUNT),
      };
    }),
  }));

  const changes = listIntegers(0, changeCount - 1).map((index) => {
    const sessionIndex = index % sessionCount;
    const weekIndex = (sessionIndex + Math.floor(index / sessionCount)) % WEEK_COUNT;
    const date = addDays('2026-09-07', weekIndex * 7 + getWeekday(sessionIndex) - 1);
    const sessionId = `session-${sessionIndex}`;
    if (index % 50 === 49) return { kind: 'daysOff', name: 'Holiday', date, endDate: date };
    if (index % 3 === 0) return { kind: 'cancellation', sessionId, date };
    if (index % 3 === 1) return { kind: 'adjustment', sessionId, date, newDate: addDays(date, 1) };
    return { kind: 'extraClass', courseId: 'course-0', date, start: '12:00', end: '13:00' };
  });

  return buildSchedule({ courses, changes, reminders: [{}] });
}
