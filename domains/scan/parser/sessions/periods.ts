import { MINUTES_PER_DAY, toClockTime } from '@/core/dates';

import type { Slot, TimeAxis } from '../axis/slots';
import type { Cell } from '../cells/cells';
import { isBreak } from '../fields/vocabulary';
import { containsPosition, getCenter } from '../span';
import type { ScannedPeriod } from '../types';
import type { Session } from './sessions';

/** The number of each slot that is a period. Breaks and unnumbered rows among numbered ones are not. */
export type PeriodNumbers = Map<Slot, number>;

export function numberPeriods(
  axis: TimeAxis | null,
  cells: readonly Cell[],
  sessions: readonly Session[],
): PeriodNumbers {
  if (!axis || axis.kind === 'continuous') return new Map();
  const printed = axis.slots.flatMap((slot) =>
    slot.number === null ? [] : [[slot, slot.number] as const],
  );
  if (printed.length > 0) return new Map(printed);

  const usedSlots = new Set(sessions.flatMap(({ slots }) => slots));
  // A break's name may run down its column one letter at a time.
  const isBreakSlot = (slot: Slot) => {
    const texts = cells
      .filter(({ along }) => containsPosition(slot.along, getCenter(along)))
      .map(({ lines }) => lines.map(({ text }) => text).join(''));
    return slot.isInferred || texts.some((text) => isBreak(text) || /^[A-Z]{1,3}$/.test(text));
  };
  const periods = axis.slots.filter((slot) => usedSlots.has(slot) || !isBreakSlot(slot));
  return new Map(periods.map((slot, index) => [slot, index + 1]));
}

export function formatTime(minutes: number | null): string | null {
  return minutes === null
    ? null
    : toClockTime(Math.max(0, Math.min(Math.round(minutes), MINUTES_PER_DAY - 1)));
}

export function listPeriods(numbers: PeriodNumbers): ScannedPeriod[] {
  return [...numbers].flatMap(([slot, number]) =>
    Array.from({ length: slot.periodCount }, (_, index) => ({
      number: number + index,
      start: index === 0 ? formatTime(slot.start) : null,
      end: index === slot.periodCount - 1 ? formatTime(slot.end) : null,
    })),
  );
}

export function getPeriodSpan(
  { slots }: Session,
  numbers: PeriodNumbers,
): { startPeriod: number | null; periodCount: number | null } {
  const covered = slots.flatMap((slot) => {
    const number = numbers.get(slot);
    return number === undefined ? [] : [number, number + slot.periodCount - 1];
  });
  if (covered.length === 0) return { startPeriod: null, periodCount: null };
  const startPeriod = Math.min(...covered);
  return { startPeriod, periodCount: Math.max(...covered) - startPeriod + 1 };
}
