import fc from 'fast-check';

import { listIntegers } from '@/core/collections';
import { addDays, toClockTime } from '@/core/dates';
import { COURSE_ICON_NAMES } from '@/domains/course/iconNames';
import { NO_PLACE } from '@/domains/location/schema';
import { removeOrphanedChanges } from '@/domains/schedule/integrity';
import { ALL_DATES, listOccurrences } from '@/domains/schedule/occurrences';
import type { Schedule } from '@/domains/schedule/schema';

import { buildSchedule } from './schedule';

// The separators and escapes of JSON, iCalendar and SQL, and characters of one to four bytes.
const CHARACTERS = [...'aBnN 7,;:"\'\\%_<&/é数📐'];

const text = fc
  .string({ unit: fc.constantFrom(...CHARACTERS), minLength: 1, maxLength: 60 })
  .map((value) => value.trim() || 'Text');
const optionalText = fc.option(text, { freq: 2 });
const note = fc.option(
  fc.array(text, { minLength: 1, maxLength: 3 }).map((lines) => lines.join('\n')),
);
const place = fc.option(
  fc.record({
    lat: fc.integer({ min: -900_000, max: 900_000 }).map((value) => value / 10_000),
    lng: fc.integer({ min: -1_800_000, max: 1_800_000 }).map((value) => value / 10_000),
    placeName: optionalText,
  }),
  { nil: NO_PLACE, freq: 2 },
);
const times = fc
  .tuple(fc.integer({ min: 0, max: 1435 }), fc.integer({ min: 5, max: 240 }))
  .map(([start, duration]) => ({
    start: toClockTime(start),
    end: toClockTime(Math.min(1440, start + duration)),
  }));

function createPeriods() {
  const spacing = fc.record({
    durationMin: fc.integer({ min: 5, max: 90 }),
    breakAfterMin: fc.integer({ min: 0, max: 30 }),
  });
  return fc.array(spacing, { minLength: 1, maxLength: 8 }).map((spacings) => {
    let nextStart = 480;
    return spacings.map(({ durationMin, breakAfterMin }) => {
      const start = toClockTime(nextStart);
      nextStart += durationMin + breakAfterMin;
      return { start, durationMin, breakAfterMin };
    });
  });
}

function createCourses(periodCount: number, weekCount: number) {
  const periodIndex = fc.integer({ min: 1, max: periodCount });
  const session = fc
    .record({
      weekday: fc.integer({ min: 1, max: 7 }),
      weeks: fc.subarray(listIntegers(1, weekCount), { minLength: 1 }),
      classroom: optionalText,
      instructor: optionalText,
      bounds: fc.tuple(periodIndex, periodIndex),
      ownTimes: fc.option(times, { freq: 2 }),
      place,
    })
    .map(({ bounds, ownTimes, place: placeFields, ...fields }) => ({
      ...fields,
      ...placeFields,
      startPeriod: Math.min(...bounds),
      periodCount: Math.abs(bounds[0] - bounds[1]) + 1,
      customStart: ownTimes?.start ?? null,
      customEnd: ownTimes?.end ?? null,
    }));
  const course = fc.record({
    name: text,
    abbreviatedName: optionalText,
    instructor: optionalText,
    classroom: optionalText,
    note,
    color: fc.stringMatching(/^#[0-9A-F]{6}$/),
    icon: fc.constantFrom(...COURSE_ICON_NAMES),
    sessions: fc.array(session, { minLength: 1, maxLength: 3 }),
    place,
  });
  return fc.array(course, { minLength: 1, maxLength: 4 }).map((courses) =>
    courses.map(({ place: placeFields, ...fields }, index) => ({
      ...fields,
      ...placeFields,
      id: `course-${index + 1}`,
    })),
  );
}

function createDetails(base: Schedule) {
  const { termStart, weekCount } = base.timetable;
  const date = fc
    .integer({ min: -7, max: weekCount * 7 + 7 })
    .map((dayCount) => addDays(termStart, dayCount));
  const courseId = fc.constantFrom(...base.courses.map(({ id }) => id));
  const classes = listOccurrences(base, ALL_DATES).map((occurrence) => ({
    sessionId: occurrence.session.id,
    date: occurrence.date,
  }));

  const reminder = fc.record({
    courseId: fc.option(courseId),
    minutesBefore: fc.integer({ min: 0, max: 10_080 }),
    style: fc.constantFrom('normal', 'alarm'),
    enabled: fc.boolean(),
  });
  const item = fc.tuple(date, times, fc.boolean()).chain(([day, { start }, hasEnd]) =>
    fc.record({
      courseId: fc.option(courseId),
      kind: fc.constantFrom('event', 'reminder'),
      title: text,
      start: fc.constant(`${day}T${start}`),
      end: fc.constant(hasEnd ? `${addDays(day, 1)}T00:00` : null),
      note,
      done: fc.boolean(),
    }),
  );
  const daysOff = fc
    .tuple(text, date, fc.integer({ min: 0, max: 15 }), fc.boolean())
    .map(([name, day, length, skipsWeeks]) => {
      return { kind: 'daysOff', name, date: day, endDate: addDays(day, length), skipsWeeks };
    });
  const makeUpDay = fc
    .tuple(date, fc.integer({ min: 1, max: 14 }))
    .map(([day, offset]) => ({ kind: 'makeUpDay', date: day, sourceDate: addDays(day, offset) }));
  const extraClass = fc
    .tuple(courseId, date, times, optionalText)
    .map(([id, day, span, classroom]) => {
      return { kind: 'extraClass', courseId: id, date: day, ...span, classroom };
    });
  const classChange = fc
    .tuple(
      fc.constantFrom(...classes),
      fc.boolean(),
      fc.option(date),
      fc.option(times),
      optionalText,
    )
    .map(([target, isCancelled, newDate, span, classroom]) =>
      isCancelled
        ? { kind: 'cancellation', ...target }
        : { kind: 'adjustment', ...target, newDate, ...span, classroom },
    );

  return fc.record({
    reminders: fc.array(reminder, { maxLength: 3 }),
    items: fc.array(item, { maxLength: 3 }),
    changes: fc.uniqueArray(fc.oneof(daysOff, makeUpDay, extraClass, classChange, classChange), {
      maxLength: 8,
      selector: (change) => `${change.sessionId ?? change.kind} ${change.date}`,
    }),
  });
}

/** Valid schedules with every optional field and kind of change. Most span a clock change. */
export const arbitrarySchedule: fc.Arbitrary<Schedule> = fc
  .record({
    timetable: fc.record({
      name: text,
      termStart: fc.integer({ min: 0, max: 60 }).map((days) => addDays('2026-08-31', days)),
      weekCount: fc.integer({ min: 1, max: 30 }),
      firstWeekday: fc.constantFrom(1, 6, 7),
    }),
    periods: createPeriods(),
  })
  .chain(({ timetable, periods }) =>
    createCourses(periods.length, timetable.weekCount).map((courses) => ({
      timetable,
      periods,
      courses,
    })),
  )
  .chain((options) =>
    createDetails(buildSchedule(options)).map((details) =>
      removeOrphanedChanges(buildSchedule({ ...options, ...details })),
    ),
  );
