import type { IsoDate } from '@/core/dates';
import { MAX_NAME_LENGTH } from '@/core/limits';

import type { Timetable } from './schema';

/** `name`, or "name (2)" and so on if one of `timetables` has it. */
export function findUnusedName(name: string, timetables: readonly Timetable[]): string {
  const usedNames = new Set(timetables.map((timetable) => timetable.name));
  let candidate = name;
  for (let number = 2; usedNames.has(candidate); number += 1) {
    const suffix = ` (${number})`;
    candidate = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

function getSeason(month: number): string {
  if (month <= 4) return 'Spring';
  return month <= 7 ? 'Summer' : 'Autumn';
}

export function suggestTimetableName(today: IsoDate, timetables: readonly Timetable[]): string {
  const season = getSeason(Number(today.slice(5, 7)));
  return findUnusedName(`${season} ${today.slice(0, 4)}`, timetables);
}
