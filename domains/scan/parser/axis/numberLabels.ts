import { findBestChain, sortBy } from '../collections';
import { orientLine, sliceLine, type Line, type Region, type Sheet } from '../picture/sheet';
import { getCenter, getOverlap } from '../span';
import { parsePeriodNumber, removeClockTimes, type PeriodNumber } from './axisLabels';

const MAX_LABEL_COUNT = 100;
const MAX_NUMBER_STEP = 6;
const SKIPPED_NUMBER_PENALTY = 0.15;
/** Bare numbers that start at this value or later are hours, not periods. */
const MIN_FIRST_HOUR = 6;

export type NumberLabel = PeriodNumber & Region & { text: string; isInferred: boolean };

function listLabels(sheet: Sheet, line: Line): NumberLabel[] {
  // A header row may be recognized as one line: "1 2 3 4".
  const isFused = sheet.orientation === 'daysAsRows' && /^\d+\.?( \d+\.?)+$/.test(line.text);
  const parts = isFused
    ? [...line.text.matchAll(/\d+/g)].map((match) =>
        orientLine(sliceLine(line, match.index, match.index + match[0].length), sheet.orientation),
      )
    : [line];
  return parts.flatMap(({ text, across, along }) => {
    const number = parsePeriodNumber(removeClockTimes(text));
    return number ? [{ ...number, text, across, along, isInferred: false }] : [];
  });
}

/** Counts on from 12 to 1, as a 12-hour axis does. */
function getStep(previous: PeriodNumber, label: PeriodNumber): number {
  const isAfterNoon =
    !label.isExplicit && previous.last >= 10 && previous.last <= 12 && label.first <= 3;
  return label.first - previous.last + (isAfterNoon ? 12 : 0);
}

/** Reads the longest ascending sequence of aligned numbers. Hours after noon become 13 and up. */
export function readNumberLabels(sheet: Sheet, lines: readonly Line[]): NumberLabel[] {
  const labels = lines.flatMap((line) => listLabels(sheet, line)).slice(0, MAX_LABEL_COUNT);
  const { items } = findBestChain(
    sortBy(labels, ({ along }) => getCenter(along)),
    () => 1,
    (previous, label, first) => {
      const step = getStep(previous, label);
      const gap = getCenter(label.along) - getCenter(previous.along);
      if (step < 1 || step > MAX_NUMBER_STEP || gap < step * sheet.textHeight * 0.8) return null;
      if (label.first < previous.last && first.first < MIN_FIRST_HOUR) return null;
      if (getOverlap(previous.across, label.across) < -sheet.textHeight / 2) return null;
      return -SKIPPED_NUMBER_PENALTY * (step - 1);
    },
  );
  const firstNumber = items[0]?.first ?? 0;
  return items.map((label, index) => {
    const hasWrapped = items.slice(0, index + 1).some(({ first }) => first < firstNumber);
    return hasWrapped ? { ...label, first: label.first + 12, last: label.last + 12 } : label;
  });
}

export function isHourSequence(labels: readonly NumberLabel[]): boolean {
  return (
    (labels[0]?.first ?? 0) >= MIN_FIRST_HOUR &&
    labels.every(({ first, last, isExplicit }) => first === last && !isExplicit)
  );
}
