import { groupBy } from '@/core/collections';
import { compareTimeSpans, type IsoDate, listDates } from '@/core/dates';
import type { ItemSegment } from '@/domains/item/segments';

import { type ClassDay, getClassDay } from '../classDays';
import { listOccurrences } from '../occurrences';
import type { Schedule } from '../schema';
import { buildScale, type ScaleOptions } from './buildScale';
import { type GridBlock, layOutDay } from './columns';
import type { GridEntry } from './entries';
import type { GridMetrics } from './metrics';
import type { GridPage } from './pages';
import { findNowOffset, hasVerticalOverlap, type ScaleBreak, type VerticalScale } from './scale';

export interface GridDay extends ClassDay {
  blocks: GridBlock[];
  allDaySegments: ItemSegment[];
}

/** A break's label sits in the widest run of columns in which no block covers it. */
export interface BreakBand extends ScaleBreak {
  labelColumns: { firstIndex: number; count: number };
}

export interface GridLayout {
  metrics: GridMetrics;
  scale: VerticalScale;
  days: GridDay[];
  breakBands: BreakBand[];
}

function findFreeColumns(days: GridDay[], top: number, height: number): BreakBand['labelColumns'] {
  let widest = { firstIndex: 0, count: 0 };
  let count = 0;
  for (const [index, { blocks }] of days.entries()) {
    count = blocks.some((block) => hasVerticalOverlap(block, { top, height })) ? 0 : count + 1;
    if (count > widest.count) widest = { firstIndex: index - count + 1, count };
  }
  return widest;
}

/** Everything that one page draws, in points. `segments` are the items within its range. */
export function computeGridLayout(
  schedule: Schedule,
  page: GridPage,
  segments: readonly ItemSegment[],
  options: ScaleOptions,
): GridLayout {
  const { metrics } = options;
  const timedEntries: GridEntry[] = [
    ...listOccurrences(schedule, page.range, { includeCancelled: true }),
    ...segments.filter(({ isAllDay }) => !isAllDay),
  ].filter(({ date }) => page.dates.includes(date));
  const scale = buildScale(schedule.periods, timedEntries, options);

  const entriesByDate = groupBy(timedEntries, ({ date }) => date);
  const days = page.dates.map((date) => ({
    ...getClassDay(schedule, date),
    blocks: layOutDay(entriesByDate.get(date) ?? [], scale, metrics),
    allDaySegments: segments.filter((segment) => segment.isAllDay && segment.date === date),
  }));
  const breakBands = scale.breaks.map((band) => ({
    ...band,
    labelColumns: findFreeColumns(days, band.labelTop, metrics.breakLabelHeight),
  }));
  return { metrics, scale, days, breakBands };
}

/** The classes and items on the days that the page has no column for. */
export function listHiddenEntries(
  schedule: Schedule,
  page: GridPage,
  segments: readonly ItemSegment[],
): GridEntry[] {
  return listDates(page.range)
    .filter((date) => !page.dates.includes(date))
    .flatMap((date) => [
      ...listOccurrences(schedule, { start: date, end: date }),
      ...segments.filter((segment) => segment.date === date),
    ])
    .sort(compareTimeSpans);
}

/** Where a scrolling page opens: at its first block, or lower if the current time would be hidden. */
export function findInitialOffset(
  { days, scale, metrics }: GridLayout,
  now: { date: IsoDate; minute: number },
  viewportHeight: number,
): number {
  const blockTops = days.flatMap(({ blocks }) => blocks[0]?.top ?? []);
  const firstTop = blockTops.length > 0 ? Math.min(...blockTops) : 0;
  const nowOffset = days.some(({ date }) => date === now.date)
    ? findNowOffset(scale, now.minute)
    : null;
  const isNowHidden =
    nowOffset !== null && nowOffset + metrics.minRowHeight > firstTop + viewportHeight;
  return isNowHidden ? nowOffset - viewportHeight / 3 : firstTop;
}
