import { groupBy } from '@/core/collections';
import type { LocalDateTime } from '@/core/dates';

import type { Item } from './schema';
import type { AgendaItem } from './segments';

export type ItemStatus = 'upcoming' | 'ongoing' | 'past' | 'overdue' | 'done';

/** A reminder whose time has passed is overdue until it is ticked. */
export function getItemStatus(
  { kind, start, end, done }: AgendaItem,
  now: LocalDateTime,
): ItemStatus {
  if (kind === 'reminder' && done) return 'done';
  if (now < start) return 'upcoming';
  if (now < (end ?? start)) return 'ongoing';
  return kind === 'reminder' ? 'overdue' : 'past';
}

export interface ItemGroups {
  /** Oldest first. */
  overdue: Item[];
  /** Soonest first, with the ongoing ones. */
  upcoming: Item[];
  /** Past events and done reminders, latest first. */
  finished: Item[];
}

const GROUP_BY_STATUS: Record<ItemStatus, keyof ItemGroups> = {
  overdue: 'overdue',
  ongoing: 'upcoming',
  upcoming: 'upcoming',
  past: 'finished',
  done: 'finished',
};

export function groupItems(items: readonly Item[], now: LocalDateTime): ItemGroups {
  const sorted = [...items].sort(
    (first, second) => Number(first.start > second.start) - Number(first.start < second.start),
  );
  const groups = groupBy(sorted, (item) => GROUP_BY_STATUS[getItemStatus(item, now)]);
  return {
    overdue: groups.get('overdue') ?? [],
    upcoming: groups.get('upcoming') ?? [],
    finished: groups.get('finished')?.reverse() ?? [],
  };
}
