import { listIntegers } from '@/core/collections';
import { formatList } from '@/core/text';

export const WEEK_PATTERNS = ['every', 'odd', 'even'] as const;
export type WeekPattern = (typeof WEEK_PATTERNS)[number];

const PATTERN_LABELS: Record<WeekPattern, string> = {
  every: 'Every week',
  odd: 'Odd weeks',
  even: 'Even weeks',
};

export function listPatternWeeks(pattern: WeekPattern, weekCount: number): number[] {
  const weeks = listIntegers(1, weekCount);
  if (pattern === 'every') return weeks;
  return weeks.filter((week) => week % 2 === (pattern === 'odd' ? 1 : 0));
}

/** The pattern that the ascending `weeks` follow over the whole term, if any. */
export function findWeekPattern(weeks: readonly number[], weekCount: number): WeekPattern | null {
  const key = weeks.join();
  return (
    WEEK_PATTERNS.find((pattern) => listPatternWeeks(pattern, weekCount).join() === key) ?? null
  );
}

/** "1–8, 10 and 12" for the ascending `weeks`. */
function formatWeekNumbers(weeks: readonly number[]): string {
  const runs: number[][] = [];
  for (const week of weeks) {
    const run = runs.at(-1);
    if (run?.at(-1) === week - 1) run.push(week);
    else runs.push([week]);
  }
  const parts = runs.flatMap((run) =>
    run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.map(String),
  );
  return formatList(parts, Infinity);
}

/** "Every week", "Odd weeks" or "Weeks 1–8 and 10" */
export function describeWeeks(weeks: readonly number[], weekCount: number): string {
  const pattern = findWeekPattern(weeks, weekCount);
  if (pattern) return PATTERN_LABELS[pattern];
  return `${weeks.length === 1 ? 'Week' : 'Weeks'} ${formatWeekNumbers(weeks)}`;
}
