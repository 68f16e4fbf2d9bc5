import { listIntegers } from '@/core/collections';
import { toLocalDateTime } from '@/core/dates';
import { createFormatter } from '@/core/format';
import { planNotifications, REFILL_NOTICE_ID } from '@/domains/reminder/planNotifications';
import { buildSchedule, type ScheduleOptions } from '@/test/builders/schedule';
import { createFakeServices } from '@/test/fakes';
import { describeInTimeZones, TIME_ZONES } from '@/test/support/timeZones';

function buildPlan(options: ScheduleOptions, now = '2026-09-07T00:00', pendingLimit = 64) {
  const formatter = createFormatter(createFakeServices().getLocaleSettings());
  return planNotifications(buildSchedule(options), new Date(now), { pendingLimit, formatter });
}

function listFireTimes(...args: Parameters<typeof buildPlan>) {
  return buildPlan(...args)
    .filter(({ id }) => id !== REFILL_NOTICE_ID)
    .map(({ fireAt }) => toLocalDateTime(fireAt));
}

const TWENTY_CLASSES = [1, 2, 3, 4, 5].map((weekday) => ({
  name: `Course ${weekday}`,
  sessions: [1, 3, 5, 7].map((startPeriod) => ({ weekday, startPeriod })),
}));

describeInTimeZones(TIME_ZONES, () => {
  test('the plan covers 14 days', () => {
    expect(listFireTimes({ reminders: [{}] })).toEqual(['2026-09-07T07:50', '2026-09-14T07:50']);
  });

  test('a reminder a week ahead keeps its wall-clock time across a clock change', () => {
    expect(listFireTimes({ reminders: [{ minutesBefore: 10080 }] }, '2026-10-19T00:00')).toEqual([
      '2026-10-19T08:00',
      '2026-10-26T08:00',
    ]);
  });
});

test('the text gives the course, the start time and the room', () => {
  const [first] = buildPlan({ courses: [{ name: 'Math', classroom: 'B204' }], reminders: [{}] });

  expect(first).toMatchObject({
    title: 'Math',
    body: 'Starts at 08:00 · B204',
    data: { courseId: 'math', date: '2026-09-07' },
  });
});

test('a reminder on the day before says "Tomorrow"', () => {
  expect(buildPlan({ reminders: [{ minutesBefore: 600 }] })[0].body).toBe('Tomorrow at 08:00');
});

test('a long lead time reaches a class beyond the 14 days', () => {
  const options = {
    courses: [{ name: 'Math', sessions: [{ weeks: [3] }] }],
    reminders: [{ minutesBefore: 600 }],
  };

  expect(listFireTimes(options)).toEqual(['2026-09-20T22:00']);
});

test('a course’s own reminders replace the default', () => {
  expect(listFireTimes({ reminders: [{}, { courseId: 'math', minutesBefore: 30 }] })).toEqual([
    '2026-09-07T07:30',
    '2026-09-14T07:30',
  ]);
});

test('a course whose own reminders are all disabled gets none', () => {
  expect(buildPlan({ reminders: [{}, { courseId: 'math', enabled: false }] })).toEqual([]);
});

test('of two reminders at the same lead time, only the alarm fires', () => {
  const plan = buildPlan({
    courses: [{ name: 'Math', sessions: [{ weeks: [1] }] }],
    reminders: [{ style: 'alarm' }, {}],
  });

  expect(plan.map(({ style }) => style)).toEqual(['alarm', 'alarm', 'alarm']);
});

test('an alarm is three notifications 30 seconds apart', () => {
  const plan = buildPlan({ reminders: [{ style: 'alarm' }] }).slice(0, 3);

  expect(plan.map(({ fireAt }) => fireAt.toTimeString().slice(0, 8))).toEqual([
    '07:50:00',
    '07:50:30',
    '07:51:00',
  ]);
});

