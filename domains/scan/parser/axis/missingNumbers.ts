import { getMedian, listAdjacentPairs } from '../collections';
import { hasInk } from '../picture/edges';
import type { Sheet } from '../picture/sheet';
import {
  containsPosition,
  createSpanAround,
  getCenter,
  getLength,
  getOverlap,
  type Span,
} from '../span';
import { getSimilarity } from '../text';
import { removeClockTimes } from './axisLabels';
import type { NumberLabel } from './numberLabels';

const MAX_EXTRAPOLATED_COUNT = 6;
/** A misread label, such as "Period ?", still resembles the others. */
const MIN_LABEL_SIMILARITY = 0.4;
/** Keeps the search for ink off a row's rulings. */
const ROW_INSET = 3;

function countSteps(first: NumberLabel, second: NumberLabel): number {
  return Math.max(1, Math.round((second.first - first.first) / (first.last - first.first + 1)));
}

function getPitch([first, second]: [NumberLabel, NumberLabel]): number {
  return (getCenter(second.along) - getCenter(first.along)) / countSteps(first, second);
}

function createLabel(origin: NumberLabel, stepCount: number, center: number): NumberLabel {
  const change = stepCount * (origin.last - origin.first + 1);
  const along = createSpanAround(center, getLength(origin.along));
  return {
    ...origin,
    first: origin.first + change,
    last: origin.last + change,
    along,
    isInferred: true,
  };
}

/** Whether the axis has a mark within `along` that is not a recognized caption or footer. */
function hasUnreadLabel(sheet: Sheet, { text, across }: NumberLabel, along: Span): boolean {
  const isOtherText = sheet.lines.some(
    (line) =>
      line.text.length > 2 &&
      getSimilarity(line.text, text) < MIN_LABEL_SIMILARITY &&
      removeClockTimes(line.text) === line.text &&
      getOverlap(line.along, along) > 0 &&
      getOverlap(line.across, across) > 0 &&
      (line.across.start < across.start - sheet.textHeight / 2 ||
        getCenter(line.across) < across.end + sheet.textHeight),
  );
  return !isOtherText && hasInk(sheet, { across, along }, 'across');
}

/**
 * Adds the thin digits that recognition missed. They lie in the ruled `rows` of the axis, or
 * without rulings at even distances. The axis begins at `alongStart`.
 */
export function addMissingNumbers(
  sheet: Sheet,
  labels: readonly NumberLabel[],
  rows: readonly Span[],
  alongStart: number,
): NumberLabel[] {
  const [first, last] = [labels[0], labels.at(-1)];
  if (!first || !last || first === last) return [...labels];
  const pairs = listAdjacentPairs(labels);
  const pitch = getMedian(pairs.map(getPitch));
  const findRowIndex = ({ along }: NumberLabel) =>
    rows.findIndex((row) => containsPosition(row, getCenter(along)));
  const getInterior = ({ start, end }: Span) => ({
    start: start + ROW_INSET,
    end: end - ROW_INSET,
  });

  const interpolate = (pair: [NumberLabel, NumberLabel]) => {
    const [previous, next] = pair;
    const missingCount = countSteps(previous, next) - 1;
    const between = rows.slice(findRowIndex(previous) + 1, Math.max(findRowIndex(next), 0));
    const marked =
      between.length > missingCount
        ? between.filter((row) => hasUnreadLabel(sheet, previous, getInterior(row)))
        : between;
    return Array.from({ length: missingCount }, (_, index) => {
      const row = marked.length === missingCount ? marked[index] : undefined;
      const estimate = getCenter(previous.along) + (index + 1) * getPitch(pair);
      return createLabel(previous, index + 1, row ? getCenter(row) : estimate);
    });
  };
  const extrapolate = (origin: NumberLabel, sign: 1 | -1) => {
    const added: NumberLabel[] = [];
    const originIndex = findRowIndex(origin);
    for (let count = sign; Math.abs(count) <= MAX_EXTRAPOLATED_COUNT; count += sign) {
      const row = originIndex < 0 ? undefined : rows[originIndex + count];
      const label = createLabel(
        origin,
        count,
        row ? getCenter(row) : getCenter(origin.along) + count * pitch,
      );
      if (label.first < 1 || label.along.start < alongStart) break;
      if (!hasUnreadLabel(sheet, label, row ? getInterior(row) : label.along)) break;
      added.push(label);
    }
    return added;
  };
  const inner = pairs.flatMap((pair) => [pair[0], ...interpolate(pair)]);
  return [...extrapolate(first, -1).reverse(), ...inner, last, ...extrapolate(last, 1)];
}
