import { getMedian, getShare } from '../collections';
import { findEdges } from '../picture/edges';
import type { Line, Sheet } from '../picture/sheet';
import { getCenter, getLength, uniteSpans } from '../span';
import type { DayBand } from '../weekdays/dayBands';
import { buildContinuousAxis } from './continuousAxis';
import { addMissingNumbers, isHourSequence, readNumberLabels } from './numberLabels';
import { buildPeriodAxis } from './periodAxis';
import type { TimeAxis } from './slots';
import { readTimeLabels } from './timeLabels';

/** The axis lies within this distance of the first day, in day widths plus line heights. */
const GUTTER_DAY_WIDTHS = 1.5;
const GUTTER_LINE_HEIGHTS = 5;
const MIN_LABEL_COUNT = 2;

/** The position where the weekday headers end and the cells begin. */
export function getBodyStart(bands: readonly DayBand[]): number {
  return getMedian(bands.map(({ header }) => header.along.end));
}

/** The lines beside the first day, where the periods or times are printed. */
export function listGutterLines(sheet: Sheet, bands: readonly DayBand[]): Line[] {
  const end = bands[0]?.across.start ?? 0;
  const dayWidth = getMedian(bands.map(({ across }) => getLength(across)));
  const start = end - dayWidth * GUTTER_DAY_WIDTHS - sheet.textHeight * GUTTER_LINE_HEIGHTS;
  const bodyStart = getBodyStart(bands);
  return sheet.lines.filter(
    ({ across, along }) =>
      across.end > start && getCenter(across) < end && getCenter(along) > bodyStart,
  );
}

/** Reads the periods or times beside the days. Returns null if there are too few labels. */
export function findTimeAxis(sheet: Sheet, bands: readonly DayBand[]): TimeAxis | null {
  const lines = listGutterLines(sheet, bands);
  const allTimes = readTimeLabels(sheet, lines);
  const allNumbers = readNumberLabels(sheet, lines);
  const times = allTimes.length >= MIN_LABEL_COUNT ? allTimes : [];
  const hasNumbers = allNumbers.length >= Math.max(MIN_LABEL_COUNT, times.length / 5);
  const numbers = hasNumbers ? addMissingNumbers(sheet, allNumbers, getBodyStart(bands)) : [];
  if (times.length === 0 && numbers.length === 0) return null;

  const lane = {
    start: uniteSpans([...times, ...numbers].map(({ across }) => across)).start,
    end: bands[0]?.across.start ?? 0,
  };
  const edges = { gutter: findEdges(sheet, lane), body: bands.flatMap((band) => band.edges) };
  const hasRanges = getShare(times, ({ end }) => end !== null) >= 0.5;
  if (isHourSequence(numbers) && numbers.length > times.length) {
    const ticks = numbers.map(({ along, first }) => ({ along, minutes: first * 60 }));
    return buildContinuousAxis(ticks, edges);
  }
  if (!hasRanges && numbers.length < times.length / 2) {
    const ticks = times.map(({ along, start }) => ({ along, minutes: start }));
    return buildContinuousAxis(ticks, edges);
  }
  return buildPeriodAxis(numbers, times, edges);
}
