import type { SQLiteDatabase } from 'expo-sqlite';

import { openDatabase } from '@/core/database/open';
import type { SampleName } from '@/dev/sampleNames';
import edgeCases from '@/dev/samples/edge-cases.fc';
import large from '@/dev/samples/large.fc';
import typical from '@/dev/samples/typical.fc';
import withChanges from '@/dev/samples/with-changes.fc';
import type { Schedule } from '@/domains/schedule/schema';
import { createScheduleStore } from '@/domains/schedule/store';
import { parseFcFile } from '@/domains/transfer/fc/parseFcFile';

import { readAssetText } from './files';

const SAMPLE_ASSETS: Record<SampleName, number> = {
  typical,
  'edge-cases': edgeCases,
  large,
  'with-changes': withChanges,
};

async function readSample(name: SampleName): Promise<Schedule> {
  const result = parseFcFile(new TextEncoder().encode(await readAssetText(SAMPLE_ASSETS[name])));
  if (result.status === 'invalid') throw new Error(`Sample "${name}": ${result.problem.message}`);
  return result.schedule;
}

/** Stores the named sample timetables, and makes the first one active. */
export async function addSamples(client: SQLiteDatabase, names: SampleName[]): Promise<void> {
  const schedules = await Promise.all(names.map(readSample));
  if (!schedules[0]) return;
  const store = createScheduleStore(await openDatabase(client));
  const result = store.addSchedules(schedules, schedules[0].timetable.id);
  if (result.status !== 'saved') throw new Error('Could not store the samples', { cause: result });
}
