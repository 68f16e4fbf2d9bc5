import fc from 'fast-check';

import { createFormatter } from '@/core/format';
import { planNotifications } from '@/domains/reminder/planNotifications';
import { applyRandomEdit, randomEditArbitrary } from '@/test/builders/randomEdits';
import { buildSchedule } from '@/test/builders/schedule';

import { startScheduler, waitUntilIdle } from './startScheduler';

// Several edits in one step are written before the scheduler has answered the first.
const stepArbitrary = fc.record({
  elapsedMinutes: fc.constantFrom(0, 0, 1, 50, 600, 1440),
  edits: fc.array(randomEditArbitrary, { minLength: 1, maxLength: 3 }),
  restarts: fc.constantFrom(false, false, false, true),
});

function sortById(notifications) {
  return [...notifications].sort((first, second) => (first.id < second.id ? -1 : 1));
}

function buildExpectedPlan({ store, clock, notifier, getLocaleSettings }) {
  const { schedule } = store.getState();
  const options = {
    pendingLimit: notifier.pendingLimit,
    formatter: createFormatter(getLocaleSettings()),
  };
  return schedule ? planNotifications(schedule, clock.getNow(), options) : [];
}

test.each([
  ['ios', 60],
  ['android', 468],
] as const)(
  'on %s, the pending notifications equal the plan after any edits and restarts',
  async (platform, maxCount) => {
    const sessions = [1, 2, 3, 4, 5].map((weekday) => ({ weekday }));
    const schedule = buildSchedule({
      courses: [
        { name: 'Math', sessions },
        { name: 'Art', sessions },
      ],
      reminders: [{ style: 'alarm' }],
    });

    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 8, maxLength: 15 }),
      async (steps) => {
        const phone = await startScheduler([schedule], { platform });
        for (const { elapsedMinutes, edits, restarts } of steps) {
          phone.clock.advanceMinutes(elapsedMinutes);
          for (const edit of edits) applyRandomEdit(phone.store, edit, phone.generateId);
          await (restarts ? phone.restart() : waitUntilIdle());

          const pending = phone.notifier.listPending();
          expect(sortById(pending)).toEqual(sortById(buildExpectedPlan(phone)));
          expect(pending.length).toBeLessThanOrEqual(maxCount);
        }
      },
    );

    await fc.assert(property, { seed: 20260907, numRuns: 25 });
  },
  120_000,
);
