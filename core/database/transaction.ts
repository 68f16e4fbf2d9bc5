import type { Database } from './open';

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/**
 * Runs `write` atomically. Its return type makes an async callback a type error: the driver is
 * synchronous and would commit before the awaited work, without a rollback.
 */
export function runTransaction(
  database: Database,
  write: (transaction: Transaction) => undefined,
): void {
  database.transaction(write);
}
