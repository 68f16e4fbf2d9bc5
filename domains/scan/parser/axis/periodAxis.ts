import { findBest, sortBy } from '../collections';
import { getCenter, uniteSpans, type Span } from '../span';
import type { NumberLabel } from './numberLabels';
import { findSlotSpans, getPitch, type AxisEdges, type Slot, type TimeAxis } from './slots';
import type { TimeLabel } from './timeLabels';

/** A number and a time belong to one period if they are at most this many pitches apart. */
const MAX_LABEL_DISTANCE = 0.55;

interface PeriodLabel {
  along: Span;
  number?: NumberLabel;
  time?: TimeLabel;
}

function combineLabels(
  numbers: readonly NumberLabel[],
  times: readonly TimeLabel[],
): PeriodLabel[] {
  const pitch = getPitch((numbers.length >= 2 ? numbers : times).map(({ along }) => along));
  const getDistance = (number: NumberLabel, time: TimeLabel) =>
    Math.abs(getCenter(number.along) - getCenter(time.along));
  const timeLabels: PeriodLabel[] = times.map((time) => ({ along: time.along, time }));
  const numberLabels: PeriodLabel[] = [];
  // Recognized numbers choose first, because the position of an inferred one is an estimate.
  for (const number of sortBy(numbers, ({ isInferred }) => Number(isInferred))) {
    const label = findBest(
      timeLabels.filter(
        (other) =>
          !other.number &&
          other.time &&
          getDistance(number, other.time) <= pitch * MAX_LABEL_DISTANCE,
      ),
      ({ time }) => (time ? -getDistance(number, time) : -Infinity),
    );
    if (!label) numberLabels.push({ along: number.along, number });
    else {
      label.number = number;
      if (!number.isInferred) label.along = uniteSpans([label.along, number.along]);
    }
  }
  return sortBy([...timeLabels, ...numberLabels], ({ along }) => getCenter(along));
}

/** Gives a numbered period whose times were missed the gap between its neighbors. */
function fillMissingTimes(slots: readonly Slot[]): Slot[] {
  return slots.map((slot, index) => {
    const [start, end] = [slots[index - 1]?.end ?? null, slots[index + 1]?.start ?? null];
    const hasGap = slot.start === null && start !== null && end !== null && end > start;
    return hasGap ? { ...slot, start, end, isInferred: true } : slot;
  });
}

/** Adds a slot for a ruled row between two time ranges whose own label was missed. */
function addUnlabeledSlots(slots: readonly Slot[], minLength: number): Slot[] {
  return slots.flatMap((slot, index) => {
    const next = slots[index + 1];
    if (!next || slot.number !== null || slot.end === null || next.start === null) return slot;
    const along = { start: slot.along.end, end: next.along.start };
    if (along.end - along.start < minLength || next.start <= slot.end) return slot;
    return [slot, { ...slot, along, start: slot.end, end: next.start, isInferred: true }];
  });
}

export function buildPeriodAxis(
  numbers: readonly NumberLabel[],
  times: readonly TimeLabel[],
  edges: AxisEdges,
): TimeAxis {
  const labels = combineLabels(numbers, times);
  const labelSpans = labels.map(({ along }) => along);
  const spans = findSlotSpans(labelSpans, edges);
  const slots = labels.map(({ along, number, time }, index): Slot => ({
    along: spans[index] ?? along,
    number: number?.first ?? null,
    periodCount: number ? number.last - number.first + 1 : 1,
    start: time?.start ?? null,
    end: time?.end ?? null,
    isInferred: !time && (number?.isInferred ?? false),
  }));
  return {
    kind: 'periods',
    slots: addUnlabeledSlots(fillMissingTimes(slots), getPitch(labelSpans) / 2),
  };
}
