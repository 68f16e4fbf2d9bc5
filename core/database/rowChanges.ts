import { getTableColumns, inArray, type InferInsertModel, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { type Identified, indexById } from '@/core/collections';

import type { Transaction } from './transaction';

type TableWithId = SQLiteTable & { id: SQLiteColumn };

// Keeps the widest table far below SQLite's limit of 32,766 bound parameters.
const ROWS_PER_STATEMENT = 200;

export function splitIntoBatches<Value>(values: readonly Value[]): Value[][] {
  return Array.from({ length: Math.ceil(values.length / ROWS_PER_STATEMENT) }, (_, index) =>
    values.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

/** Deletes the rows of `previous` whose id is absent from `next`. */
export function deleteRemovedRows(
  transaction: Transaction,
  table: TableWithId,
  previous: readonly Identified[],
  next: readonly Identified[],
): void {
  if (previous === next) return;
  const nextById = indexById(next);
  const removedIds = previous.filter(({ id }) => !nextById.has(id)).map(({ id }) => id);
  for (const ids of splitIntoBatches(removedIds)) {
    transaction.delete(table).where(inArray(table.id, ids)).run();
  }
}

/** Inserts or updates the rows of `next` that are not, by object identity, in `previous`. */
export function upsertChangedRows<Table extends TableWithId>(
  transaction: Transaction,
  table: Table,
  previous: readonly InferInsertModel<Table>[],
  next: readonly InferInsertModel<Table>[],
): void {
  if (previous === next) return;
  const unchangedRows = new Set(previous);
  const changedRows = next.filter((row) => !unchangedRows.has(row));
  if (changedRows.length === 0) return;

  // Building a query costs far more than running it, so one statement serves every row.
  const keys = Object.keys(getTableColumns(table));
  const set = keys
    .filter((key) => key !== 'id')
    .map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`] as const);
  const statement = transaction
    .insert<SQLiteTable>(table)
    .values(Object.fromEntries(keys.map((key) => [key, sql.placeholder(key)])))
    .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(set) })
    .prepare();
  const nullRow = Object.fromEntries(keys.map((key) => [key, null]));
  for (const row of changedRows) statement.run({ ...nullRow, ...row });
}
