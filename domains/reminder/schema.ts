import { z } from 'zod';

import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '@/core/dates';
import { allowMissing, createFlagSchema, createIntegerSchema, idSchema } from '@/core/fieldSchemas';

export const REMINDER_STYLES = ['normal', 'alarm'] as const;
export const MAX_MINUTES_BEFORE = DAYS_PER_WEEK * MINUTES_PER_DAY;

/** A reminder without `courseId` is the default for every course that has none of its own. */
export const reminderSchema = z.object({
  id: idSchema,
  timetableId: idSchema,
  courseId: allowMissing(idSchema),
  minutesBefore: createIntegerSchema(
    0,
    MAX_MINUTES_BEFORE,
    'A reminder can be up to a week before class',
  ),
  style: z.enum(REMINDER_STYLES, 'A reminder is either normal or an alarm'),
  enabled: createFlagSchema(true),
});

export type Reminder = z.output<typeof reminderSchema>;
