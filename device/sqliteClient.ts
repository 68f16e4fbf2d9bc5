import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

const DATABASE_NAME = 'termbell.db';

function finalizeStatement(statement: SQLiteStatement) {
  try {
    statement.finalizeSync();
  } catch {
    // SQLite has freed the statement, and repeats the error that its query already threw.
  }
}

/**
 * drizzle prepares a statement for each query and never finalizes it, nor does expo-sqlite on garbage
 * collection. Queries are synchronous, so this client finalizes each statement in the next microtask.
 * A query from drizzle's `prepare()` therefore cannot be kept for later.
 */
export async function openSqliteClient(): Promise<SQLiteDatabase> {
  const client = await openDatabaseAsync(DATABASE_NAME);
  const prepareStatement = client.prepareSync.bind(client);
  client.prepareSync = (source) => {
    const statement = prepareStatement(source);
    queueMicrotask(() => finalizeStatement(statement));
    return statement;
  };
  return client;
}
