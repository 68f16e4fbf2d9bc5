import { groupBy } from '@/core/collections';
import { addDays } from '@/core/dates';
import { MAX_NOTE_LENGTH, MAX_ROW_COUNTS, MAX_WEEK_COUNT } from '@/core/limits';
import type { Course } from '@/domains/course/schema';
import type { Item } from '@/domains/item/schema';
import type { Schedule } from '@/domains/schedule/schema';
import { suggestTimetableName } from '@/domains/timetable/names';
import { buildPeriods } from '@/domains/timetable/periodEdits';

import { type BuildContext, buildCourse } from './buildCourse';
import {
  getCourseKey,
  getMinuteRange,
  isMarkedAsClass,
  splitBy,
  splitOffDuplicates,
  splitOffEvents,
} from './classify';
import { shortenText } from './eventDetails';
import { inferPeriods } from './inferPeriods';
import { createWeekCounter, inferTerm } from './inferTerm';
import type { Instance } from './instances';
import type { Remark, RemarkKind } from './notes';
import { formatWallTime, type WallTime } from './wallTime';

const TIMETABLE_ID = 'imported';
/** A term is named after the season of its third week: one from late July is an autumn term. */
const NAMING_DAY_OFFSET = 14;

function createItem({ details, start, end }: Instance, context: BuildContext): Item {
  // An item has no room of its own.
  const note = [details.location, details.description].filter(Boolean).join('\n');
  return {
    id: context.generateId(),
    timetableId: context.timetableId,
    courseId: null,
    kind: 'event',
    title: details.title,
    start: formatWallTime(start),
    end: end > start ? formatWallTime(end) : null,
    note: note ? shortenText(note, MAX_NOTE_LENGTH) : null,
    done: false,
  };
}

function buildCourses(classes: readonly Instance[], context: BuildContext) {
  const courses: Course[] = [];
  // One course past the limit is enough for the file to be refused.
  const groups = [...groupBy(classes, getCourseKey).values()].slice(0, MAX_ROW_COUNTS.courses + 1);
  const built = groups.map((group) => {
    const rows = buildCourse(group, context, courses);
    courses.push(rows.course);
    return rows;
  });
  return {
    courses,
    sessions: built.flatMap(({ sessions }) => sessions),
    changes: built.flatMap(({ changes }) => changes),
  };
}

function listRemarks(kind: RemarkKind, instances: readonly Instance[]): Remark[] {
  return instances.map(({ details }) => ({ kind, subject: details.title }));
}

/** Infers a term and periods from `instances`, and turns them into courses and items. */
export function buildSchedule(
  instances: readonly Instance[],
  calendarName: string | null,
  today: WallTime,
): { schedule: Schedule; remarks: Remark[] } {
  const sorted = [...instances].sort((first, second) => first.start - second.start);
  const [distinct, duplicates] = splitOffDuplicates(sorted);
  const [allClasses, allEvents] = splitOffEvents(distinct);
  const term = inferTerm(
    (allClasses.length > 0 ? allClasses : allEvents).map(({ start }) => start),
    today,
  );

  const countWeeks = createWeekCounter(term.termStart);
  const isInReach = ({ start }: Instance) =>
    countWeeks(start) >= 0 && countWeeks(start) < MAX_WEEK_COUNT;
  const [classes, droppedClasses] = splitBy(
    allClasses,
    (instance) => isInReach(instance) || isMarkedAsClass(instance),
  );
  const [events, droppedEvents] = splitBy(
    allEvents,
    (instance) => isInReach(instance) || instance.repetition === null,
  );
  const [earlier, later] = splitBy(
    [...droppedClasses, ...droppedEvents],
    ({ start }) => countWeeks(start) < 0,
  );

  let idCount = 0;
  const generateId = () => `row-${(idCount += 1)}`;
  const context: BuildContext = {
    timetableId: TIMETABLE_ID,
    periods: buildPeriods(inferPeriods(classes.map(getMinuteRange)), TIMETABLE_ID, generateId),
    generateId,
    getWeekNumber(time) {
      const weekNumber = countWeeks(time) + 1;
      return weekNumber >= 1 && weekNumber <= term.weekCount ? weekNumber : null;
    },
  };
  const name = calendarName ?? suggestTimetableName(addDays(term.termStart, NAMING_DAY_OFFSET), []);

  return {
    schedule: {
      timetable: { id: TIMETABLE_ID, name, ...term, isActive: false, createdAt: '' },
      periods: context.periods,
      ...buildCourses(classes, context),
      reminders: [],
      items: events.map((instance) => createItem(instance, context)),
    },
    remarks: [
      ...listRemarks('duplicate', duplicates),
      ...listRemarks('beforeTerm', earlier),
      ...listRemarks('afterTerm', later),
      ...listRemarks('item', events),
    ],
  };
}
