import type { ItemSegment } from '@/domains/item/segments';

import type { Occurrence } from '../occurrences';

/** Anything that the grid draws: a class, an item or a phone event. */
export type GridEntry = Occurrence | ItemSegment;

export function isClass(entry: GridEntry): entry is Occurrence {
  return 'course' in entry;
}

export function getEntryName(entry: GridEntry): string {
  return isClass(entry) ? entry.course.name : entry.item.title;
}
