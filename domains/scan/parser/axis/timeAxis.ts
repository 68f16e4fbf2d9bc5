import { getMedian, getShare, listAdjacentPairs } from '../collections';
import { findEdges, type Edge } from '../picture/edges';
import type { Line, Region, Sheet } from '../picture/sheet';
import { getCenter, getLength, uniteSpans, type Span } from '../span';
import type { DayBand } from '../weekdays/dayBands';
import { buildContinuousAxis } from './continuousAxis';
import { addMissingNumbers } from './missingNumbers';
import { isHourSequence, readNumberLabels } from './numberLabels';
import { buildPeriodAxis } from './periodAxis';
import { isRuled, type TimeAxis } from './slots';
import { expandShortRanges, readTimeLabels } from './timeLabels';

/** The axis lies within this distance of the first day, in day widths plus line heights. */
const GUTTER_DAY_WIDTHS = 1.5;
const GUTTER_LINE_HEIGHTS = 5;
const MIN_LABEL_COUNT = 2;
const MIN_RULING_RATIO = 0.25;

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

/** The edges in the labels' own lane, without the faint halos and strokes of the labels. */
function findGutterEdges(sheet: Sheet, labels: readonly Region[], end: number): Edge[] {
  const start = Math.max(
    0,
    uniteSpans(labels.map(({ across }) => across)).start - sheet.textHeight / 3,
  );
  const edges = findEdges(sheet, { start, end });
  const usualStrength = getMedian(edges.map(({ strength }) => strength));
  return edges.filter(({ strength }) => strength >= usualStrength * MIN_RULING_RATIO);
}

/** The ruled rows of the axis that can hold a label, or none if it has no rulings. */
function listRows(sheet: Sheet, labels: readonly Region[], edges: readonly Edge[]): Span[] {
  if (
    !isRuled(
      labels.map(({ along }) => along),
      edges,
    )
  )
    return [];
  return listAdjacentPairs(edges.map(getCenter))
    .map(([start, end]) => ({ start, end }))
    .filter((row) => getLength(row) > sheet.textHeight);
}

/** Reads the periods or times beside the days. Returns null if there are too few labels. */
export function findTimeAxis(sheet: Sheet, bands: readonly DayBand[]): TimeAxis | null {
  const lines = expandShortRanges(listGutterLines(sheet, bands));
  const keepIfAtLeast = <T>(labels: T[], minCount: number) =>
    labels.length >= minCount ? labels : [];
  const times = keepIfAtLeast(readTimeLabels(sheet, lines), MIN_LABEL_COUNT);
  const readNumbers = keepIfAtLeast(
    readNumberLabels(sheet, lines),
    Math.max(MIN_LABEL_COUNT, times.length / 5),
  );
  if (times.length === 0 && readNumbers.length === 0) return null;

  const start = getBodyStart(bands);
  const gutter = findGutterEdges(sheet, [...times, ...readNumbers], bands[0]?.across.start ?? 0);
  const edges = { start, gutter, body: bands.flatMap((band) => band.edges) };
  const rows = isHourSequence(readNumbers) ? [] : listRows(sheet, readNumbers, gutter);
  const numbers = addMissingNumbers(sheet, readNumbers, rows, start);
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
