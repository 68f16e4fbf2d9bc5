import { useMemo } from 'react';

import type { DateRange } from '@/core/dates';
import { usePhoneEvents } from '@/domains/calendar/usePhoneEvents';
import { useSchedule } from '@/domains/schedule/hooks';

import { type ItemSegment, listItemSegments } from './segments';

/** Everything other than classes that Today and Week show between the two dates. */
export function useItemSegments({ start, end }: DateRange): ItemSegment[] {
  const { items } = useSchedule();
  const phoneEvents = usePhoneEvents({ start, end });
  return useMemo(
    () => listItemSegments([...items, ...phoneEvents], { start, end }),
    [items, phoneEvents, start, end],
  );
}
