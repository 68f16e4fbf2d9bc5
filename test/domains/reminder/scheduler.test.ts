import { toLocalDateTime } from '@/core/dates';
import { saveDefaultReminders } from '@/domains/reminder/edits';
import { buildSchedule } from '@/test/builders/schedule';

import { startScheduler, waitUntilIdle } from './startScheduler';

const withReminder = buildSchedule({ reminders: [{}] });
const withAlarm = buildSchedule({ reminders: [{ style: 'alarm' }] });
const INITIAL_TIMES = ['2026-09-07T07:50', '2026-09-14T07:50', '2026-09-20T18:00'];
const HALF_HOUR_TIMES = ['2026-09-07T07:30', '2026-09-14T07:30', '2026-09-20T18:00'];

function listPendingTimes({ notifier }) {
  return notifier.listPending().map(({ fireAt }) => toLocalDateTime(fireAt));
}

function setLeadTime({ store }, minutesBefore: number) {
  store.editSchedule('autumn', (schedule) =>
    saveDefaultReminders(schedule, [{ ...schedule.reminders[0], minutesBefore }]),
  );
}

async function editMath({ store }, fields) {
  store.editSchedule('autumn', (schedule) => ({
    ...schedule,
    courses: [{ ...schedule.courses[0], ...fields }],
  }));
  await waitUntilIdle();
}

test('an edit that changes no reminder makes no notifier call', async () => {
  const phone = await startScheduler([withReminder]);
  phone.clock.advanceMinutes(120);
  phone.notifier.calls.length = 0;
  const getPermission = jest.spyOn(phone.notifier, 'getPermission');

  await editMath(phone, { instructor: 'Dr. Example' });

  expect(phone.notifier.calls).toEqual([]);
  expect(getPermission).not.toHaveBeenCalled();
});

test('a reminder alerts once, although the app opens twice after it fired', async () => {
  const phone = await startScheduler([withReminder]);

  phone.clock.setNow(new Date('2026-09-07T07:52'));
  await phone.restart();
  phone.clock.setNow(new Date('2026-09-07T07:55'));
  await phone.returnToForeground();
  phone.clock.setNow(new Date('2026-09-07T09:00'));

  expect(phone.notifier.fired).toHaveLength(1);
});

test('a return to the foreground refills the 14 days', async () => {
  const phone = await startScheduler([withReminder]);

  phone.clock.setNow(new Date('2026-09-15T12:00'));
  await phone.returnToForeground();

  expect(listPendingTimes(phone)).toEqual([
    '2026-09-21T07:50',
    '2026-09-28T07:50',
    '2026-10-04T18:00',
  ]);
});

test('a launch restores what a force-stop lost', async () => {
  const phone = await startScheduler([withReminder]);
  phone.notifier.losePending();

  await phone.restart();

  expect(listPendingTimes(phone)).toEqual(INITIAL_TIMES);
});

test('when the app stays closed, the last notification asks to open it', async () => {
  const { clock, notifier } = await startScheduler([withReminder]);

  clock.setNow(new Date('2026-11-01T00:00'));

  expect(notifier.fired.map(({ title }) => title)).toEqual([
    'Math',
    'Math',
    'Open Termbell to keep your reminders',
  ]);
});

test('an edit during a slow run starts no second notifier call', async () => {
  const phone = await startScheduler([withReminder]);
  const { schedule } = phone.notifier;
  let releaseCall;
  jest.spyOn(phone.notifier, 'schedule').mockImplementationOnce(async (...args) => {
    await new Promise((resolve) => (releaseCall = resolve));
    return schedule(...args);
  });
  setLeadTime(phone, 20);
  await waitUntilIdle();
  phone.notifier.calls.length = 0;

  setLeadTime(phone, 30);
  await waitUntilIdle();
  expect(phone.notifier.calls).toEqual([]);

  releaseCall();
  await waitUntilIdle();
  expect(listPendingTimes(phone)).toEqual(HALF_HOUR_TIMES);
});

test.each(['schedule', 'cancel'])('a rejected %s call is repeated', async (method) => {
  const phone = await startScheduler([withReminder]);
  jest.spyOn(phone.notifier, method).mockRejectedValueOnce(new Error('Service unavailable'));

  setLeadTime(phone, 30);
  await waitUntilIdle();

  expect(listPendingTimes(phone)).toEqual(HALF_HOUR_TIMES);
});

test('after a failed run, the next return to the foreground completes the plan', async () => {
  const phone = await startScheduler([withReminder]);
  const schedule = jest
    .spyOn(phone.notifier, 'schedule')
    .mockRejectedValue(new Error('Service unavailable'));
  setLeadTime(phone, 30);
  await waitUntilIdle();
  schedule.mockRestore();

  await phone.returnToForeground();

  expect(listPendingTimes(phone)).toEqual(HALF_HOUR_TIMES);
});

test('deleting the last timetable cancels everything', async () => {
  const phone = await startScheduler([withAlarm]);

  phone.store.deleteTimetable('autumn');
  await waitUntilIdle();

  expect(phone.notifier.listPending()).toEqual([]);
});

test('only the active timetable notifies', async () => {
  const spring = buildSchedule({
    timetable: { id: 'spring' },
    courses: [{ name: 'Art', sessions: [{ weeks: [1] }] }],
    reminders: [{}],
  });
  const phone = await startScheduler([withReminder, spring]);

  phone.store.activateTimetable('spring');
  await waitUntilIdle();

  expect(phone.notifier.listPending().map(({ title }) => title)).toEqual(['Art']);
});

describe('a ringing alarm', () => {
  async function startRinging() {
    const phone = await startScheduler([withAlarm]);
    phone.clock.setNow(new Date('2026-09-07T07:50:10'));
    return { phone, alarmId: phone.notifier.fired[0].data.alarmId };
  }

  function countRingsBy(phone, dateTime = '2026-09-07T08:00') {
    phone.clock.setNow(new Date(dateTime));
    return phone.notifier.fired.length;
  }

  test('goes on when the plan is recomputed', async () => {
    const { phone } = await startRinging();

    await editMath(phone, { name: 'Algebra' });
    await phone.returnToForeground();

    expect(countRingsBy(phone)).toBe(3);
  });

  test('goes on when the app is launched from its icon', async () => {
    const { phone } = await startRinging();

    await phone.restart();

    expect(countRingsBy(phone)).toBe(3);
  });

  test('stays stopped after a restart', async () => {
    const { phone, alarmId } = await startRinging();

    await phone.scheduler.stopAlarm(alarmId);
    await phone.restart();

    expect(countRingsBy(phone)).toBe(1);
  });

  test('stops when the disk is full', async () => {
    const { phone, alarmId } = await startRinging();
    phone.keyValueStorage.failAllWrites();

    await phone.scheduler.stopAlarm(alarmId);

    expect(countRingsBy(phone)).toBe(1);
  });

  test('rings again for the next class after a stop', async () => {
    const { phone, alarmId } = await startRinging();

    await phone.scheduler.stopAlarm(alarmId);

    expect(countRingsBy(phone, '2026-09-14T08:00')).toBe(4);
  });
});
