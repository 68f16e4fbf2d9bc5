import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database, SqlValue, Statement } from 'sql.js';

export interface StatementHooks {
  /** May throw, which fails the statement. */
  beforeStatement?(sql: string): void;
  afterStatement?(sql: string): void;
}

export function isWriteStatement(sql: string): boolean {
  return /^\s*(insert|update|delete|replace)\b/i.test(sql);
}

export function createDiskFullError(): Error {
  return new Error('Error code 13: database or disk is full');
}

/** Returns the database file. Call it between transactions: sql.js reopens the connection. */
export function exportDatabase(database: Database): Uint8Array {
  const foreignKeys = Number(database.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0]);
  const bytes = database.export();
  database.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

/** Implements over sql.js the part of expo-sqlite's client that drizzle and the app call. */
export function createSqlJsClient(database: Database, hooks: StatementHooks): SQLiteDatabase {
  function execute<Row>(sql: string, statement: Statement, params: SqlValue[], readRow: () => Row) {
    hooks.beforeStatement?.(sql);
    const rows: Row[] = [];
    try {
      statement.bind(params);
      while (statement.step()) rows.push(readRow());
    } finally {
      statement.reset();
    }
    hooks.afterStatement?.(sql);
    return {
      changes: database.getRowsModified(),
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  }

  const client = {
    prepareSync(sql: string) {
      const statement = database.prepare(sql);
      // drizzle never finalizes a statement. As on a phone, it lives until the next microtask.
      void Promise.resolve().then(() => statement.free());
      return {
        executeSync: (params: SqlValue[] = []) =>
          execute(sql, statement, params, () => statement.getAsObject()),
        executeForRawResultSync: (params: SqlValue[] = []) =>
          execute(sql, statement, params, () => statement.get()),
      };
    },
    execSync(sql: string) {
      hooks.beforeStatement?.(sql);
      database.run(sql);
      hooks.afterStatement?.(sql);
    },
  };
  return client as unknown as SQLiteDatabase;
}
