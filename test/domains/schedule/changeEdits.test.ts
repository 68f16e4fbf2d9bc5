import {
  adjustClass,
  cancelOccurrence,
  completeLastWeek,
  findScheduledClass,
  moveClassDay,
  removeChange,
  saveChange,
} from '@/domains/schedule/changeEdits';
import { listOccurrences } from '@/domains/schedule/occurrences';
import { buildSchedule } from '@/test/builders/schedule';

const MOVE = { kind: 'adjustment', sessionId: 'math-1', date: '2026-09-14', newDate: '2026-09-16' };
const WEDNESDAY = { start: '2026-09-16', end: '2026-09-16' };

test('cancelling a moved class replaces the move', () => {
  const schedule = buildSchedule({ changes: [MOVE] });

  const { changes } = cancelOccurrence(schedule, listOccurrences(schedule, WEDNESDAY)[0], 'new');

  expect(changes).toMatchObject([{ kind: 'cancellation', date: '2026-09-14' }]);
});

test('cancelling an extra class removes it', () => {
  const schedule = buildSchedule({
    changes: [
      { kind: 'extraClass', courseId: 'math', date: '2026-09-16', start: '10:00', end: '11:00' },
    ],
  });

  expect(
    cancelOccurrence(schedule, listOccurrences(schedule, WEDNESDAY)[0], 'new').changes,
  ).toEqual([]);
});

test('an adjustment stores only what differs from the usual slot', () => {
  const schedule = buildSchedule();
  const scheduledClass = findScheduledClass(schedule, 'math-1', '2026-09-14');

  const { changes } = adjustClass(
    schedule,
    scheduledClass,
    { ...scheduledClass.usualSlot, classroom: 'B2' },
    'new',
  );

  expect(changes).toMatchObject([{ newDate: null, start: null, end: null, classroom: 'B2' }]);
});

test('moving a class back to its usual slot leaves no change', () => {
  const schedule = buildSchedule({ changes: [MOVE] });
  const scheduledClass = findScheduledClass(schedule, 'math-1', '2026-09-14');

  expect(adjustClass(schedule, scheduledClass, scheduledClass.usualSlot, 'new').changes).toEqual(
    [],
  );
});

test('a session has no class on another weekday', () => {
  expect(findScheduledClass(buildSchedule(), 'math-1', '2026-09-15')).toBeNull();
});

describe('moving the classes of a Monday to Sunday', () => {
  const WEEK = { start: '2026-09-14', end: '2026-09-20' };
  const MAKE_UP_DAY = {
    id: 'make-up',
    timetableId: 'autumn',
    kind: 'makeUpDay',
    date: '2026-09-20',
    sourceDate: '2026-09-14',
  };

  function moveMonday(changes = []) {
    return moveClassDay(buildSchedule({ changes }), MAKE_UP_DAY, 'day-off');
  }

  test('keeps a changed room', () => {
    const schedule = moveMonday([{ ...MOVE, newDate: null, classroom: 'B2' }]);

    expect(listOccurrences(schedule, WEEK)).toMatchObject([
      { date: '2026-09-20', classroom: 'B2' },
    ]);
  });

  test('keeps a cancellation', () => {
    const schedule = moveMonday([
      { kind: 'cancellation', sessionId: 'math-1', date: '2026-09-14' },
    ]);

    expect(listOccurrences(schedule, WEEK)).toEqual([]);
  });

  test('does not repeat a class that was moved to Wednesday', () => {
    expect(listOccurrences(moveMonday([MOVE]), WEEK)).toMatchObject([{ date: '2026-09-16' }]);
  });

  test('absorbs the move of a class to that Sunday', () => {
    const schedule = moveMonday([{ ...MOVE, newDate: '2026-09-20' }]);

    expect(listOccurrences(schedule, WEEK)).toMatchObject([
      { date: '2026-09-20', variant: 'makeUp' },
    ]);
  });

  test('is reversed by removing the make-up day', () => {
    const schedule = removeChange(moveMonday(), 'make-up');

    expect(listOccurrences(schedule, WEEK)).toMatchObject([{ date: '2026-09-14' }]);
  });

  test('stays when a second make-up day for that Monday is removed', () => {
    const schedule = saveChange(moveMonday(), { ...MAKE_UP_DAY, id: 'other', date: '2026-09-19' });

    expect(listOccurrences(removeChange(schedule, 'other'), WEEK)).toMatchObject([
      { date: '2026-09-20' },
    ]);
  });

  test('is reversed by giving that Sunday the classes of another day', () => {
    const schedule = saveChange(moveMonday(), {
      ...MAKE_UP_DAY,
      id: 'other',
      sourceDate: '2026-09-15',
    });

    expect(listOccurrences(schedule, WEEK)).toMatchObject([{ date: '2026-09-14' }]);
  });
});

test('removing a make-up day keeps the holiday that it made up for', () => {
  const schedule = buildSchedule({
    changes: [
      { id: 'make-up', kind: 'makeUpDay', date: '2026-09-20', sourceDate: '2026-09-14' },
      { kind: 'daysOff', name: 'Holiday', date: '2026-09-14', endDate: '2026-09-14' },
    ],
  });

  expect(removeChange(schedule, 'make-up').changes).toMatchObject([{ name: 'Holiday' }]);
});

test('a break that ends on Friday is not extended over a Saturday class', () => {
  const schedule = buildSchedule({
    courses: [{ name: 'Math', sessions: [{ weekday: 6 }] }],
    changes: [
      {
        kind: 'daysOff',
        name: 'Break',
        date: '2026-10-19',
        endDate: '2026-10-30',
        skipsWeeks: true,
      },
    ],
  });

  expect(completeLastWeek(schedule, schedule.changes[0]).endDate).toBe('2026-10-30');
});
