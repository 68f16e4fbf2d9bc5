import fc from 'fast-check';

import { listIntegers, removeById } from '@/core/collections';
import { addDays, toClockTime } from '@/core/dates';
import { createCourseDraft, findCourseDraft } from '@/domains/course/draft';
import { deleteCourse, saveCourse } from '@/domains/course/edits';
import { listPatternWeeks, WEEK_PATTERNS } from '@/domains/course/weeks';
import { deleteItem, saveItem, setItemDone } from '@/domains/item/edits';
import { createDefaultTiming } from '@/domains/item/timing';
import { saveDefaultReminders } from '@/domains/reminder/edits';
import {
  adjustClass,
  cancelOccurrence,
  findScheduledClass,
  removeChange,
  saveChange,
} from '@/domains/schedule/changeEdits';
import { copySchedule } from '@/domains/schedule/copy';
import { ALL_DATES, listOccurrences } from '@/domains/schedule/occurrences';
import type { Schedule } from '@/domains/schedule/schema';
import type { ScheduleStore } from '@/domains/schedule/store';
import { applyPeriods, regeneratePeriods } from '@/domains/timetable/periodEdits';
import { applyTermSettings, getTermSettings } from '@/domains/timetable/termEdits';

import { buildSchedule } from './schedule';

/** Edits fall in the first weeks of the term that `buildSchedule` creates. */
const FIRST_DATE = '2026-09-07';
const DAY_COUNT = 28;
const LEAD_TIMES = [0, 10, 30, 1440, 10080];

function createChooser(choices: readonly number[], generateId: () => string) {
  let index = 0;
  const pickInteger = (min: number, max: number) =>
    min + (choices[index++ % choices.length] % (max - min + 1));
  const pick = <Value>(values: readonly Value[]): Value | undefined =>
    values.length === 0 ? undefined : values[pickInteger(0, values.length - 1)];
  const pickDate = () => addDays(FIRST_DATE, pickInteger(0, DAY_COUNT - 1));
  const pickReminders = () =>
    listIntegers(1, pickInteger(0, 3)).map(() => ({
      id: generateId(),
      minutesBefore: pick(LEAD_TIMES),
      style: pick(['normal', 'alarm'] as const),
      enabled: pickInteger(0, 3) < 3,
    }));
  return { pickInteger, pick, pickDate, pickReminders, generateId };
}

type Chooser = ReturnType<typeof createChooser>;

function createIdentity(schedule: Schedule, { generateId }: Chooser) {
  return { id: generateId(), timetableId: schedule.timetable.id };
}

function editCourse(schedule: Schedule, { pick }: Chooser, getUpdates) {
  const draft = findCourseDraft(schedule, pick(schedule.courses)?.id);
  return draft ? saveCourse(schedule, { ...draft, ...getUpdates(draft) }) : schedule;
}

function pickOccurrence(schedule: Schedule, { pick }: Chooser) {
  return pick(listOccurrences(schedule, ALL_DATES).slice(0, 20));
}

