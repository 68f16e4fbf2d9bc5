import fc from 'fast-check';

import { listIntegers } from '@/core/collections';
import { openDatabase } from '@/core/database/open';
import { MAX_ROW_COUNTS } from '@/core/limits';
import { copySchedule } from '@/domains/schedule/copy';
import { ALL_DATES, listOccurrences } from '@/domains/schedule/occurrences';
import { createScheduleStore } from '@/domains/schedule/store';
import { parseFcFile } from '@/domains/transfer/fc/parseFcFile';
import { serializeFcFile } from '@/domains/transfer/fc/serializeFcFile';
import { planRestore } from '@/domains/transfer/planRestore';
import { arbitrarySchedule } from '@/test/builders/arbitrarySchedule';
import { buildSchedule } from '@/test/builders/schedule';
import { createSqliteClient } from '@/test/fakes/sqliteClient';

const NOW = new Date('2027-01-13T10:30:00Z');

function createIdGenerator(prefix: string) {
  let count = 0;
  return () => `${prefix}-${(count += 1)}`;
}

/** Two schedules give equal results when they differ only in ids and creation time. */
const normalizeIds = (schedule) => copySchedule(schedule, createIdGenerator('id'), NOW);

async function createStore() {
  const client = await createSqliteClient();
  return { client, store: createScheduleStore(await openDatabase(client)) };
}

function restore(store, sources) {
  const plan = planRestore(sources, store.getState().timetables, createIdGenerator('new'), NOW);
  return store.addSchedules(plan.schedules, plan.activeId);
}

function listFields(value): [parent: object, key: string][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...listFields(value[key])]);
}

test('a backup restored on another phone keeps everything that the student entered', async () => {
  const { store } = await createStore();
  const property = fc.property(arbitrarySchedule, (schedule) => {
    const parsed = parseFcFile(Buffer.from(serializeFcFile(schedule, 'backup')));
    restore(store, [parsed.schedule]);
    const restored = store.getState().schedule;
    store.deleteTimetable(restored.timetable.id);

    expect(normalizeIds(restored)).toEqual(normalizeIds(schedule));
  });
  fc.assert(property, { seed: 3, numRuns: 100 });
});

test('a shared file has everything but the items', () => {
  const property = fc.property(arbitrarySchedule, (schedule) => {
    const parsed = parseFcFile(Buffer.from(serializeFcFile(schedule, 'share')));
    expect(parsed.schedule).toEqual({ ...schedule, items: [] });
  });
  fc.assert(property, { seed: 4, numRuns: 30 });
});

test('a file with one corrupted field is refused with a message, or else saved whole', async () => {
  const { store } = await createStore();
  const corruptValue = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, '', -1, 0, 1.5, 31, 49, '24:00', '2027-02-30', 'course-1'),
  );
  const property = fc.property(
    arbitrarySchedule,
    fc.nat(),
    corruptValue,
    (schedule, index, value) => {
      const file = JSON.parse(serializeFcFile(schedule, 'backup'));
      const fields = listFields(file);
      const [parent, key] = fields[index % fields.length];
      parent[key] = value;

      const result = parseFcFile(Buffer.from(JSON.stringify(file)));
      if (result.status === 'invalid') {
        expect(result.problem.message).not.toMatch(/undefined|expected|Invalid|\[object/);
        return;
      }
      expect(restore(store, [result.schedule])).toEqual({ status: 'saved' });
      const saved = store.getState().schedule;
      store.deleteTimetable(saved.timetable.id);
      expect(saved.sessions).toHaveLength(result.schedule.sessions.length);
      expect(listOccurrences(saved, ALL_DATES)).toHaveLength(
        listOccurrences(result.schedule, ALL_DATES).length,
      );
    },
  );
  fc.assert(property, { seed: 5, numRuns: 400 });
});

test('a write failure at any statement of a restore leaves the database unchanged', async () => {
  const { client, store } = await createStore();
  store.addSchedules([buildSchedule()], 'autumn');
  const source = buildSchedule({
    reminders: [{}],
    items: [{}],
    changes: [{ kind: 'cancellation', sessionId: 'math-1', date: '2026-09-14' }],
  });
  const stateBefore = store.getState();

  let writeNumber = 1;
  for (; ; writeNumber += 1) {
    client.failNthWrite(writeNumber);
    if (restore(store, [source, source]).status === 'saved') break;
    client.allowWrites();
    expect(createScheduleStore(await openDatabase(client)).getState()).toEqual(stateBefore);
  }
  expect(writeNumber).toBeGreaterThan(14);
});

test('a timetable at every limit fits in a file that imports', () => {
  const name = '课'.repeat(200);
  const note = '课'.repeat(2000);
  const texts = { classroom: name, instructor: name, placeName: name, lat: 55.9, lng: -3.1 };
  const createId = (index: number) => String(index).padStart(36, '0');
  const createRows = (kind, createRow) => listIntegers(1, MAX_ROW_COUNTS[kind]).map(createRow);
  const slot = { date: '2026-09-08', start: '12:00', end: '13:00', classroom: name };
  const schedule = buildSchedule({
    timetable: { id: createId(0), weekCount: 30 },
    courses: createRows('courses', (index) => ({
      id: createId(index),
      name,
      abbreviatedName: name,
      note,
      ...texts,
      sessions: Array(4).fill({ ...texts, weeks: listIntegers(1, 30) }),
    })),
    reminders: createRows('reminders', (index) => ({ courseId: createId(Math.ceil(index / 10)) })),
    items: createRows('items', () => ({ title: name, note, courseId: createId(1) })),
    changes: createRows('changes', () => ({ kind: 'extraClass', courseId: createId(1), ...slot })),
  });

  expect(parseFcFile(Buffer.from(serializeFcFile(schedule, 'backup'))).status).toBe('valid');
});
