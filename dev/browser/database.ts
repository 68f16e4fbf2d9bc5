import type { SQLiteDatabase } from 'expo-sqlite';

import {
  createDiskFullError,
  createSqlJsClient,
  exportDatabase,
  isWriteStatement,
} from '@/dev/sqlJsClient';

import type { PreviewOptions } from './options';
import { addSamples } from './samples';

const DATABASE_KEY = 'preview:database';

function encodeBytes(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function decodeBytes(text: string): Uint8Array {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/** Opens SQLite in memory and saves its file in `storage` after each change. */
export async function openSqliteClient(
  storage: Storage,
  options: PreviewOptions,
): Promise<SQLiteDatabase> {
  if (options.fail.includes('open')) throw new Error('Error code 14: unable to open database file');

  const { default: initSqlJs } = await import('sql.js/dist/sql-wasm-inline.js');
  const savedFile = storage.getItem(DATABASE_KEY);
  const database = new (await initSqlJs()).Database(savedFile ? decodeBytes(savedFile) : null);

  // Transactions are synchronous, so a microtask runs outside them.
  let isSaveQueued = false;
  function queueSave(sql: string) {
    if (isSaveQueued || !isWriteStatement(sql)) return;
    isSaveQueued = true;
    queueMicrotask(() => {
      isSaveQueued = false;
      storage.setItem(DATABASE_KEY, encodeBytes(exportDatabase(database)));
    });
  }

  if (!savedFile) {
    await addSamples(createSqlJsClient(database, { afterStatement: queueSave }), options.sample);
  }

  return createSqlJsClient(database, {
    beforeStatement(sql) {
      if (options.fail.includes('writes') && isWriteStatement(sql)) throw createDiskFullError();
    },
    afterStatement: queueSave,
  });
}
