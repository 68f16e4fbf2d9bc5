import fc from 'fast-check';

import { openDatabase } from '@/core/database/open';
import { getEndInstant, getStartInstant } from '@/core/dates';
import { createCalendarExporter } from '@/domains/calendar/exporter';
import { readLinks } from '@/domains/calendar/repository';
import { deleteCourse } from '@/domains/course/edits';
import { copySchedule } from '@/domains/schedule/copy';
import { ALL_DATES, listOccurrences } from '@/domains/schedule/occurrences';
import { createScheduleStore } from '@/domains/schedule/store';
import { applyRandomEdit, randomEditArbitrary } from '@/test/builders/randomEdits';
import { buildSchedule } from '@/test/builders/schedule';
import { createFakeServices } from '@/test/fakes';
import { describeInTimeZones, setTimeZone } from '@/test/support/timeZones';

const math = buildSchedule();
const DENTIST = { title: 'Dentist', start: new Date(2026, 8, 9, 9), end: new Date(2026, 8, 9, 10) };

async function createPhone(schedules = [math], timeZone = 'UTC') {
  const services = createFakeServices({ permission: 'granted', locale: { timeZone } });
  const database = await openDatabase(await services.openSqliteClient());
  const store = createScheduleStore(database);
  store.addSchedules(schedules, schedules[0].timetable.id);
  return {
    ...services,
    database,
    store,
    exporter: createCalendarExporter(services, database, store),
  };
}

async function createExportedPhone() {
  const phone = await createPhone();
  await phone.exporter.exportEvents(math);
  return phone;
}

function listTitles({ calendar }) {
  return calendar.getEvents().map(({ title }) => title);
}

describeInTimeZones(['America/New_York'], (timeZone) => {
  test('an 08:00 class stays at 08:00 across a clock change, with the time zone set', async () => {
    const { calendar, exporter } = await createPhone([math], timeZone);

    await exporter.exportEvents(math);

    expect(calendar.getEvents('Courses').slice(7, 9)).toMatchObject([
      { start: new Date('2026-10-26T12:00Z'), timeZone },
      { start: new Date('2026-11-02T13:00Z'), timeZone },
    ]);
  });

  test('an export is out of date once the phone is in another time zone', async () => {
    const { exporter } = await createPhone([math], timeZone);
    await exporter.exportEvents(math);

    setTimeZone('Europe/Berlin');

    expect((await exporter.readState(math)).status).toBe('outOfDate');
  });
});

test('two exports at once write each class once', async () => {
  const { calendar, exporter } = await createPhone();

  await Promise.all([exporter.exportEvents(math), exporter.exportEvents(math)]);

  expect(calendar.getEvents()).toHaveLength(16);
});

test('each event has a link with its id', async () => {
  const { calendar, database } = await createExportedPhone();

  expect(readLinks(database, 'autumn').map(({ systemEventId }) => systemEventId)).toEqual(
    calendar.getEvents().map(({ id }) => id),
  );
});

test('a make-up day is exported', async () => {
  const schedule = buildSchedule({
    changes: [{ kind: 'makeUpDay', date: '2026-09-20', sourceDate: '2026-09-21' }],
  });
  const { calendar, exporter } = await createPhone([schedule]);

  await exporter.exportEvents(schedule);

  expect(calendar.getEvents()[2].start).toEqual(new Date(2026, 8, 20, 8, 0));
});

test('Remove keeps an unrelated event in the Courses calendar', async () => {
  const phone = await createExportedPhone();
  phone.calendar.addEvent({ ...DENTIST, calendarId: phone.calendar.getEvents()[0].calendarId });

  await phone.exporter.removeEvents(math);

  expect(listTitles(phone)).toEqual(['Dentist']);
});

test('Remove keeps a marked event that the student copied to another calendar', async () => {
  const phone = await createExportedPhone();
  phone.calendar.addEvent({
    ...DENTIST,
    title: 'Copy',
    notes: phone.calendar.getEvents()[0].notes,
  });

  await phone.exporter.removeEvents(math);

  expect(listTitles(phone)).toEqual(['Copy']);
});

test('Remove keeps an event that a stored id has passed to', async () => {
  const phone = await createExportedPhone();
  phone.calendar.addEvent(DENTIST);
  phone.calendar.rotateEventIds();

  await phone.exporter.removeEvents(math);

  expect(listTitles(phone)).toEqual(['Dentist']);
});

