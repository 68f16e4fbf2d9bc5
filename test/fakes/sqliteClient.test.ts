import { createSqliteClient } from './sqliteClient';

async function createClientWithTable() {
  const client = await createSqliteClient();
  client.execSync('PRAGMA foreign_keys = ON; CREATE TABLE rooms (name TEXT)');
  return client;
}

const queryRows = (client, sql) => client.prepareSync(sql).executeSync().getAllSync();

test('exported bytes open with the same rows', async () => {
  const client = await createClientWithTable();
  client.execSync("INSERT INTO rooms VALUES ('B12')");

  const reopenedClient = await createSqliteClient(client.exportBytes());

  expect(queryRows(reopenedClient, 'SELECT * FROM rooms')).toEqual([{ name: 'B12' }]);
});

test('foreign keys stay on after an export', async () => {
  const client = await createClientWithTable();

  client.exportBytes();

  expect(queryRows(client, 'PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
});

test('failNthWrite fails that write and no other', async () => {
  const client = await createClientWithTable();
  client.failNthWrite(2);

  client.execSync("INSERT INTO rooms VALUES ('A')");
  expect(() => client.execSync("INSERT INTO rooms VALUES ('B')")).toThrow('disk is full');
  client.execSync("INSERT INTO rooms VALUES ('C')");

  expect(queryRows(client, 'SELECT * FROM rooms')).toEqual([{ name: 'A' }, { name: 'C' }]);
});
