import { listItemSegments } from '@/domains/item/segments';
import { getEntryName } from '@/domains/schedule/grid/entries';
import { computeGridLayout, type GridLayout } from '@/domains/schedule/grid/layout';
import { computeGridMetrics } from '@/domains/schedule/grid/metrics';
import { getGridPage } from '@/domains/schedule/grid/pages';
import { buildSchedule, type ScheduleOptions } from '@/test/builders/schedule';

/** By default the 12 period rows are 50 pt high, and the 7 columns 50 pt wide. */
export function layOutPage(
  scheduleOptions: ScheduleOptions = {},
  { date = '2026-09-07', width = 394, fontScale = 1, timeAxis = false, fittedHeight = 620 } = {},
): GridLayout {
  const schedule = buildSchedule(scheduleOptions);
  const page = getGridPage(schedule, 7, date);
  const metrics = computeGridMetrics(width, 7, fontScale);
  const segments = listItemSegments(schedule.items, page.range);
  return computeGridLayout(schedule, page, segments, { metrics, timeAxis, fittedHeight });
}

export function getBlock(layout: GridLayout, name: string) {
  return layout.days
    .flatMap(({ blocks }) => blocks)
    .find((block) => block.kind === 'entry' && getEntryName(block.entry) === name);
}
