import {
  ALL_DATES,
  findFirstOccurrence,
  listCourseOccurrences,
  listOccurrences,
} from '@/domains/schedule/occurrences';
import { buildSchedule } from '@/test/builders/schedule';
import { describeInTimeZones, TIME_ZONES } from '@/test/support/timeZones';

const FIRST_MONDAY = { start: '2026-09-07', end: '2026-09-07' };
const SEPTEMBER = { start: '2026-09-01', end: '2026-09-30' };

function listClassDates(schedule, range = SEPTEMBER) {
  return listOccurrences(schedule, range).map(({ date }) => date);
}

describeInTimeZones(TIME_ZONES, () => {
  test('a session occurs once in each of its weeks', () => {
    const dates = listClassDates(buildSchedule(), ALL_DATES);

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([16, '2026-09-07', '2026-12-21']);
  });

  test('a Monday class of a term that starts on a Tuesday first occurs six days later', () => {
    const schedule = buildSchedule({ timetable: { termStart: '2026-09-01' } });

    expect(listOccurrences(schedule, ALL_DATES)[0]).toMatchObject({
      date: '2026-09-07',
      weekNumber: 1,
    });
  });
});

test('consecutive periods run from the first start to the last end', () => {
  expect(listOccurrences(buildSchedule(), FIRST_MONDAY)).toMatchObject([
    { startMinute: 480, endMinute: 580 },
  ]);
});

test('own times replace the periods', () => {
  const schedule = buildSchedule({
    courses: [{ name: 'Math', sessions: [{ customStart: '07:15', customEnd: '08:30' }] }],
  });

  expect(listOccurrences(schedule, FIRST_MONDAY)).toMatchObject([
    { startMinute: 435, endMinute: 510 },
  ]);
});

test("a session's room overrides the course's", () => {
  const schedule = buildSchedule({
    courses: [
      { name: 'Physics', classroom: 'A101', sessions: [{}, { weekday: 4, classroom: 'Lab 3' }] },
    ],
  });

  const occurrences = listOccurrences(schedule, { start: '2026-09-07', end: '2026-09-13' });

  expect(occurrences.map(({ classroom }) => classroom)).toEqual(['A101', 'Lab 3']);
});

test('latitude and longitude 0 are a location', () => {
  const schedule = buildSchedule({ courses: [{ name: 'Math', lat: 0, lng: 0 }] });

  expect(listOccurrences(schedule, FIRST_MONDAY)[0].place).toEqual({
    lat: 0,
    lng: 0,
    placeName: null,
  });
});

test('the first occurrence is found months ahead', () => {
  expect(findFirstOccurrence(buildSchedule(), '2026-06-01')?.date).toBe('2026-09-07');
});

test('the occurrences of a course leave out the extra class of another', () => {
  const schedule = buildSchedule({
    courses: [{ name: 'Math' }, { name: 'Art' }],
    changes: [
      { kind: 'extraClass', courseId: 'art', date: '2026-09-07', start: '12:00', end: '13:00' },
    ],
  });

  expect(listCourseOccurrences(schedule, 'math', FIRST_MONDAY)).toMatchObject([
    { course: { id: 'math' } },
  ]);
});

describe('changes', () => {
  const secondClass = { sessionId: 'math-1', date: '2026-09-14' };
  const holiday = { kind: 'daysOff', name: 'Holiday', date: '2026-09-14', endDate: '2026-09-21' };

  test('days off have no classes', () => {
    expect(listClassDates(buildSchedule({ changes: [holiday] }))).toEqual([
      '2026-09-07',
      '2026-09-28',
    ]);
  });

  test('a lab on odd weeks resumes in week 7 after a week that does not count', () => {
    const schedule = buildSchedule({
      courses: [{ name: 'Lab', sessions: [{ weeks: [1, 3, 5, 7, 9] }] }],
      changes: [
        {
          kind: 'daysOff',
          name: 'Break',
          date: '2026-10-19',
          endDate: '2026-10-25',
          skipsWeeks: true,
        },
      ],
    });

    expect(listOccurrences(schedule, { start: '2026-10-01', end: '2026-10-31' })).toMatchObject([
      { date: '2026-10-05', weekNumber: 5 },
      { date: '2026-10-26', weekNumber: 7 },
    ]);
  });

  test('a make-up day takes the odd or even week of its source date', () => {
    const schedule = buildSchedule({
      courses: [
        { name: 'Odd', sessions: [{ weeks: [1, 3] }] },
        { name: 'Even', sessions: [{ weeks: [2, 4] }] },
      ],
      changes: [{ kind: 'makeUpDay', date: '2026-09-20', sourceDate: '2026-09-21' }],
    });

    expect(listOccurrences(schedule, { start: '2026-09-20', end: '2026-09-20' })).toMatchObject([
      { course: { name: 'Odd' }, variant: 'makeUp' },
    ]);
  });

  test('a make-up day loses its own classes', () => {
    const changes = [{ kind: 'makeUpDay', date: '2026-09-07', sourceDate: '2026-09-08' }];

    expect(listOccurrences(buildSchedule({ changes }), FIRST_MONDAY)).toEqual([]);
  });

  test('a make-up day after the term has its classes', () => {
    const changes = [{ kind: 'makeUpDay', date: '2027-02-01', sourceDate: '2026-09-14' }];

    expect(listClassDates(buildSchedule({ changes }), ALL_DATES).at(-1)).toBe('2027-02-01');
  });

  test('a cancelled class is left out', () => {
    const schedule = buildSchedule({ changes: [{ kind: 'cancellation', ...secondClass }] });

    expect(listClassDates(schedule)).toEqual(['2026-09-07', '2026-09-21', '2026-09-28']);
  });

  test('includeCancelled lists both slots of a moved class', () => {
    const schedule = buildSchedule({
      changes: [{ kind: 'adjustment', ...secondClass, newDate: '2026-09-16' }],
    });

    expect(
      listOccurrences(
        schedule,
        { start: '2026-09-14', end: '2026-09-20' },
        { includeCancelled: true },
      ),
    ).toMatchObject([
      { date: '2026-09-14', variant: 'movedAway' },
      { date: '2026-09-16', variant: 'moved' },
    ]);
  });

  test('a class moved out of days off takes place', () => {
    const schedule = buildSchedule({
      changes: [holiday, { kind: 'adjustment', ...secondClass, newDate: '2026-09-23' }],
    });

    expect(listClassDates(schedule)).toEqual(['2026-09-07', '2026-09-23', '2026-09-28']);
  });

  test('a room change does not bring a class back on a day off', () => {
    const schedule = buildSchedule({
      changes: [holiday, { kind: 'adjustment', ...secondClass, classroom: 'B2' }],
    });

    expect(listClassDates(schedule)).toEqual(['2026-09-07', '2026-09-28']);
  });

  test('an extra class is listed in time order', () => {
    const changes = [
      { kind: 'extraClass', courseId: 'math', date: '2026-09-07', start: '07:00', end: '07:45' },
    ];

    expect(
      listOccurrences(buildSchedule({ changes }), FIRST_MONDAY).map(({ variant }) => variant),
    ).toEqual(['extra', 'regular']);
  });
});
