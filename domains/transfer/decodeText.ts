import { InvalidFileError } from './parseResult';
import { MAX_FILE_BYTES, PROBLEMS } from './problems';

/** Decodes UTF-8 and drops a byte order mark. Throws `InvalidFileError`. */
export function decodeText(bytes: Uint8Array): string {
  if (bytes.length > MAX_FILE_BYTES) throw new InvalidFileError(PROBLEMS.fileTooLarge);
  if (bytes.length === 0) throw new InvalidFileError(PROBLEMS.empty);
  try {
    // With `stream`, a file that ends inside a character goes on to be reported as cut off.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch (cause) {
    throw new InvalidFileError(PROBLEMS.notUtf8, { cause });
  }
}
