import { z } from 'zod';

import { DAYS_PER_WEEK } from '@/core/dates';
import {
  allowMissing,
  clockTimeSchema,
  createIntegerSchema,
  createNameSchema,
  END_BEFORE_START_MESSAGE,
  endTimeSchema,
  idSchema,
  optionalNameSchema,
  optionalNoteSchema,
} from '@/core/fieldSchemas';
import { MAX_WEEK_COUNT } from '@/core/limits';
import { formatCount } from '@/core/text';
import { coordinatePairCheck, placeFieldsSchema } from '@/domains/location/schema';
import { periodIndexSchema } from '@/domains/timetable/schema';

import { COURSE_ICON_NAMES, DEFAULT_COURSE_ICON } from './iconNames';

const COLOR_MESSAGE = 'Use a colour such as #3B82F6';
const NO_WEEKS_MESSAGE = 'Choose at least one week';

export const courseSchema = z
  .object({
    id: idSchema,
    timetableId: idSchema,
    name: createNameSchema('Enter a name for the course'),
    abbreviatedName: optionalNameSchema,
    instructor: optionalNameSchema,
    classroom: optionalNameSchema,
    note: optionalNoteSchema,
    color: z.string(COLOR_MESSAGE).regex(/^#[0-9a-f]{6}$/i, COLOR_MESSAGE),
    icon: z.enum(COURSE_ICON_NAMES).catch(DEFAULT_COURSE_ICON),
    ...placeFieldsSchema.shape,
  })
  .check(coordinatePairCheck);

export type Course = z.output<typeof courseSchema>;

/** `classroom`, `instructor` and the location override the course's when they are set. */
export const sessionSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    weekday: createIntegerSchema(1, DAYS_PER_WEEK, 'Choose a day of the week'),
    startPeriod: periodIndexSchema,
    periodCount: periodIndexSchema,
    weeks: z
      .array(
        createIntegerSchema(1, MAX_WEEK_COUNT, `Weeks are numbered 1 to ${MAX_WEEK_COUNT}`),
        NO_WEEKS_MESSAGE,
      )
      .min(1, NO_WEEKS_MESSAGE)
      .overwrite((weeks) => [...new Set(weeks)].sort((first, second) => first - second)),
    customStart: allowMissing(clockTimeSchema),
    customEnd: allowMissing(endTimeSchema),
    classroom: optionalNameSchema,
    instructor: optionalNameSchema,
    ...placeFieldsSchema.shape,
  })
  .check(coordinatePairCheck)
  .refine(({ customStart, customEnd }) => (customStart === null) === (customEnd === null), {
    path: ['customEnd'],
    error: 'Enter both a start and an end',
  })
  .refine(({ customStart, customEnd }) => !customStart || !customEnd || customEnd > customStart, {
    path: ['customEnd'],
    error: END_BEFORE_START_MESSAGE,
  });

export type Session = z.output<typeof sessionSchema>;

/** Checks a session against the periods and weeks that its timetable has. */
export function findSessionIssue(
  session: Pick<Session, 'startPeriod' | 'periodCount' | 'weeks'>,
  bounds: { periodCount: number; weekCount: number },
): { field: 'periodCount' | 'weeks'; message: string } | null {
  if (session.startPeriod + session.periodCount - 1 > bounds.periodCount) {
    const message = `The timetable has only ${formatCount(bounds.periodCount, 'period')}`;
    return { field: 'periodCount', message };
  }
  if (session.weeks.some((week) => week > bounds.weekCount)) {
    return {
      field: 'weeks',
      message: `The term has only ${formatCount(bounds.weekCount, 'week')}`,
    };
  }
  return null;
}
