import { copySchedule } from '@/domains/schedule/copy';
import type { Schedule } from '@/domains/schedule/schema';
import { findUnusedName } from '@/domains/timetable/names';
import type { Timetable } from '@/domains/timetable/schema';

/** The schedule that was active when its file was written, if any was. */
export function findFormerlyActive(schedules: readonly Schedule[]): Schedule | undefined {
  return schedules.find(({ timetable }) => timetable.isActive);
}

/** The arguments of `addSchedules`: copies under new ids and unused names, in their old order. */
export function planRestore(
  sources: readonly Schedule[],
  existing: readonly Timetable[],
  generateId: () => string,
  now: Date,
): { schedules: Schedule[]; activeId: string | null } {
  const formerlyActive = findFormerlyActive(sources);
  const ordered = [...sources].sort((first, second) =>
    first.timetable.createdAt.localeCompare(second.timetable.createdAt),
  );
  const schedules: Schedule[] = [];
  let activeId: string | null = null;
  for (const source of ordered) {
    // Timetables are listed by creation time, so each is a millisecond after the one before.
    const copy = copySchedule(source, generateId, new Date(now.getTime() + schedules.length));
    const taken = [...existing, ...schedules.map(({ timetable }) => timetable)];
    const name = findUnusedName(copy.timetable.name, taken);
    schedules.push({ ...copy, timetable: { ...copy.timetable, name } });
    if (source === formerlyActive) activeId = copy.timetable.id;
  }
  return { schedules, activeId };
}
