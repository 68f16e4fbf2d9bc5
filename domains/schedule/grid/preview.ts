import { groupBy } from '@/core/collections';
import { getWeekday, listDates } from '@/core/dates';

import type { Schedule } from '../schema';
import { getWeekRange } from '../term';
import { getGridPage, type GridPage } from './pages';

/** The earliest of the weeks with the most sessions. */
function findBusiestWeek({ sessions }: Schedule): number {
  const weekNumbers = sessions.flatMap(({ weeks }) => weeks);
  const [busiest] = [...groupBy(weekNumbers, (weekNumber) => weekNumber)].sort(
    ([firstWeek, first], [secondWeek, second]) =>
      second.length - first.length || firstWeek - secondWeek,
  );
  return busiest?.[0] ?? 1;
}

/**
 * The busiest week, with the weekend only if it has classes. The columns are in the grid's order
 * of weekdays, so their dates are not ascending when the term starts on another weekday.
 */
export function getPreviewPage(schedule: Schedule): GridPage {
  const range = getWeekRange(schedule, findBusiestWeek(schedule));
  const listColumnWeekdays = (dayMode: 5 | 7) =>
    getGridPage(schedule, dayMode, range.start).dates.map(getWeekday);
  const workdays = listColumnWeekdays(5);
  const hasWeekendClasses = schedule.sessions.some(({ weekday }) => !workdays.includes(weekday));
  const weekDates = listDates(range);
  const dates = (hasWeekendClasses ? listColumnWeekdays(7) : workdays).flatMap((weekday) =>
    weekDates.filter((date) => getWeekday(date) === weekday),
  );
  return { range, dates };
}
