import { z } from 'zod';

import { InvalidFileError } from '../parseResult';
import { createContentProblem, PROBLEMS } from '../problems';

export const FC_FORMAT = 'fc';
export const FC_VERSION = 1;

const headerSchema = z.object({ format: z.literal(FC_FORMAT), version: z.unknown().optional() });

function createListSchema(label: string) {
  return z.custom<unknown[]>(Array.isArray, `The list of ${label} is missing or damaged.`);
}

function createOptionalListSchema(label: string) {
  return createListSchema(label)
    .nullish()
    .transform((rows) => rows ?? []);
}

const envelopeSchema = z.object({
  timetable: z.looseObject({}, 'The timetable’s name and term are missing.'),
  periods: createListSchema('periods'),
  courses: createListSchema('courses'),
  sessions: createListSchema('class times'),
  reminders: createOptionalListSchema('class reminders'),
  items: createOptionalListSchema('events and reminders'),
  changes: createOptionalListSchema('schedule changes'),
});

/** A file's top-level keys, with its rows not yet validated. */
export type FcEnvelope = z.output<typeof envelopeSchema>;

// Keys can come in any order, so a file that is cut off may have lost its `format`.
const FC_KEY_PATTERN = /"format"\s*:\s*"fc"|"(timetableId|termStart|startPeriod|courseId)"\s*:/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const problem = FC_KEY_PATTERN.test(text) ? PROBLEMS.cutOff : PROBLEMS.notTimetable;
    throw new InvalidFileError(problem, { cause });
  }
}

/** Checks the format, then the version, then the other keys. Throws `InvalidFileError`. */
export function parseEnvelope(text: string): FcEnvelope {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new InvalidFileError(PROBLEMS.notTimetable);
  if (header.data.version !== FC_VERSION) throw new InvalidFileError(PROBLEMS.unsupportedVersion);

  const envelope = envelopeSchema.safeParse(json);
  if (envelope.success) return envelope.data;
  const message = envelope.error.issues.map((issue) => issue.message).join(' ');
  throw new InvalidFileError(createContentProblem(message));
}
