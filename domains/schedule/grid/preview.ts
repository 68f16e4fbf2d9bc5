import { groupBy } from '@/core/collections';

import type { Schedule } from '../schema';
import { getWeekRange } from '../term';
import { listHiddenEntries } from './layout';
import { getGridPage, type GridPage } from './pages';

function findBusiestWeek({ sessions }: Schedule): number {
  const weekNumbers = sessions.flatMap(({ weeks }) => weeks);
  const groups = [...groupBy(weekNumbers, (weekNumber) => weekNumber)];
  // Of equally busy weeks the second is preferred, since a term can start in the middle of a page.
  const getRank = (weekNumber: number) => (weekNumber === 1 ? 2.5 : weekNumber);
  groups.sort(
    ([firstWeek, first], [secondWeek, second]) =>
      second.length - first.length || getRank(firstWeek) - getRank(secondWeek),
  );
  return groups[0]?.[0] ?? 1;
}

/** The page of the week with the most classes, with the weekend only if it has any. */
export function getPreviewPage(schedule: Schedule): GridPage {
  const { start } = getWeekRange(schedule, findBusiestWeek(schedule));
  const page = getGridPage(schedule, 5, start);
  const hasWeekendClasses = listHiddenEntries(schedule, page, []).length > 0;
  return hasWeekendClasses ? getGridPage(schedule, 7, start) : page;
}
