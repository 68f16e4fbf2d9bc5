import { isAxisLabel } from '../axis/axisLabels';
import { getMedian, getShare, listAdjacentPairs } from '../collections';
import { hasInk } from '../picture/edges';
import type { Region, Sheet } from '../picture/sheet';
import { containsPosition, createSpanAround, getCenter, getLength, getOverlap } from '../span';
import { countLetters } from '../text';
import { countWeekdaySteps, type WeekdayHeader } from './weekdayHeaders';

/** A day at the picture's border counts if this share of it is visible. */
const MIN_VISIBLE_SHARE = 0.8;
const MIN_PITCH_RATIO = 0.75;
const MIN_AXIS_LINE_SHARE = 0.6;
const SATURDAY = 6;

export interface DayHeader extends Region {
  weekday: number;
  /** The name was not recognized; its position follows from the other days. */
  isInferred: boolean;
}

type PlacedWeekday = Pick<DayHeader, 'weekday' | 'across'>;

function shiftHeader(header: DayHeader, dayCount: number, pitch: number): DayHeader {
  return {
    weekday: ((header.weekday + dayCount + 6) % 7) + 1,
    across: createSpanAround(getCenter(header.across) + dayCount * pitch, getLength(header.across)),
    along: header.along,
    isInferred: true,
  };
}

function getPitch(first: PlacedWeekday, second: PlacedWeekday): number {
  const gap = getCenter(second.across) - getCenter(first.across);
  return gap / countWeekdaySteps(first.weekday, second.weekday);
}

/** Drops a first or last one-letter name that leaves no room for the days it skips: 二 read as 一. */
function dropMisreadHeaders(headers: readonly WeekdayHeader[]): WeekdayHeader[] {
  const pairs = listAdjacentPairs(headers);
  const pitch = getMedian(pairs.map((pair) => getPitch(...pair)));
  const isCramped = (pair: [WeekdayHeader, WeekdayHeader] | undefined) =>
    pair !== undefined &&
    countWeekdaySteps(pair[0].weekday, pair[1].weekday) > 1 &&
    getPitch(...pair) < pitch * MIN_PITCH_RATIO;
  return headers.filter(({ text }, index) => {
    const pair = index === 0 ? pairs[0] : index === pairs.length ? pairs.at(-1) : undefined;
    return countLetters(text) > 1 || !isCramped(pair);
  });
}

/** Tells an unrecognized first or last day from the time axis, a notes column or the margin. */
function isOuterDay(sheet: Sheet, header: DayHeader, pitch: number, nameLength: number): boolean {
  const band = createSpanAround(getCenter(header.across), pitch);
  if (getOverlap(band, sheet.across) < pitch * MIN_VISIBLE_SHARE) return false;
  const lines = sheet.lines.filter(({ across }) => containsPosition(band, getCenter(across)));
  const hasOtherTitle = lines.some(
    ({ text, along }) => getOverlap(along, header.along) > 0 && countLetters(text) > nameLength + 1,
  );
  const bodyLines = lines.filter(({ along }) => along.start > header.along.end);
  const isAxis = getShare(bodyLines, ({ text }) => isAxisLabel(text)) > MIN_AXIS_LINE_SHARE;
  return !hasOtherTitle && !isAxis && hasInk(sheet, header, 'along');
}

/** Adds the days whose names recognition missed, as it often does with 一 and 二. */
export function addMissingHeaders(sheet: Sheet, found: readonly WeekdayHeader[]): DayHeader[] {
  const recognized = dropMisreadHeaders(found).map((header) => ({ ...header, isInferred: false }));
  const pairs = listAdjacentPairs<DayHeader>(recognized);
  const headers: DayHeader[] = recognized.slice(0, 1);
  for (const [previous, next] of pairs) {
    for (let step = 1; step < countWeekdaySteps(previous.weekday, next.weekday); step++) {
      const header = shiftHeader(previous, step, getPitch(previous, next));
      if (hasInk(sheet, header, 'along')) headers.push(header);
    }
    headers.push(next);
  }

  const pitch = getMedian(pairs.map(([previous, next]) => getPitch(previous, next)));
  const nameLength = Math.max(...found.map(({ text }) => countLetters(text)));
  const isNewDay = (header: DayHeader) =>
    headers.every(({ weekday }) => weekday !== header.weekday) &&
    isOuterDay(sheet, header, pitch, nameLength);
  const hasAxisBefore = ({ across, along }: DayHeader) =>
    sheet.lines.filter(
      (line) =>
        line.across.end < getCenter(across) - pitch / 4 &&
        line.along.start > along.end &&
        isAxisLabel(line.text),
    ).length >= 2;

  for (let first = headers[0]; first; first = headers[0]) {
    const header = shiftHeader(first, -1, pitch);
    // Few weeks start before Monday, so such a day needs more evidence.
    if (!isNewDay(header) || (header.weekday >= SATURDAY && !hasAxisBefore(header))) break;
    headers.unshift(header);
  }
  for (let last = headers.at(-1); last; last = headers.at(-1)) {
    const header = shiftHeader(last, 1, pitch);
    if (!isNewDay(header)) break;
    headers.push(header);
  }
  return headers;
}
