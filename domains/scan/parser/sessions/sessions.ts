import type { Slot, TimeAxis } from '../axis/slots';
import { getLast, groupRuns } from '../collections';
import type { CellFields } from '../fields/cellFields';
import { readCellTimes, type CellTimes } from '../fields/cellTimes';
import { getLength, getOverlap, uniteSpans } from '../span';
import { foldText, getSimilarity } from '../text';
import { placeCell, type Placement } from './placement';

/** A printed time this far from the cell's position was misread, or means something else. */
const MAX_TIME_DISAGREEMENT = 90;
/** Two equal cells around a longer pause are two sessions. */
const MAX_BREAK_MINUTES = 40;
const MIN_REPEAT_SIMILARITY = 0.85;
/** In cell lengths. A wider gap is a break row. */
const MAX_REPEAT_GAP = 0.25;

export interface Session extends CellFields, Placement {
  /** The cell prints its own start and end. */
  hasOwnTimes: boolean;
}

const UNPLACED: Placement = { slots: [], start: null, end: null, misalignment: 0 };

function applyCellTimes(
  placement: Placement,
  times: CellTimes | null,
): Placement & { hasOwnTimes: boolean } {
  const isPlausible =
    times && Math.abs(times.start - (placement.start ?? times.start)) <= MAX_TIME_DISAGREEMENT;
  if (!isPlausible) return { ...placement, hasOwnTimes: false };
  const end =
    times.end ?? (placement.end !== null && placement.end > times.start ? placement.end : null);
  return { ...placement, start: times.start, end, hasOwnTimes: times.end !== null };
}

function isRepeated(previous: Session, next: Session, slots: readonly Slot[]): boolean {
  const areNeighbors = slots.some(
    (slot, index) => slot === previous.slots.at(-1) && slots[index + 1] === next.slots[0],
  );
  const [first, second] = [previous.cell, next.cell];
  const gap = -getOverlap(first.along, second.along);
  const maxGap = MAX_REPEAT_GAP * Math.min(getLength(first.along), getLength(second.along));
  const hasSameName = foldText(previous.name.text) === foldText(next.name.text);
  const getDigits = ({ text }: Session) => text.replace(/\D/g, '');
  return (
    first.band === second.band &&
    gap >= -maxGap &&
    (gap <= maxGap || (!first.isOutlined && areNeighbors)) &&
    !previous.hasOwnTimes &&
    (next.start ?? 0) - (previous.end ?? next.start ?? 0) <= MAX_BREAK_MINUTES &&
    (hasSameName || previous.name.text.length >= 10) &&
    getDigits(previous) === getDigits(next) &&
    getSimilarity(previous.text, next.text) >= MIN_REPEAT_SIMILARITY
  );
}

/** Places each cell on the axis, and joins neighbors that repeat one class. */
export function buildSessions(cells: readonly CellFields[], axis: TimeAxis | null): Session[] {
  const sessions = cells.flatMap((fields): Session[] => {
    const placement = axis ? placeCell(axis, fields.cell.along) : UNPLACED;
    if (!placement) return [];
    const timed = applyCellTimes(placement, readCellTimes(fields.text, placement.start));
    const hasDuration = timed.start !== null && timed.end !== null && timed.end > timed.start;
    return timed.slots.length > 0 || hasDuration ? [{ ...fields, ...timed }] : [];
  });
  return groupRuns(sessions, (previous, next) => isRepeated(previous, next, axis?.slots ?? [])).map(
    (run) => ({
      ...run[0],
      cell: { ...run[0].cell, along: uniteSpans(run.map(({ cell }) => cell.along)) },
      slots: [...new Set(run.flatMap(({ slots }) => slots))],
      end: getLast(run).end,
      misalignment: Math.max(...run.map(({ misalignment }) => misalignment)),
    }),
  );
}
