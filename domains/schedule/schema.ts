import { z } from 'zod';

import {
  allowMissing,
  clockTimeSchema,
  createFlagSchema,
  createNameSchema,
  END_BEFORE_START_MESSAGE,
  endTimeSchema,
  idSchema,
  isoDateSchema,
  optionalNameSchema,
} from '@/core/fieldSchemas';
import type { Course, Session } from '@/domains/course/schema';
import type { Item } from '@/domains/item/schema';
import type { Reminder } from '@/domains/reminder/schema';
import type { Period, Timetable } from '@/domains/timetable/schema';

const identityFields = { id: idSchema, timetableId: idSchema };

/** No classes from `date` to `endDate`. With `skipsWeeks`, its whole weeks get no week number. */
export const daysOffSchema = z
  .object({
    ...identityFields,
    kind: z.literal('daysOff'),
    name: createNameSchema('Enter a name, such as Reading week'),
    date: isoDateSchema,
    endDate: isoDateSchema,
    skipsWeeks: createFlagSchema(false),
  })
  .refine(({ date, endDate }) => endDate >= date, {
    path: ['endDate'],
    error: 'The last day cannot be before the first',
  });

/** `date` has the classes of `sourceDate` in place of its own, even within days off. */
export const makeUpDaySchema = z
  .object({
    ...identityFields,
    kind: z.literal('makeUpDay'),
    date: isoDateSchema,
    sourceDate: isoDateSchema,
  })
  .refine(({ date, sourceDate }) => date !== sourceDate, {
    path: ['sourceDate'],
    error: 'Choose two different days',
  });

/** The class that a session has on `date` does not take place. */
export const cancellationSchema = z.object({
  ...identityFields,
  kind: z.literal('cancellation'),
  sessionId: idSchema,
  date: isoDateSchema,
});

/** The class that a session has on `date` gets another date, time or room. Null keeps the usual. */
export const adjustmentSchema = z
  .object({
    ...identityFields,
    kind: z.literal('adjustment'),
    sessionId: idSchema,
    date: isoDateSchema,
    newDate: allowMissing(isoDateSchema),
    start: allowMissing(clockTimeSchema),
    end: allowMissing(endTimeSchema),
    classroom: optionalNameSchema,
  })
  .refine(({ start, end }) => (start === null || end === null ? start === end : end > start), {
    path: ['end'],
    error: END_BEFORE_START_MESSAGE,
  });

/** When and where one class is held. A null `classroom` is the usual room. */
export const classSlotSchema = z
  .object({
    date: isoDateSchema,
    start: clockTimeSchema,
    end: endTimeSchema,
    classroom: optionalNameSchema,
  })
  .refine(({ start, end }) => end > start, { path: ['end'], error: END_BEFORE_START_MESSAGE });

/** A one-off class of a course. */
export const extraClassSchema = classSlotSchema.safeExtend({
  ...identityFields,
  kind: z.literal('extraClass'),
  courseId: idSchema,
});

export const scheduleChangeSchema = z.discriminatedUnion('kind', [
  daysOffSchema,
  makeUpDaySchema,
  cancellationSchema,
  adjustmentSchema,
  extraClassSchema,
]);

export type DaysOff = z.output<typeof daysOffSchema>;
export type MakeUpDay = z.output<typeof makeUpDaySchema>;
export type Cancellation = z.output<typeof cancellationSchema>;
export type Adjustment = z.output<typeof adjustmentSchema>;
export type ClassSlot = z.output<typeof classSlotSchema>;
export type ExtraClass = z.output<typeof extraClassSchema>;
export type ScheduleChange = z.output<typeof scheduleChangeSchema>;

/**
 * One timetable with everything in it. It is immutable: an edit returns a new value that shares
 * the rows it did not touch.
 */
export interface Schedule {
  timetable: Timetable;
  /** In index order, from 1 without gaps. */
  periods: readonly Period[];
  courses: readonly Course[];
  sessions: readonly Session[];
  reminders: readonly Reminder[];
  items: readonly Item[];
  /** At most one make-up day per date, and one cancellation or adjustment per class. */
  changes: readonly ScheduleChange[];
}

export const EMPTY_SCHEDULE_ROWS: Omit<Schedule, 'timetable'> = {
  periods: [],
  courses: [],
  sessions: [],
  reminders: [],
  items: [],
  changes: [],
};
