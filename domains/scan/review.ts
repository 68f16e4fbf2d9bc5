import { groupBy } from '@/core/collections';
import type { Schedule } from '@/domains/schedule/schema';

import { type ClassDraft, getCourseKey } from './drafts';
import { placeDraft, type Placement } from './placement';

export interface ReviewEntry {
  draft: ClassDraft;
  placement: Placement;
}

export interface ReviewCourse {
  key: string;
  name: string;
  /** Those that need attention come first. */
  entries: ReviewEntry[];
}

export function needsAttention({ draft, placement }: ReviewEntry): boolean {
  return placement.status === 'incomplete' || (placement.status === 'new' && draft.isFlagged);
}

function getStartOrder({ timing }: ClassDraft): number {
  return timing?.kind === 'times' ? timing.startMinute : (timing?.startPeriod ?? 0);
}

function compareEntries(first: ReviewEntry, second: ReviewEntry): number {
  return (
    Number(needsAttention(second)) - Number(needsAttention(first)) ||
    first.draft.weekday - second.draft.weekday ||
    getStartOrder(first.draft) - getStartOrder(second.draft)
  );
}

export function listReviewEntries(
  drafts: readonly ClassDraft[],
  schedule: Schedule,
): ReviewEntry[] {
  return drafts
    .map((draft) => ({ draft, placement: placeDraft(draft, schedule) }))
    .sort(compareEntries);
}

export function groupByCourse(entries: readonly ReviewEntry[]): ReviewCourse[] {
  return [...groupBy(entries, ({ draft }) => getCourseKey(draft))].map(([key, group]) => ({
    key,
    name: group[0]?.draft.name ?? '',
    entries: group,
  }));
}
