import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';

import migrations from '@/drizzle/migrations';

export type Database = ExpoSQLiteDatabase;

/** Applies pending migrations in one transaction. A failure leaves the stored data as it was. */
export async function openDatabase(client: SQLiteDatabase): Promise<Database> {
  const database = drizzle(client, { casing: 'snake_case' });
  // A migration that rebuilds a table drops the old one, which would cascade to its children.
  // SQLite ignores this pragma inside a transaction, so it is set around the migrator.
  client.execSync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = OFF');
  await migrate(database, migrations);
  client.execSync('PRAGMA foreign_keys = ON');
  return database;
}
