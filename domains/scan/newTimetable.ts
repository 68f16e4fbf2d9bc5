import { MINUTES_PER_DAY, toClockTime } from '@/core/dates';
import type { Services } from '@/core/services';
import { formatCount } from '@/core/text';
import type { Schedule } from '@/domains/schedule/schema';
import { createSchedule } from '@/domains/timetable/createSchedule';
import { buildPeriods } from '@/domains/timetable/periodEdits';
import { getPeriodEnd, type PeriodTimes } from '@/domains/timetable/schema';
import { getDefaultTemplate } from '@/domains/timetable/templates';

import type { ClassDraft, ScannedTable } from './drafts';
import { placeDraft } from './placement';

export function findLastWeek(drafts: readonly ClassDraft[]): number {
  return Math.max(0, ...drafts.flatMap(({ weeks }) => (Array.isArray(weeks) ? weeks : [])));
}

function findLastPeriod(drafts: readonly ClassDraft[]): number {
  const lastPeriods = drafts.map(({ timing }) =>
    timing?.kind === 'periods' ? timing.startPeriod + timing.periodCount - 1 : 0,
  );
  return Math.max(0, ...lastPeriods);
}

/** Repeats the last period until there are `periodCount`, or the day is over. */
function extendPeriods(
  periods: readonly PeriodTimes[],
  periodCount: number,
): readonly PeriodTimes[] {
  const last = periods.at(-1);
  if (!last || periods.length >= periodCount) return periods;
  const next = { start: toClockTime(getPeriodEnd(last)), durationMin: last.durationMin };
  const fitsDay = getPeriodEnd(last) + last.durationMin <= MINUTES_PER_DAY;
  return fitsDay ? extendPeriods([...periods, next], periodCount) : periods;
}

/** Stands for the new timetable during the review, before Timetable Setup has defined it. */
export function createProvisionalSchedule(
  { drafts, periods }: ScannedTable,
  {
    clock,
    generateId,
    getLocaleSettings,
  }: Pick<Services, 'clock' | 'generateId' | 'getLocaleSettings'>,
): Schedule {
  const { timetable, ...rows } = createSchedule(generateId(), clock.getNow(), []);
  const template = getDefaultTemplate(getLocaleSettings().languageTag);
  const times = periods ?? extendPeriods(template.periods, findLastPeriod(drafts));
  return {
    ...rows,
    timetable: { ...timetable, weekCount: Math.max(timetable.weekCount, findLastWeek(drafts)) },
    periods: buildPeriods(times, timetable.id, generateId),
  };
}

/** Why the term and periods chosen in Timetable Setup cannot hold all of `drafts`. */
export function findSetupIssue(schedule: Schedule, drafts: readonly ClassDraft[]): string | null {
  const lastPeriod = findLastPeriod(drafts);
  if (lastPeriod > schedule.periods.length) {
    return `Your classes need ${formatCount(lastPeriod, 'period')}. Choose a longer template, or custom periods.`;
  }
  const lastWeek = findLastWeek(drafts);
  if (lastWeek > schedule.timetable.weekCount) {
    return `Your classes run until week ${lastWeek}. Make the term at least that long.`;
  }
  const incomplete = drafts.find((draft) => placeDraft(draft, schedule).status === 'incomplete');
  return incomplete ? `${incomplete.name} has no class in this term. Make the term longer.` : null;
}
