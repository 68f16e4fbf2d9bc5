import {
  getEndInstant,
  getStartInstant,
  MILLISECONDS_PER_MINUTE,
  type TimeSpan,
} from '@/core/dates';

export type OccurrenceStatus = 'past' | 'ongoing' | 'upcoming';

export function getOccurrenceStatus(span: TimeSpan, now: Date): OccurrenceStatus {
  if (now >= getEndInstant(span)) return 'past';
  return now >= getStartInstant(span) ? 'ongoing' : 'upcoming';
}

/** Rounded up, so that a countdown never shows 0 before the instant. */
export function countMinutesUntil(instant: Date, now: Date): number {
  return Math.ceil((instant.getTime() - now.getTime()) / MILLISECONDS_PER_MINUTE);
}

/** The elapsed share of the span, from 0 to 1. */
export function getProgress(span: TimeSpan, now: Date): number {
  const start = getStartInstant(span).getTime();
  const share = (now.getTime() - start) / (getEndInstant(span).getTime() - start);
  return Math.min(1, Math.max(0, share));
}
