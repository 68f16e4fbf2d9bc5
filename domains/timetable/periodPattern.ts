import type { z } from 'zod';

import { parseClockTime, toClockTime } from '@/core/dates';
import { createIntegerSchema } from '@/core/fieldSchemas';
import { MAX_ROW_COUNTS } from '@/core/limits';

import { getBreakDuration } from './periodEdits';
import { periodSchema, type PeriodTimes } from './schema';

/** Equal periods with equal breaks: the input of Generate. */
export const periodPatternSchema = periodSchema
  .pick({ start: true, durationMin: true, breakAfterMin: true })
  .extend({
    count: createIntegerSchema(
      1,
      MAX_ROW_COUNTS.periods,
      `A day has 1 to ${MAX_ROW_COUNTS.periods} periods`,
    ),
  });

export type PeriodPattern = z.output<typeof periodPatternSchema>;

export function generatePeriodTimes(pattern: PeriodPattern): PeriodTimes[] {
  const { start, count, durationMin, breakAfterMin } = pattern;
  return Array.from({ length: count }, (_, offset) => ({
    start: toClockTime(parseClockTime(start) + offset * (durationMin + breakAfterMin)),
    durationMin,
  }));
}

/** The pattern that the first two of `periods` follow. */
export function inferPeriodPattern(periods: readonly PeriodTimes[]): PeriodPattern {
  const [first, second] = periods;
  if (!first) throw new RangeError('periods is empty');
  return {
    start: first.start,
    count: periods.length,
    durationMin: first.durationMin,
    breakAfterMin: second ? getBreakDuration(first, second) : 0,
  };
}
