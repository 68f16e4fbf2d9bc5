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
  // drizzle never finalizes a statement, so each execution prepares and frees its own.
  function execute<Row>(sql: string, params: SqlValue[], readRow: (statement: Statement) => Row) {
    hooks.beforeStatement?.(sql);
    const rows: Row[] = [];
    const statement = database.prepare(sql);
    try {
      statement.bind(params);
      while (statement.step()) rows.push(readRow(statement));
    } finally {
      statement.free();
    }
    hooks.afterStatement?.(sql);
    return {
      changes: database.getRowsModified(),
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  }

  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (params: SqlValue[] = []) => execute(sql, params, (row) => row.getAsObject()),
      executeForRawResultSync: (params: SqlValue[] = []) =>
        execute(sql, params, (row) => row.get()),
    }),
    execSync(sql: string) {
      hooks.beforeStatement?.(sql);
      database.run(sql);
      hooks.afterStatement?.(sql);
    },
  };
  return client as unknown as SQLiteDatabase;
}