const SCHEDULE_EDITS = {
  addCourse(schedule, { pick, pickInteger, pickReminders, generateId }) {
    const draft = createCourseDraft(
      schedule,
      { weekday: 1, startPeriod: 1, periodCount: 1 },
      generateId,
    );
    const sessions = listIntegers(1, pickInteger(1, 5)).map(() => ({
      ...draft.sessions[0],
      id: generateId(),
      weekday: pickInteger(1, 7),
      startPeriod: pickInteger(1, schedule.periods.length),
      weeks: listPatternWeeks(pick(WEEK_PATTERNS), schedule.timetable.weekCount),
    }));
    const course = { ...draft.course, name: `Course ${pickInteger(1, 99)}` };
    return saveCourse(schedule, { course, sessions, reminders: pickReminders() });
  },
  renameCourse: (schedule, chooser) =>
    editCourse(schedule, chooser, ({ course }) => ({
      course: {
        ...course,
        name: `Course ${chooser.pickInteger(1, 99)}`,
        classroom: chooser.pick(['A1', 'B2', null]),
      },
    })),
  moveSessions: (schedule, chooser) =>
    editCourse(schedule, chooser, ({ sessions }) => ({
      sessions: sessions.map((session) => ({ ...session, weekday: chooser.pickInteger(1, 7) })),
    })),
  removeSession: (schedule, chooser) =>
    editCourse(schedule, chooser, ({ sessions }) => ({
      sessions:
        sessions.length > 1
          ? removeById(sessions, chooser.pick<{ id: string }>(sessions).id)
          : sessions,
    })),
  setCourseReminders: (schedule, chooser) =>
    editCourse(schedule, chooser, () => ({ reminders: chooser.pickReminders() })),
  setDefaultReminders: (schedule, { pickReminders }) =>
    saveDefaultReminders(schedule, pickReminders()),
  deleteCourse: (schedule, { pick }) =>
    deleteCourse(schedule, pick(schedule.courses)?.id ?? 'none'),
  regeneratePeriods(schedule, { pickInteger, generateId }) {
    const firstMinute = pickInteger(0, 18) * 30;
    const times = schedule.periods.map((_, index) => ({
      start: toClockTime(firstMinute + index * 60),
      durationMin: 50,
    }));
    return applyPeriods(schedule, regeneratePeriods(schedule, times, generateId));
  },
  editTerm(schedule, { pickInteger, pickDate, generateId }) {
    const updates = {
      termStart: pickDate(),
      weekCount: pickInteger(2, 20),
      isRealigned: pickInteger(0, 1) === 1,
    };
    return applyTermSettings(schedule, { ...getTermSettings(schedule), ...updates }, generateId);
  },
  addDaysOff(schedule, chooser) {
    const date = chooser.pickDate();
    const endDate = addDays(date, chooser.pick([0, 2, 6]));
    const skipsWeeks = chooser.pickInteger(0, 1) === 1;
    return saveChange(schedule, {
      ...createIdentity(schedule, chooser),
      kind: 'daysOff',
      name: 'Holiday',
      date,
      endDate,
      skipsWeeks,
    });
  },
  addMakeUpDay(schedule, chooser) {
    const date = chooser.pickDate();
    const sourceDate = addDays(date, chooser.pickInteger(1, 8));
    return saveChange(schedule, {
      ...createIdentity(schedule, chooser),
      kind: 'makeUpDay',
      date,
      sourceDate,
    });
  },
  cancelClass(schedule, chooser) {
    const occurrence = pickOccurrence(schedule, chooser);
    return occurrence ? cancelOccurrence(schedule, occurrence, chooser.generateId()) : schedule;
  },
  moveClass(schedule, chooser) {
    const occurrence = pickOccurrence(schedule, chooser);
    if (!occurrence?.session) return schedule;
    const scheduledClass = findScheduledClass(
      schedule,
      occurrence.session.id,
      occurrence.scheduledDate,
    );
    const slot = { date: chooser.pickDate(), start: '12:00', end: '13:00', classroom: 'Lab 2' };
    return adjustClass(schedule, scheduledClass, slot, chooser.generateId());
  },
  addExtraClass(schedule, chooser) {
    const course = chooser.pick(schedule.courses);
    if (!course) return schedule;
    const slot = { date: chooser.pickDate(), start: '17:00', end: '18:00', classroom: null };
    return saveChange(schedule, {
      ...createIdentity(schedule, chooser),
      kind: 'extraClass',
      courseId: course.id,
      ...slot,
    });
  },
  removeChange: (schedule, { pick }) => removeChange(schedule, pick(schedule.changes)?.id),
  addItem(schedule, chooser) {
    const kind = chooser.pick(['reminder', 'event'] as const);
    return saveItem(schedule, {
      ...createIdentity(schedule, chooser),
      ...createDefaultTiming(kind, chooser.pickDate(), chooser.pickInteger(0, 23) * 60),
      kind,
      title: 'Hand in the essay',
      courseId: chooser.pick(schedule.courses)?.id ?? null,
      note: null,
      done: false,
    });
  },
  completeItem: (schedule, { pick }) => setItemDone(schedule, pick(schedule.items)?.id, true),
  deleteItem: (schedule, { pick }) => deleteItem(schedule, pick(schedule.items)?.id),
} satisfies Record<string, (schedule: Schedule, chooser: Chooser) => Schedule>;

function addTimetable(store: ScheduleStore, { pickInteger, generateId }: Chooser) {
  const source = store.getState().schedule ?? buildSchedule({ reminders: [{}] });
  const copy = copySchedule(source, generateId, new Date(2026, 8, 1));
  return store.addSchedules([copy], pickInteger(0, 1) === 0 ? copy.timetable.id : null);
}

const TIMETABLE_EDITS = {
  addTimetable,
  activateTimetable: (store, { pick }) =>
    store.activateTimetable(pick(store.getState().timetables).id),
  deleteTimetable: (store, { pick }) => store.deleteTimetable(pick(store.getState().timetables).id),
} satisfies Record<string, (store: ScheduleStore, chooser: Chooser) => unknown>;

export interface RandomEdit {
  kind: keyof typeof SCHEDULE_EDITS | keyof typeof TIMETABLE_EDITS;
  /** The random numbers from which the edit picks its subject and its values. */
  choices: number[];
}

export const randomEditArbitrary = fc.record({
  kind: fc.constantFrom(
    'addCourse',
    'addCourse',
    ...Object.keys(SCHEDULE_EDITS),
    ...Object.keys(TIMETABLE_EDITS),
  ),
  choices: fc.array(fc.noBias(fc.nat(9999)), { minLength: 11, maxLength: 11 }),
}) as fc.Arbitrary<RandomEdit>;

/** Writes the edit, and throws if the store refuses it. An empty store gets a timetable instead. */
export function applyRandomEdit(
  store: ScheduleStore,
  { kind, choices }: RandomEdit,
  generateId: () => string,
): void {
  const chooser = createChooser(choices, generateId);
  const { schedule } = store.getState();
  const editTimetables = schedule ? TIMETABLE_EDITS[kind] : addTimetable;
  const result = editTimetables
    ? editTimetables(store, chooser)
    : store.editSchedule(schedule.timetable.id, (current) =>
        SCHEDULE_EDITS[kind](current, chooser),
      );
  if (result.status !== 'saved') throw new Error(`Edit "${kind}" failed`, { cause: result });
}
