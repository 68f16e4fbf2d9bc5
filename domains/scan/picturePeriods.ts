import { parseClockTime, toClockTime } from '@/core/dates';
import { MAX_ROW_COUNTS } from '@/core/limits';
import { findPeriodIssue, periodSchema, type PeriodTimes } from '@/domains/timetable/schema';

import type { ScannedPeriod } from './parser';

const periodTimesSchema = periodSchema.pick({ start: true, durationMin: true });

/** Consecutive periods between which the picture prints no time, as in "1–2, 08:00–09:40". */
interface PeriodRun {
  start: string | null;
  end: string | null;
  periodCount: number;
}

function listRuns(periods: readonly ScannedPeriod[]): PeriodRun[] {
  const runs: PeriodRun[] = [];
  for (const { start, end } of periods) {
    const run = runs.at(-1);
    if (run?.end === null && start === null) {
      run.end = end;
      run.periodCount++;
    } else {
      runs.push({ start: start ?? run?.end ?? null, end, periodCount: 1 });
    }
  }
  return runs;
}

/**
 * One period for each of `scannedPeriods`, or null if their times are missing or inconsistent.
 * A run shares its time equally. Without an end it lasts until the next run, or at the end of the
 * day as long as the period before it.
 */
export function completePeriods(scannedPeriods: readonly ScannedPeriod[]): PeriodTimes[] | null {
  const runs = listRuns(scannedPeriods);
  const periods: PeriodTimes[] = [];
  for (const [index, { start, end, periodCount }] of runs.entries()) {
    if (start === null) return null;
    const startMinute = parseClockTime(start);
    const runEnd = end ?? runs[index + 1]?.start;
    const durationMin = runEnd
      ? Math.floor((parseClockTime(runEnd) - startMinute) / periodCount)
      : (periods.at(-1)?.durationMin ?? 0);
    for (let offset = 0; offset < periodCount; offset++) {
      periods.push({ start: toClockTime(startMinute + offset * durationMin), durationMin });
    }
  }
  const isValid =
    periodTimesSchema.array().min(1).max(MAX_ROW_COUNTS.periods).safeParse(periods).success &&
    findPeriodIssue(periods) === null;
  return isValid ? periods : null;
}
