import { STATUS_LABELS, VARIANT_LABELS } from '@/components/schedule/statusLabels';
import type { StatusLabelProps } from '@/components/ui/StatusLabel';
import type { Formatter } from '@/core/format';
import { describeSegmentTime, ITEM_KIND_LABELS } from '@/domains/item/wording';
import type { TagLabels } from '@/domains/schedule/grid/blockText';
import { getEntryName, type GridEntry, isClass } from '@/domains/schedule/grid/entries';
import { isTakingPlace, type OccurrenceVariant } from '@/domains/schedule/occurrences';
import { getOccurrenceStatus, type OccurrenceStatus } from '@/domains/schedule/status';

const BLOCK_STATUS_TAGS: Record<OccurrenceStatus, StatusLabelProps | null> = {
  past: { ...STATUS_LABELS.past, label: 'Done' },
  ongoing: { ...STATUS_LABELS.ongoing, label: 'Now' },
  upcoming: null,
};

const SHORT_VARIANT_LABELS: Partial<Record<OccurrenceVariant, string>> = {
  cancelled: 'Off',
  roomChanged: 'Room',
};

export type EntryTag = StatusLabelProps & TagLabels;

function getVariantTag(variant: OccurrenceVariant): EntryTag | null {
  const tag = VARIANT_LABELS[variant];
  return tag && { ...tag, shortLabel: SHORT_VARIANT_LABELS[variant] };
}

/** Null for a class that does not take place, and for a reminder that is still to be done. */
export function getEntryStatus(entry: GridEntry, now: Date): OccurrenceStatus | null {
  if (isClass(entry)) return isTakingPlace(entry) ? getOccurrenceStatus(entry, now) : null;
  if (entry.item.done) return 'past';
  return entry.item.kind === 'reminder' ? null : getOccurrenceStatus(entry, now);
}

/** The entry's change and its status, each as an icon and a short label. */
export function listEntryTags(entry: GridEntry, status: OccurrenceStatus | null): EntryTag[] {
  const variantTag = isClass(entry) ? getVariantTag(entry.variant) : null;
  return [variantTag, status && BLOCK_STATUS_TAGS[status]].filter((tag) => tag !== null);
}

export function formatEntryTime(entry: GridEntry, formatter: Formatter): string {
  return isClass(entry) ? formatter.formatTimeRange(entry) : describeSegmentTime(entry, formatter);
}

/** A class's room, or an item's kind. */
export function getEntryDetail(entry: GridEntry): string | null {
  return isClass(entry) ? entry.classroom : ITEM_KIND_LABELS[entry.item.kind];
}

/** For screen readers: "Math, Monday 7 Sept, 08:00–09:40, B204, Ongoing". */
export function describeEntry(
  entry: GridEntry,
  status: OccurrenceStatus | null,
  formatter: Formatter,
): string {
  const isDone = !isClass(entry) && entry.item.done;
  return [
    getEntryName(entry),
    formatter.formatDate(entry.date, 'long'),
    formatEntryTime(entry, formatter),
    getEntryDetail(entry),
    isClass(entry) && VARIANT_LABELS[entry.variant]?.label,
    isDone ? 'Done' : status && STATUS_LABELS[status].label,
  ]
    .filter(Boolean)
    .join(', ');
}
