import type { Formatter } from '@/core/format';
import { MAX_WEEK_COUNT } from '@/core/limits';
import { formatCount, formatList, joinDetails } from '@/core/text';
import { describeWeeks } from '@/domains/course/weeks';
import { describePeriods } from '@/domains/course/wording';
import type { Schedule } from '@/domains/schedule/schema';

import type { ClassDraft } from './drafts';
import { resolveWeeks } from './placement';

export function getDisplayName({ name }: { name: string }): string {
  return name.trim() || 'Unnamed course';
}

/** "Mon · 9:00–10:50" or "Mon · Periods 1–2" */
export function describeDraftTime({ weekday, timing }: ClassDraft, formatter: Formatter): string {
  const day = formatter.formatWeekday(weekday, 'short');
  if (timing === null) return day;
  if (timing.kind === 'times') return joinDetails(day, formatter.formatTimeRange(timing));
  return joinDetails(day, describePeriods({ ...timing, customStart: null, customEnd: null }));
}

/** The room, the instructor, and the weeks unless they are all. */
export function describeDraftDetails({ classroom, instructor, weeks }: ClassDraft): string {
  const weekNumbers = resolveWeeks(weeks, MAX_WEEK_COUNT);
  const hasWeeks = weeks !== 'every' && weekNumbers.length > 0;
  return joinDetails(classroom, instructor, hasWeeks && describeWeeks(weekNumbers, MAX_WEEK_COUNT));
}

/** "Added 2 courses and 5 class times" */
export function describeAddition(previous: Schedule, next: Schedule): string {
  const courseCount = next.courses.length - previous.courses.length;
  const sessions = formatCount(next.sessions.length - previous.sessions.length, 'class time');
  return `Added ${formatList(courseCount > 0 ? [formatCount(courseCount, 'course'), sessions] : [sessions])}`;
}
