import { listIntegers } from '@/core/collections';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/core/dates';
import type { MinuteRange } from '@/domains/course/sessionTimes';
import { getPeriodEnd, getPeriodStart, type PeriodTimes } from '@/domains/timetable/schema';

import type { GridMetrics } from './metrics';
import {
  getEndOffset,
  getStartOffset,
  type ScaleBreak,
  type ScaleRow,
  type VerticalScale,
} from './scale';

const MIN_LONG_BREAK_MINUTES = 40;
/** The time that the scale reserves for an entry without a length. */
const MIN_ENTRY_MINUTES = 30;
/** In row heights. The smallest still holds a block of two lines. */
const OFF_PERIOD_WEIGHTS = { min: 0.72, max: 2 };
/** As multiples of the smallest row height. */
const SCROLLING_ROW_SCALE = 1.7;
const MAX_FITTED_ROW_SCALE = 3;

export interface ScaleOptions {
  metrics: GridMetrics;
  timeAxis: boolean;
  /** The height that the rows fill, unless that makes them too small. Null for scrolling rows. */
  fittedHeight: number | null;
}

/** A row before its position is known. `weight` is in row heights, and 0 for a break's label. */
type RowPlan = Omit<ScaleRow, 'top' | 'height'> & { weight: number };

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function getDuration({ startMinute, endMinute }: MinuteRange): number {
  return endMinute - startMinute;
}

function isLongBreak(gap: MinuteRange): boolean {
  const isBetweenPeriods = gap.startMinute > 0 && gap.endMinute < MINUTES_PER_DAY;
  return isBetweenPeriods && getDuration(gap) >= MIN_LONG_BREAK_MINUTES;
}

/** The time before each period and after the last. A gap can be empty. */
function listGaps(periods: readonly MinuteRange[]): MinuteRange[] {
  return listIntegers(0, periods.length).map((index) => ({
    startMinute: periods[index - 1]?.endMinute ?? 0,
    endMinute: periods[index]?.startMinute ?? MINUTES_PER_DAY,
  }));
}

function getCoveringRange(ranges: readonly MinuteRange[]): MinuteRange {
  return {
    startMinute: Math.min(...ranges.map(({ startMinute }) => startMinute)),
    endMinute: Math.max(
      ...ranges.map(({ startMinute, endMinute }) =>
        endMinute > startMinute ? endMinute : startMinute + MIN_ENTRY_MINUTES,
      ),
    ),
  };
}

/** Whether `entry` lies within `gap`, or starts or ends well inside it. */
function needsGapRow(entry: MinuteRange, gap: MinuteRange): boolean {
  if (entry.startMinute >= gap.endMinute || entry.endMinute < gap.startMinute) return false;
  if (entry.startMinute >= gap.startMinute && entry.endMinute <= gap.endMinute) return true;
  if (entry.startMinute < gap.startMinute && entry.endMinute > gap.endMinute) return false;
  const minutesInside =
    Math.min(entry.endMinute, gap.endMinute) - Math.max(entry.startMinute, gap.startMinute);
  return minutesInside >= MIN_ENTRY_MINUTES;
}

function planGapRows(gap: MinuteRange, entries: readonly MinuteRange[]): RowPlan[] {
  const label: RowPlan = { ...gap, kind: 'break', periodIndex: null, weight: 0 };
  const gapEntries = entries.filter((entry) => needsGapRow(entry, gap));
  if (gapEntries.length === 0) return isLongBreak(gap) ? [label] : [];

  const covered = getCoveringRange(gapEntries);
  const startMinute = Math.max(gap.startMinute, covered.startMinute);
  const endMinute = Math.min(gap.endMinute, covered.endMinute);
  const weight = clamp(
    (endMinute - startMinute) / MINUTES_PER_HOUR,
    OFF_PERIOD_WEIGHTS.min,
    OFF_PERIOD_WEIGHTS.max,
  );
  const row: RowPlan = { startMinute, endMinute, kind: 'offPeriod', periodIndex: null, weight };
  return isLongBreak(gap) ? [{ ...label, endMinute: startMinute }, row] : [row];
}

function planPeriodRows(periods: MinuteRange[], entries: readonly MinuteRange[]): RowPlan[] {
  // Most entries are classes that follow the periods, and none of those needs a row of its own.
  const starts = new Set(periods.map(({ startMinute }) => startMinute));
  const ends = new Set(periods.map(({ endMinute }) => endMinute));
  const otherEntries = entries.filter(
    ({ startMinute, endMinute }) =>
      !starts.has(startMinute) || !ends.has(endMinute) || startMinute === endMinute,
  );
  return listGaps(periods).flatMap((gap, index): RowPlan[] => {
    const period = periods[index];
    const gapRows = planGapRows(gap, otherEntries);
    if (!period) return gapRows;
    return [...gapRows, { ...period, kind: 'period', periodIndex: index + 1, weight: 1 }];
  });
}

function planHourRows(ranges: readonly MinuteRange[]): RowPlan[] {
  const { startMinute, endMinute } = getCoveringRange(ranges);
  const endHour = Math.ceil(Math.min(endMinute, MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  return listIntegers(Math.floor(startMinute / MINUTES_PER_HOUR), endHour - 1).map((hour) => ({
    startMinute: hour * MINUTES_PER_HOUR,
    endMinute: (hour + 1) * MINUTES_PER_HOUR,
    kind: 'hour',
    periodIndex: null,
    weight: 1,
  }));
}

function positionRows(plans: RowPlan[], { metrics, fittedHeight }: ScaleOptions): ScaleRow[] {
  const { minRowHeight, breakLabelHeight } = metrics;
  const labelsHeight = plans.filter(({ kind }) => kind === 'break').length * breakLabelHeight;
  const totalWeight = plans.reduce((sum, { weight }) => sum + weight, 0);
  const preferredHeight =
    fittedHeight === null
      ? minRowHeight * SCROLLING_ROW_SCALE
      : (fittedHeight - labelsHeight) / totalWeight;
  const rowHeight = clamp(preferredHeight, minRowHeight, minRowHeight * MAX_FITTED_ROW_SCALE);

  let bottom = 0;
  return plans.map(({ kind, periodIndex, startMinute, endMinute, weight }) => {
    const top = bottom;
    const height = kind === 'break' ? breakLabelHeight : weight * rowHeight;
    bottom += height;
    return { kind, periodIndex, startMinute, endMinute, top, height };
  });
}

/** Period rows or hour rows that cover every period and every one of `entries`. */
export function buildScale(
  periodTimes: readonly PeriodTimes[],
  entries: readonly MinuteRange[],
  options: ScaleOptions,
): VerticalScale {
  const periods = periodTimes.map((period) => ({
    startMinute: getPeriodStart(period),
    endMinute: getPeriodEnd(period),
  }));
  const plans = options.timeAxis
    ? planHourRows([...periods, ...entries])
    : planPeriodRows(periods, entries);
  const rows = positionRows(plans, options);
  const scale = { rows, breaks: [], height: rows.reduce((sum, { height }) => sum + height, 0) };

  const breaks = listGaps(periods)
    .filter(isLongBreak)
    .map((gap): ScaleBreak => {
      const top = getEndOffset(scale, gap.startMinute);
      const height = getStartOffset(scale, gap.endMinute) - top;
      const labelMargin = options.timeAxis ? (height - options.metrics.breakLabelHeight) / 2 : 0;
      return { top, height, minuteCount: getDuration(gap), labelTop: top + labelMargin };
    });
  return { ...scale, breaks };
}
