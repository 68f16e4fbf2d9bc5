import { findExceededLimit } from '@/domains/schedule/integrity';

import { decodeText } from '../decodeText';
import { InvalidFileError, type ParseResult, toParseResult } from '../parseResult';
import { createContentProblem, createLimitProblem } from '../problems';
import { parseEnvelope } from './envelope';
import { findInconsistency } from './findInconsistency';
import { parseRows } from './parseRows';

/** Checks the version, the limits, each row, and then the rules between rows. */
export function parseFcFile(bytes: Uint8Array): ParseResult {
  return toParseResult(() => {
    const envelope = parseEnvelope(decodeText(bytes));
    const exceededLimit = findExceededLimit(envelope);
    if (exceededLimit) throw new InvalidFileError(createLimitProblem(exceededLimit));

    const schedule = parseRows(envelope);
    const inconsistency = findInconsistency(schedule);
    if (inconsistency) throw new InvalidFileError(createContentProblem(inconsistency));
    return { schedule, notes: [] };
  });
}
