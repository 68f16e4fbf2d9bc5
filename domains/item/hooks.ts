import { useMemo } from 'react';

import type { DateRange } from '@/core/dates';
import { useSchedule } from '@/domains/schedule/hooks';

import { type ItemSegment, listItemSegments } from './segments';

/** Everything other than classes that Today and Week show between the two dates. */
export function useItemSegments({ start, end }: DateRange): ItemSegment[] {
  const { items } = useSchedule();
  return useMemo(() => listItemSegments(items, { start, end }), [items, start, end]);
}
