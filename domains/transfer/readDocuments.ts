import type { Files, PickedDocument } from '@/core/services/files';

import { parseFcFile } from './fc/parseFcFile';
import type { ParseResult } from './parseResult';
import { MAX_FILE_BYTES, PROBLEMS } from './problems';

export type ImportedFile = ParseResult & { fileName: string };

const SNIFFED_BYTE_COUNT = 256;

/** The content decides the format, since a file from another app often arrives without its name. */
async function parseFile(bytes: Uint8Array, now: Date): Promise<ParseResult> {
  const opening = new TextDecoder().decode(bytes.subarray(0, SNIFFED_BYTE_COUNT));
  if (!/^\s*BEGIN:VCALENDAR/i.test(opening)) return parseFcFile(bytes);
  // Keeps ical.js from being evaluated at start-up.
  const { parseIcsFile } = await import('./ics/parseIcsFile');
  return parseIcsFile(bytes, now);
}

async function readAndParse(
  files: Files,
  document: PickedDocument,
  now: Date,
): Promise<ParseResult> {
  const tooLarge: ParseResult = { status: 'invalid', problem: PROBLEMS.fileTooLarge };
  try {
    const size = document.size ?? (await files.getSize(document.uri));
    if (size !== null && size > MAX_FILE_BYTES) return tooLarge;
    const bytes = await files.readBytes(document.uri);
    return bytes.length > MAX_FILE_BYTES ? tooLarge : await parseFile(bytes, now);
  } catch {
    return { status: 'invalid', problem: PROBLEMS.unreadable };
  }
}

/** Reads one document at a time, and deletes the app's temporary copy of each. Never rejects. */
export async function readDocuments(
  files: Files,
  documents: readonly PickedDocument[],
  now: Date,
): Promise<ImportedFile[]> {
  const importedFiles: ImportedFile[] = [];
  for (const document of documents) {
    importedFiles.push({ ...(await readAndParse(files, document, now)), fileName: document.name });
    await files.deleteTemporaryFile(document.uri);
  }
  return importedFiles;
}
