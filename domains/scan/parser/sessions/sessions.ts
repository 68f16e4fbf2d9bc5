import type { Slot, TimeAxis } from '../axis/slots';
import { findBest, getLast, groupRuns, sortBy } from '../collections';
import type { CellFields } from '../fields/cellFields';
import { readCellTimes, type CellTimes } from '../fields/cellTimes';
import { getLength, getOverlap, uniteSpans } from '../span';
import { foldText, getSimilarity, hasCjk } from '../text';
import { placeCell, type Placement } from './placement';

/** A printed time this far from the cell's position was misread, or means something else. */
const MAX_TIME_DISAGREEMENT = 90;
/** Two equal cells around a longer pause are two sessions. */
const MAX_BREAK_MINUTES = 40;
const MIN_REPEAT_SIMILARITY = 0.85;
const MIN_NAME_SIMILARITY = 0.92;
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

/** Whether two cells print the same, apart from the letters that recognition loses or misreads. */
function hasSameText(first: Session, second: Session): boolean {
  if (foldText(first.text) === foldText(second.text)) return true;
  const [shorter = '', longer = ''] = sortBy(
    [first, second].map(({ name }) => foldText(name.text)),
    ({ length }) => length,
  );
  const getDigits = ({ text }: Session) => text.replace(/\D/g, '');
  if (getDigits(first) !== getDigits(second)) return false;
  // A different ending tells two courses apart, as in "Physics I" and "Physics II".
  if (shorter.slice(-1) !== longer.slice(-1) || (shorter !== longer && longer.startsWith(shorter)))
    return false;
  if (hasCjk(longer) && longer.slice(1) === shorter && shorter.length > 1) return true;
  const isSameName = getSimilarity(shorter, longer) >= MIN_NAME_SIMILARITY;
  return isSameName && getSimilarity(first.text, second.text) >= MIN_REPEAT_SIMILARITY;
}

function isRepeated(previous: Session, next: Session, slots: readonly Slot[]): boolean {
  const [first, second] = [previous.cell, next.cell];
  const gap = -getOverlap(first.along, second.along);
  const maxGap = MAX_REPEAT_GAP * Math.min(getLength(first.along), getLength(second.along));
  const areNeighbors = slots.some(
    (slot, index) => slot === previous.slots.at(-1) && slots[index + 1] === next.slots[0],
  );
  const areTouching = Math.abs(gap) <= maxGap || (!first.isOutlined && areNeighbors);
  const breakMinutes = next.start === null || previous.end === null ? 0 : next.start - previous.end;
  return (
    first.band === second.band &&
    areTouching &&
    !previous.hasOwnTimes &&
    breakMinutes <= MAX_BREAK_MINUTES &&
    hasSameText(previous, next)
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
      ...(findBest(run, ({ name }) => foldText(name.text).length) ?? run[0]),
      start: run[0].start,
      cell: { ...run[0].cell, along: uniteSpans(run.map(({ cell }) => cell.along)) },
      slots: [...new Set(run.flatMap(({ slots }) => slots))],
      end: getLast(run).end,
      misalignment: Math.max(...run.map(({ misalignment }) => misalignment)),
    }),
  );
}
