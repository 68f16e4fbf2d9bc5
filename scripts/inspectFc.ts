import { readFileSync, statSync } from 'node:fs';

import { formatISO } from 'date-fns/formatISO';

import { getEndInstant, getStartInstant } from '@/core/dates';
import { ALL_DATES, listOccurrences } from '@/domains/schedule/occurrences';
import { parseFcFile } from '@/domains/transfer/fc/parseFcFile';
import type { FileProblem } from '@/domains/transfer/parseResult';
import { MAX_FILE_BYTES, PROBLEMS } from '@/domains/transfer/problems';

function exitWithProblem({ title, message }: FileProblem): never {
  console.error(`${title}. ${message}`);
  process.exit(1);
}

function readBytes(filePath: string): Uint8Array {
  try {
    if (statSync(filePath).size > MAX_FILE_BYTES) exitWithProblem(PROBLEMS.fileTooLarge);
    return readFileSync(filePath);
  } catch (error) {
    exitWithProblem({ title: PROBLEMS.unreadable.title, message: String(error) });
  }
}

const [filePath, ...extraArguments] = process.argv.slice(2);
if (!filePath || extraArguments.length > 0) {
  console.error('Usage: npm run --silent fc:inspect -- FILE');
  process.exit(2);
}

const result = parseFcFile(readBytes(filePath));
if (result.status === 'invalid') exitWithProblem(result.problem);

const occurrences = listOccurrences(result.schedule, ALL_DATES).map((occurrence) => ({
  course: occurrence.course.name,
  weekNumber: occurrence.weekNumber,
  start: formatISO(getStartInstant(occurrence)),
  end: formatISO(getEndInstant(occurrence)),
  classroom: occurrence.classroom,
}));
console.log(JSON.stringify({ occurrences }, null, 2));