describe('the platform’s limit', () => {
  const options = { courses: TWENTY_CLASSES, reminders: [{}, { minutesBefore: 30 }] };

  test('iOS gets the soonest 59 reminders and the notice', () => {
    const completePlan = buildPlan(options, undefined, 500);

    expect(completePlan).toHaveLength(81);
    expect(buildPlan(options)).toEqual([
      ...completePlan.slice(0, 59),
      expect.objectContaining({ id: REFILL_NOTICE_ID }),
    ]);
  });

  test('an alarm is never split', () => {
    expect(
      listFireTimes({ courses: TWENTY_CLASSES, reminders: [{ style: 'alarm' }] }),
    ).toHaveLength(57);
  });

  test('the notice follows the last reminder when the cut falls within a day', () => {
    const lastTimes = buildPlan(options)
      .slice(-2)
      .map(({ fireAt }) => toLocalDateTime(fireAt));

    expect(lastTimes).toEqual(['2026-09-16T09:30', '2026-09-16T09:31']);
  });
});

describe('the notice to open the app', () => {
  test('fires on the evening before the first reminder beyond the plan', () => {
    expect(buildPlan({ reminders: [{}] }).at(-1)).toMatchObject({
      title: 'Open Termbell to keep your reminders',
      fireAt: new Date('2026-09-20T18:00'),
    });
  });

  test('is the whole plan when the term is a month away', () => {
    expect(buildPlan({ reminders: [{}] }, '2026-08-01T12:00')).toMatchObject([
      { id: REFILL_NOTICE_ID, fireAt: new Date('2026-09-06T18:00') },
    ]);
  });

  test('covers a reminder item beyond the plan', () => {
    expect(buildPlan({ items: [{ kind: 'reminder', start: '2027-03-01T12:00' }] })).toMatchObject([
      { fireAt: new Date('2027-02-28T18:00') },
    ]);
  });

  test('is absent when the plan holds the term’s last reminder', () => {
    expect(buildPlan({ reminders: [{}] }, '2026-12-15T00:00').map(({ title }) => title)).toEqual([
      'Math',
    ]);
  });
});

describe('schedule changes', () => {
  test('a make-up day has the reminders of its source date', () => {
    const changes = [{ kind: 'makeUpDay', date: '2026-09-20', sourceDate: '2026-09-21' }];

    expect(listFireTimes({ reminders: [{}], changes })).toEqual([
      '2026-09-07T07:50',
      '2026-09-14T07:50',
      '2026-09-20T07:50',
    ]);
  });

  test.each([
    { kind: 'daysOff', name: 'Holiday', date: '2026-09-14', endDate: '2026-09-14' },
    { kind: 'cancellation', sessionId: 'math-1', date: '2026-09-14' },
  ])('$kind removes the reminder', (change) => {
    expect(listFireTimes({ reminders: [{}], changes: [change] })).toEqual(['2026-09-07T07:50']);
  });
});

describe('items', () => {
  test('a reminder item notifies at its time with its course and note', () => {
    const items = [{ kind: 'reminder', title: 'Essay', courseId: 'math', note: 'Two pages' }];

    expect(buildPlan({ items })).toMatchObject([
      { title: 'Essay', body: 'Math · Two pages', fireAt: new Date('2026-09-07T12:30') },
    ]);
  });

  test('an all-day reminder notifies at 09:00', () => {
    expect(
      listFireTimes({
        items: [{ kind: 'reminder', start: '2026-09-08T00:00', end: '2026-09-09T00:00' }],
      }),
    ).toEqual(['2026-09-08T09:00']);
  });

  test('events and done reminders do not notify', () => {
    expect(buildPlan({ items: [{ kind: 'event' }, { kind: 'reminder', done: true }] })).toEqual([]);
  });

  test('items count towards the limit', () => {
    expect(
      buildPlan({ items: listIntegers(1, 100).map(() => ({ kind: 'reminder' })) }),
    ).toHaveLength(60);
  });
});
