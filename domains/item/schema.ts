import { z } from 'zod';

import {
  allowMissing,
  createFlagSchema,
  createNameSchema,
  END_BEFORE_START_MESSAGE,
  idSchema,
  localDateTimeSchema,
  optionalNoteSchema,
} from '@/core/fieldSchemas';

export const ITEM_KINDS = ['event', 'reminder'] as const;

/** An all-day item runs from midnight to a later midnight. */
export const itemSchema = z
  .object({
    id: idSchema,
    timetableId: idSchema,
    courseId: allowMissing(idSchema),
    kind: z.enum(ITEM_KINDS, 'Choose event or reminder'),
    title: createNameSchema('Enter a title'),
    start: localDateTimeSchema,
    end: allowMissing(localDateTimeSchema),
    note: optionalNoteSchema,
    done: createFlagSchema(false),
  })
  .refine(({ start, end }) => end === null || end > start, {
    path: ['end'],
    error: END_BEFORE_START_MESSAGE,
  });

export type Item = z.output<typeof itemSchema>;
