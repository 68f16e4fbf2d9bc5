import { findClockTimes, getDialDistance, isRangeSeparator, resolveNear } from '../clockTimes';
import { listAdjacentPairs } from '../collections';

const MIN_DURATION = 10;
const MAX_DURATION = 10 * 60;

/** Minutes since midnight. Some apps print the start only. */
export interface CellTimes {
  start: number;
  end: number | null;
}

/** Reads the times printed in a cell. `expectedStart` from the axis settles am or pm. */
export function readCellTimes(text: string, expectedStart: number | null): CellTimes | null {
  const oneLine = text.replace(/\n/g, ' ');
  const times = findClockTimes(oneLine);
  for (const [first, second] of listAdjacentPairs(times)) {
    const duration = getDialDistance(first, second);
    const isRange = isRangeSeparator(oneLine.slice(first.endIndex, second.startIndex));
    if (!isRange || duration < MIN_DURATION || duration > MAX_DURATION) continue;
    const start =
      second.meridiem && !first.meridiem
        ? resolveNear(second, null) - duration
        : resolveNear(first, expectedStart);
    return { start, end: start + duration };
  }
  // A lone "2.15" is more likely a room.
  const start = times.find(
    (time) => time.meridiem || oneLine.slice(time.startIndex, time.endIndex).includes(':'),
  );
  return start ? { start: resolveNear(start, expectedStart), end: null } : null;
}
