import type { z } from 'zod';

import { courseSchema, sessionSchema } from '@/domains/course/schema';
import { itemSchema } from '@/domains/item/schema';
import { reminderSchema } from '@/domains/reminder/schema';
import { type Schedule, scheduleChangeSchema } from '@/domains/schedule/schema';
import { periodSchema, timetableSchema } from '@/domains/timetable/schema';

import { InvalidFileError } from '../parseResult';
import { createContentProblem } from '../problems';
import type { FcEnvelope } from './envelope';
import { describeIssue, describeRow, isRecord, type RowKind } from './wording';

// Zod's own messages are written for programmers, so only the schemas' messages are kept.
const PARSE_OPTIONS = { error: () => ({ message: '' }) };

function parseRow<Row>(schema: z.ZodType<Row>, row: unknown, getSubject: () => string): Row {
  const result = schema.safeParse(row, PARSE_OPTIONS);
  if (result.success) return result.data;
  const messages = result.error.issues
    .slice(0, 1)
    .map((issue) => describeIssue(getSubject(), row, issue));
  throw new InvalidFileError(createContentProblem(messages.join()));
}

function getTextOr(value: unknown, fallback: string): string {
  return typeof value === 'string' && value ? value : fallback;
}

/**
 * Validates each row on its own. The timetable's id, `timetableId`, `createdAt` and `isActive` are
 * replaced on saving, so no value of theirs fails a file. Throws `InvalidFileError`.
 */
export function parseRows(envelope: FcEnvelope): Schedule {
  const timetableFields = {
    ...envelope.timetable,
    id: getTextOr(envelope.timetable.id, 'imported'),
    createdAt: getTextOr(envelope.timetable.createdAt, ''),
    isActive: envelope.timetable.isActive === true,
  };
  const timetable = parseRow(timetableSchema, timetableFields, () => 'The timetable');

  function parseList<Row>(kind: RowKind, schema: z.ZodType<Row>): Row[] {
    return envelope[kind].map((row, rowIndex) =>
      parseRow(schema, isRecord(row) ? { ...row, timetableId: timetable.id } : row, () =>
        describeRow(envelope, kind, rowIndex),
      ),
    );
  }

  return {
    timetable,
    periods: parseList('periods', periodSchema).sort((first, second) => first.index - second.index),
    courses: parseList('courses', courseSchema),
    sessions: parseList('sessions', sessionSchema),
    reminders: parseList('reminders', reminderSchema),
    items: parseList('items', itemSchema),
    changes: parseList('changes', scheduleChangeSchema),
  };
}
