import { adjustClass, cancelOccurrence, findScheduledClass } from '@/domains/schedule/changeEdits';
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
