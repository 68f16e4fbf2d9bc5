import { type PropsWithChildren, useEffect, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { type IsoDate, MILLISECONDS_PER_MINUTE, toIsoDate } from './dates';
import { createRequiredContext } from './requiredContext';
import { useServices } from './services/context';

const [ClockContext, useClockStore] = createRequiredContext<StoreApi<{ now: Date }>>('Clock');

/** The app's one clock. It ticks on the minute and on each return to the foreground. */
export function ClockProvider({ children }: PropsWithChildren) {
  const { clock, lifecycle } = useServices();
  const [store] = useState(() => createStore(() => ({ now: clock.getNow() })));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleTick() {
      const elapsed = clock.getNow().getTime() % MILLISECONDS_PER_MINUTE;
      timer = setTimeout(handleTick, MILLISECONDS_PER_MINUTE - elapsed);
    }

    function handleTick() {
      clearTimeout(timer);
      store.setState({ now: clock.getNow() });
      scheduleTick();
    }

    scheduleTick();
    const unsubscribe = lifecycle.onForeground(handleTick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, store]);

  return <ClockContext value={store}>{children}</ClockContext>;
}

/** Re-renders only on the ticks that change the selected value. */
export function useClock<Value extends string | number | boolean | null>(
  select: (now: Date) => Value,
): Value {
  return useStore(useClockStore(), (state) => select(state.now));
}

/** Re-renders every minute. Prefer `useClock` or `useToday` above the leaves of a screen. */
export function useNow(): Date {
  return useStore(useClockStore(), (state) => state.now);
}

export function useToday(): IsoDate {
  return useClock(toIsoDate);
}
