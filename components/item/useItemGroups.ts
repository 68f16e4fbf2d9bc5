import { useMemo } from 'react';

import { useClock } from '@/core/clock';
import { toLocalDateTime } from '@/core/dates';
import type { Item } from '@/domains/item/schema';
import { groupItems, type ItemGroups } from '@/domains/item/status';

export function useItemGroups(items: readonly Item[]): ItemGroups {
  const now = useClock(toLocalDateTime);
  return useMemo(() => groupItems(items, now), [items, now]);
}
