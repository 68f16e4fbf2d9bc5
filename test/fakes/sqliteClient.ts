import type { SQLiteDatabase } from 'expo-sqlite';
import initSqlJs, { type SqlJsStatic } from 'sql.js';

import {
  createDiskFullError,
  createSqlJsClient,
  exportDatabase,
  isWriteStatement,
} from '@/dev/sqlJsClient';

export type FakeSqliteClient = SQLiteDatabase & {
  /** Every statement executed so far. Reset it with `statements.length = 0`. */
  statements: string[];
  /** Fails only the write statement at this 1-based position, counted from now. */
  failNthWrite(position: number): void;
  /** Fails every write statement, as a full disk does, until `allowWrites`. */
  failAllWrites(): void;
  allowWrites(): void;
  exportBytes(): Uint8Array;
};

let sqlJs: Promise<SqlJsStatic> | undefined;

/** Opens real SQLite in memory: empty, or with the database file in `bytes`. */
export async function createSqliteClient(bytes?: Uint8Array): Promise<FakeSqliteClient> {
  sqlJs ??= initSqlJs();
  const database = new (await sqlJs).Database(bytes);
  const statements: string[] = [];
  let shouldFailWrite = () => false;

  const client = createSqlJsClient(database, {
    beforeStatement(sql) {
      statements.push(sql);
      if (isWriteStatement(sql) && shouldFailWrite()) throw createDiskFullError();
    },
  });

  return Object.assign(client, {
    statements,
    failNthWrite(position: number) {
      let writeCount = 0;
      shouldFailWrite = () => ++writeCount === position;
    },
    failAllWrites() {
      shouldFailWrite = () => true;
    },
    allowWrites() {
      shouldFailWrite = () => false;
    },
    exportBytes: () => exportDatabase(database),
  });
}
