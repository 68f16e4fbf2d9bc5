import { createListeners } from './listeners';

export type FakeClock = ReturnType<typeof createFakeClock>;

/** Stands still until it is set. It runs no timers. */
export function createFakeClock(initialNow: Date) {
  const listeners = createListeners();
  let nowMs = initialNow.getTime();

  function setNow(now: Date) {
    nowMs = now.getTime();
    listeners.emit();
  }

  return {
    getNow: () => new Date(nowMs),
    setNow,
    advanceMinutes: (minuteCount: number) => setNow(new Date(nowMs + minuteCount * 60_000)),
    onChange: listeners.add,
  };
}
