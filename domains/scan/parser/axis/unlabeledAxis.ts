import type { Cell } from '../cells/cells';
import { getMedian, sortBy } from '../collections';
import { containsPosition, getCenter, getLength, getOverlap, type Span } from '../span';
import type { NumberLabel } from './numberLabels';
import type { Slot, TimeAxis } from './slots';

/** A longer gap, in rows, ends the table. */
const MAX_EMPTY_ROW_COUNT = 2;
const MIN_ROW_COUNT = 3;

/**
 * Counts the rows from the cells themselves, for a table whose periods have no readable labels.
 * A single `label` that agrees with the count confirms it.
 */
export function buildUnlabeledAxis(
  cells: readonly Cell[],
  label: NumberLabel | undefined,
): TimeAxis | null {
  const spans = cells.filter(({ isOutlined }) => isOutlined).map(({ along }) => along);
  const rowLength = getMedian(spans.map(getLength));
  const rows: Span[] = [];
  for (const span of sortBy(spans, (other) => Math.abs(getLength(other) - rowLength))) {
    const isNewRow = rows.every((row) => getOverlap(row, span) < getLength(row) / 4);
    if (isNewRow && getLength(span) > rowLength / 2) rows.push(span);
  }

  const filledRows: Span[] = [];
  for (const row of sortBy(rows, ({ start }) => start)) {
    const gapStart = filledRows.at(-1)?.end ?? row.start;
    const emptyCount = Math.floor((row.start - gapStart) / rowLength + 0.2);
    if (emptyCount > MAX_EMPTY_ROW_COUNT) break;
    for (let index = 0; index < emptyCount; index++) {
      filledRows.push({
        start: gapStart + index * rowLength,
        end: gapStart + (index + 1) * rowLength,
      });
    }
    filledRows.push(row);
  }
  if (filledRows.length < MIN_ROW_COUNT) return null;

  const labeledRow = label && filledRows[label.first - 1];
  const isConfirmed =
    labeledRow !== undefined && containsPosition(labeledRow, getCenter(label?.along ?? labeledRow));
  const slots = filledRows.map((along, index): Slot => ({
    along,
    number: index + 1,
    periodCount: 1,
    start: null,
    end: null,
    isInferred: !isConfirmed,
  }));
  return { kind: isConfirmed ? 'periods' : 'unlabeled', slots };
}
