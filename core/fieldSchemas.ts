import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

// Validation messages here and in each domain's schema.ts are shown to the student.

function createTextSchema(maxLength: number, missingMessage: string) {
  return z
    .string(missingMessage)
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters`);
}

function createOptionalTextSchema(maxLength: number) {
  return createTextSchema(maxLength, 'Enter text')
    .nullish()
    .transform((text) => (text ? text : null));
}

/** Accepts a missing or null value, and outputs null for it. */
export function allowMissing<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

export function createNameSchema(missingMessage: string) {
  return createTextSchema(MAX_NAME_LENGTH, missingMessage).min(1, missingMessage);
}

export function createIntegerSchema(min: number, max: number, message: string) {
  return z.int(message).min(min, message).max(max, message);
}

/** A boolean that takes `fallback` when it is missing or null. */
export function createFlagSchema(fallback: boolean) {
  return z
    .boolean()
    .nullish()
    .transform((flag) => flag ?? fallback);
}

export const idSchema = z.string().min(1);
export const optionalNameSchema = createOptionalTextSchema(MAX_NAME_LENGTH);
export const optionalNoteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

export const isoDateSchema = z.iso
  .date({ error: 'Choose a date that exists', abort: true })
  .refine((date) => date >= '1970' && date < '2200', 'Choose a date between 1970 and 2199');

const TIME_MESSAGE = 'Enter a time such as 08:30';
export const clockTimeSchema = z
  .string(TIME_MESSAGE)
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_MESSAGE);
export const endTimeSchema = z.union([clockTimeSchema, z.literal('24:00')], TIME_MESSAGE);

export const localDateTimeSchema = z
  .string()
  .refine(
    (text) =>
      text[10] === 'T' &&
      isoDateSchema.safeParse(text.slice(0, 10)).success &&
      clockTimeSchema.safeParse(text.slice(11)).success,
    'Choose a date and a time',
  );

export const END_BEFORE_START_MESSAGE = 'The end must be after the start';
