import { createFakeServices } from './index';

const getTime = (minute: number) => new Date(2026, 8, 7, 8, minute);

async function scheduleEachMinute(notifier, count: number) {
  for (let minute = 0; minute < count; minute += 1) {
    await notifier.schedule(`minute-${minute}`, getTime(minute), 'normal', 'Math', '');
  }
}

test('iOS silently drops the first of 65 notifications', async () => {
  const { notifier } = createFakeServices({ platform: 'ios', permission: 'granted' });
  await scheduleEachMinute(notifier, 65);
  expect(notifier.listPending()).toHaveLength(64);
  expect(notifier.listPending()[0].id).toBe('minute-1');
});

test('Android rejects the 501st notification', async () => {
  const { notifier } = createFakeServices({ platform: 'android', permission: 'granted' });
  await expect(scheduleEachMinute(notifier, 501)).rejects.toThrow('More than 500');
});

test('the clock fires the notifications that are due', async () => {
  const { notifier, clock } = createFakeServices({ permission: 'granted' });
  await scheduleEachMinute(notifier, 3);
  clock.setNow(getTime(1));
  expect(notifier.fired.map(({ id }) => id)).toEqual(['minute-0', 'minute-1']);
});

test('a tap before the first subscription reaches only that subscription', async () => {
  const { notifier, clock } = createFakeServices({ permission: 'granted' });
  await scheduleEachMinute(notifier, 1);
  clock.setNow(getTime(0));
  notifier.tap('minute-0');
  const listener = jest.fn();
  notifier.onResponse(listener);
  notifier.onResponse(listener);
  expect(listener.mock.calls).toEqual([[{ id: 'minute-0', action: 'tap', data: {} }]]);
});
