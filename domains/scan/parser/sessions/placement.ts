import type { Slot, TimeAxis } from '../axis/slots';
import { findBest } from '../collections';
import { getCenter, getLength, getOverlap, type Span } from '../span';

const MIN_SLOT_COVERAGE = 0.5;
/** Blocks are drawn inset from their times by up to this many pixels. */
const PIXEL_TOLERANCE = 3.5;
const MAX_SNAP_MINUTES = 8;
/** Rounder times are tried first. */
const ROUNDING_STEPS = [30, 15, 10, 5];

/** Where a cell lies on the axis. Times are minutes since midnight. */
export interface Placement {
  /** The periods that the cell covers; empty on a continuous axis. */
  slots: Slot[];
  start: number | null;
  end: number | null;
  /** From 0, when both ends lie on a slot's border or a round time, to 1. */
  misalignment: number;
}

function readTime(
  slots: readonly Slot[],
  position: number,
): { minutes: number; misalignment: number } {
  const slot = slots.find(({ along }) => position < along.end) ?? slots.at(-1);
  if (!slot || slot.start === null || slot.end === null) return { minutes: 0, misalignment: 1 };
  const minutesPerPixel = (slot.end - slot.start) / getLength(slot.along);
  const exact = slot.start + (position - slot.along.start) * minutesPerPixel;
  const tolerance = Math.max(Math.min(PIXEL_TOLERANCE * minutesPerPixel, MAX_SNAP_MINUTES), 2.5);
  const candidates = [
    slot.start,
    slot.end,
    ...ROUNDING_STEPS.map((step) => Math.round(exact / step) * step),
  ];
  const index = candidates.findIndex((minutes) => Math.abs(minutes - exact) <= tolerance);
  return {
    minutes: candidates[index] ?? exact,
    misalignment: index === candidates.length - 1 ? 0.5 : 0,
  };
}

function placeOnTimes(slots: readonly Slot[], along: Span): Placement {
  const [start, end] = [readTime(slots, along.start), readTime(slots, along.end)];
  return {
    slots: [],
    start: start.minutes,
    end: end.minutes,
    misalignment: Math.max(start.misalignment, end.misalignment),
  };
}

function placeOnPeriods(slots: readonly Slot[], along: Span): Placement | null {
  const getCoverage = (slot: Slot) => getOverlap(slot.along, along) / getLength(slot.along);
  const covered = slots.filter((slot) => getCoverage(slot) >= MIN_SLOT_COVERAGE);
  const nearest = findBest(slots, (slot) => -Math.abs(getCenter(slot.along) - getCenter(along)));
  const [first, last] = [covered[0] ?? nearest, covered.at(-1) ?? nearest];
  if (!first || !last || getCoverage(first) <= 0) return null;
  const offsets = [
    Math.abs(along.start - first.along.start) / getLength(first.along),
    Math.abs(along.end - last.along.end) / getLength(last.along),
  ];
  return {
    slots: covered.length > 0 ? covered : [first],
    start: first.start,
    end: last.end,
    misalignment: Math.min(1, Math.max(...offsets) / MIN_SLOT_COVERAGE),
  };
}

export function placeCell(axis: TimeAxis, along: Span): Placement | null {
  return axis.kind === 'continuous'
    ? placeOnTimes(axis.slots, along)
    : placeOnPeriods(axis.slots, along);
}
