import { z } from 'zod';

import { MINUTES_PER_DAY, parseClockTime } from '@/core/dates';
import {
  clockTimeSchema,
  createFlagSchema,
  createIntegerSchema,
  createNameSchema,
  idSchema,
  isoDateSchema,
} from '@/core/fieldSchemas';
import { MAX_ROW_COUNTS, MAX_WEEK_COUNT } from '@/core/limits';

/** Monday, Sunday and Saturday. */
export const FIRST_WEEKDAYS = [1, 7, 6] as const;
export type FirstWeekday = (typeof FIRST_WEEKDAYS)[number];

export const MIN_PERIOD_DURATION = 5;
export const MAX_PERIOD_DURATION = 240;
export const MAX_BREAK_DURATION = 120;

export const timetableSchema = z.object({
  id: idSchema,
  name: createNameSchema('Enter a name for the timetable'),
  termStart: isoDateSchema,
  weekCount: createIntegerSchema(1, MAX_WEEK_COUNT, `A term has 1 to ${MAX_WEEK_COUNT} weeks`),
  firstWeekday: z
    .literal(FIRST_WEEKDAYS, 'A week starts on Monday, Sunday or Saturday')
    .nullish()
    .transform((weekday) => weekday ?? 1),
  isActive: createFlagSchema(false),
  createdAt: z.string(),
});

export type Timetable = z.output<typeof timetableSchema>;

export const periodIndexSchema = createIntegerSchema(
  1,
  MAX_ROW_COUNTS.periods,
  `Periods are numbered 1 to ${MAX_ROW_COUNTS.periods}`,
);

export const periodSchema = z.object({
  id: idSchema,
  timetableId: idSchema,
  index: periodIndexSchema,
  start: clockTimeSchema,
  durationMin: createIntegerSchema(
    MIN_PERIOD_DURATION,
    MAX_PERIOD_DURATION,
    `A period lasts ${MIN_PERIOD_DURATION} to ${MAX_PERIOD_DURATION} minutes`,
  ),
  breakAfterMin: createIntegerSchema(
    0,
    MAX_BREAK_DURATION,
    `A break lasts 0 to ${MAX_BREAK_DURATION} minutes`,
  ),
});

export type Period = z.output<typeof periodSchema>;
export type PeriodTimes = Pick<Period, 'start' | 'durationMin'>;

export function getPeriodStart(period: PeriodTimes): number {
  return parseClockTime(period.start);
}

export function getPeriodEnd(period: PeriodTimes): number {
  return parseClockTime(period.start) + period.durationMin;
}

export interface PeriodIssue {
  kind: 'overlap' | 'pastMidnight';
  /** The 1-based index of the period that ends too late. */
  index: number;
  message: string;
}

/** The first conflict in `periods`, which are in index order. */
export function findPeriodIssue(periods: readonly PeriodTimes[]): PeriodIssue | null {
  for (const [offset, period] of periods.entries()) {
    const index = offset + 1;
    const next = periods[index];
    if (getPeriodEnd(period) > MINUTES_PER_DAY) {
      return { kind: 'pastMidnight', index, message: `Period ${index} must end by midnight` };
    }
    if (next && getPeriodEnd(period) > getPeriodStart(next)) {
      return { kind: 'overlap', index, message: `Period ${index} overlaps period ${index + 1}` };
    }
  }
  return null;
}
