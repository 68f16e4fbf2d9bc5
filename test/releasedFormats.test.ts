import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { openDatabase } from '@/core/database/open';
import { readLinks } from '@/domains/calendar/repository';
import { createScheduleStore } from '@/domains/schedule/store';
import { parseFcFile } from '@/domains/transfer/fc/parseFcFile';
import { createSqliteClient } from '@/test/fakes/sqliteClient';

// Each release's directory holds a database, and the backup of its active timetable, as that
// release wrote them. They are never regenerated.
const RELEASES_DIRECTORY = path.join(__dirname, 'fixtures/released');

describe.each(readdirSync(RELEASES_DIRECTORY))('release %s', (version) => {
  const readFixture = (fileName: string) =>
    readFileSync(path.join(RELEASES_DIRECTORY, version, fileName));
  const {
    format: _format,
    version: _version,
    ...storedRows
  } = JSON.parse(readFixture('backup.fc').toString());
  const openFixtureDatabase = async () =>
    openDatabase(await createSqliteClient(readFixture('termbell.db')));

  test('its database opens with every field of the active timetable', async () => {
    const store = createScheduleStore(await openFixtureDatabase());

    expect(store.getState().schedule).toMatchObject(storedRows);
  });

  test('its database keeps the inactive timetable', async () => {
    const store = createScheduleStore(await openFixtureDatabase());

    expect(store.getSchedule('autumn').courses).toMatchObject([{ name: 'Math' }]);
  });

  test('its database keeps the calendar links', async () => {
    expect(readLinks(await openFixtureDatabase(), 'autumn')).toMatchObject([
      { systemEventId: 'event-1' },
    ]);
  });

  test('its backup imports with every field', () => {
    expect(parseFcFile(readFixture('backup.fc'))).toMatchObject({
      status: 'valid',
      schedule: storedRows,
    });
  });
});