test("Remove keeps another timetable's events", async () => {
  const art = buildSchedule({
    timetable: { id: 'evening' },
    courses: [{ name: 'Art', sessions: [{ weeks: [1] }] }],
  });
  const phone = await createPhone([math, art]);
  await phone.exporter.exportEvents(math);
  await phone.exporter.exportEvents(art, { replacesUnknownEvents: true });

  await phone.exporter.removeEvents(math);

  expect(listTitles(phone)).toEqual(['Art']);
});

test('links outlive a deleted course', async () => {
  const { store, database } = await createExportedPhone();

  store.editSchedule('autumn', (schedule) => deleteCourse(schedule, 'math'));

  expect(readLinks(database, 'autumn')).toHaveLength(16);
});

test('Overwrite finds the old events after the term moved by years', async () => {
  const { calendar, clock, exporter } = await createExportedPhone();
  clock.setNow(new Date(2032, 8, 1));

  await exporter.exportEvents(buildSchedule({ timetable: { termStart: '2032-09-06' } }));

  expect(calendar.getEvents()).toHaveLength(16);
});

test.each([
  ['its ids changed', (calendar) => calendar.renewEventIds()],
  ['an event was deleted', (calendar) => calendar.removeEvent(calendar.getEvents()[3].id)],
  ['the calendar was deleted', (calendar) => calendar.removeCalendar('Courses')],
])('an export after %s ends with one event per class', async (_description, disturb) => {
  const { calendar, exporter } = await createExportedPhone();
  disturb(calendar);

  await exporter.exportEvents(math);

  expect(calendar.getEvents()).toHaveLength(16);
});

test.each([5, 20])(
  'an Overwrite interrupted after %i writes is out of date',
  async (writeCount) => {
    const { calendar, exporter } = await createExportedPhone();
    calendar.interruptAfter(writeCount);

    await exporter.exportEvents(math);

    expect((await exporter.readState(math)).status).toBe('outOfDate');
  },
);

test.each([
  ['a room', 'outOfDate', { courses: [{ name: 'Math', classroom: 'B2' }] }],
  ['an instructor', 'outOfDate', { courses: [{ name: 'Math', instructor: 'Dr. Example' }] }],
  ['the periods', 'outOfDate', { periods: [{ start: '07:50' }, { start: '08:55' }] }],
  ['a colour', 'upToDate', { courses: [{ name: 'Math', color: '#000000' }] }],
])('changing %s leaves the export %s', async (_description, expected, options) => {
  const { exporter } = await createExportedPhone();

  expect((await exporter.readState(buildSchedule(options))).status).toBe(expected);
});

test('a restored timetable can replace the events of its former id', async () => {
  const { calendar, clock, exporter, generateId, store } = await createExportedPhone();
  const restored = copySchedule(math, generateId, clock.getNow());
  store.addSchedules([restored], null);
  store.deleteTimetable('autumn');

  await exporter.exportEvents(restored, { replacesUnknownEvents: true });

  expect(calendar.getEvents()).toHaveLength(16);
});

test("a deleted timetable's events from another term are not offered for replacement", async () => {
  const { exporter, store } = await createExportedPhone();
  const spring = buildSchedule({
    timetable: { id: 'spring', termStart: '2027-02-01' },
    courses: [],
  });
  store.addSchedules([spring], null);
  store.deleteTimetable('autumn');

  expect(await exporter.readState(spring)).toMatchObject({ unknownEventCount: 0 });
});

test('after random edits, interruptions and restarts, Overwrite makes the calendar equal the occurrences', async () => {
  const stepArbitrary = fc.record({
    edit: randomEditArbitrary,
    writeCountBeforeInterruption: fc.nat(40),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 10 }), async (steps) => {
      const phone = await createPhone();
      const { calendar, database } = phone;
      for (const { edit, writeCountBeforeInterruption } of steps) {
        const store = createScheduleStore(database);
        applyRandomEdit(store, edit, phone.generateId);
        const { schedule } = store.getState();
        if (!schedule) continue;

        calendar.interruptAfter(writeCountBeforeInterruption);
        await createCalendarExporter(phone, database, store).exportEvents(schedule);
        calendar.allowWrites();
        await createCalendarExporter(phone, database, store).exportEvents(schedule);

        const actual = calendar
          .getEvents()
          .filter(({ notes }) => notes.includes(`:${schedule.timetable.id}:`))
          .map(({ title, start, end, location }) => [title, +start, +end, location].join());
        const expected = listOccurrences(schedule, ALL_DATES).map((occurrence) =>
          [
            occurrence.course.name,
            +getStartInstant(occurrence),
            +getEndInstant(occurrence),
            occurrence.classroom,
          ].join(),
        );
        expect(actual.sort()).toEqual(expected.sort());
      }
    }),
    { seed: 20260907, numRuns: 40 },
  );
});
