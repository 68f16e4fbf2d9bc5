import { removeById, upsertById } from '@/core/collections';
import type { Schedule } from '@/domains/schedule/schema';

import type { Item } from './schema';

/** Adds the item, or replaces the one that has its id. Only a reminder can be done. */
export function saveItem(schedule: Schedule, item: Item): Schedule {
  const done = item.done && item.kind === 'reminder';
  return { ...schedule, items: upsertById(schedule.items, [{ ...item, done }]) };
}

export function deleteItem(schedule: Schedule, itemId: string): Schedule {
  return { ...schedule, items: removeById(schedule.items, itemId) };
}

export function setItemDone(schedule: Schedule, itemId: string, done: boolean): Schedule {
  const items = schedule.items.map((item) => (item.id === itemId ? { ...item, done } : item));
  return { ...schedule, items };
}
