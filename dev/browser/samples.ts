import type { SQLiteDatabase } from 'expo-sqlite';
import { z } from 'zod';

import { openDatabase } from '@/core/database/open';
import type { SampleName } from '@/dev/sampleNames';
import edgeCases from '@/dev/samples/edge-cases.fc';
import large from '@/dev/samples/large.fc';
import typical from '@/dev/samples/typical.fc';
import { courseSchema, sessionSchema } from '@/domains/course/schema';
import { itemSchema } from '@/domains/item/schema';
import { reminderSchema } from '@/domains/reminder/schema';
import { type Schedule, scheduleChangeSchema } from '@/domains/schedule/schema';
import { createScheduleStore } from '@/domains/schedule/store';
import { periodSchema, timetableSchema } from '@/domains/timetable/schema';

import { readAssetText } from './files';

const SAMPLE_ASSETS: Record<SampleName, number> = { typical, 'edge-cases': edgeCases, large };

async function readSample(name: SampleName): Promise<Schedule> {
  const file = z
    .looseObject({ timetable: timetableSchema })
    .parse(JSON.parse(await readAssetText(SAMPLE_ASSETS[name])));
  const parseRows = <Row>(key: string, schema: z.ZodType<Row>) =>
    z
      .array(z.looseObject({}))
      .default([])
      .parse(file[key])
      .map((row) => schema.parse({ timetableId: file.timetable.id, ...row }));
  return {
    timetable: file.timetable,
    periods: parseRows('periods', periodSchema),
    courses: parseRows('courses', courseSchema),
    sessions: parseRows('sessions', sessionSchema),
    reminders: parseRows('reminders', reminderSchema),
    items: parseRows('items', itemSchema),
    changes: parseRows('changes', scheduleChangeSchema),
  };
}

/** Stores the named sample timetables, and makes the first one active. */
export async function addSamples(client: SQLiteDatabase, names: SampleName[]): Promise<void> {
  const schedules = await Promise.all(names.map(readSample));
  if (!schedules[0]) return;
  const store = createScheduleStore(await openDatabase(client));
  const result = store.addSchedules(schedules, schedules[0].timetable.id);
  if (result.status !== 'saved') throw new Error('Could not store the samples', { cause: result });
}
