import type { Schedule } from '@/domains/schedule/schema';

/** Why a file was refused, in the student's words. */
export interface FileProblem {
  title: string;
  message: string;
}

/** Part of a file that was left out or altered, and why, in the student's words. */
export interface ImportNote {
  title: string;
  message: string;
}

/** The ids in `schedule` are unique only within the file: save it through `copySchedule`. */
export type ParseResult =
  | { status: 'valid'; schedule: Schedule; notes: ImportNote[] }
  | { status: 'invalid'; problem: FileProblem };

/** Ends parsing early. `toParseResult` turns it into an `invalid` result. */
export class InvalidFileError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem, options?: ErrorOptions) {
    super(`${problem.title}: ${problem.message}`, options);
    this.problem = problem;
  }
}

export function toParseResult(
  parse: () => { schedule: Schedule; notes: ImportNote[] },
): ParseResult {
  try {
    return { status: 'valid', ...parse() };
  } catch (error) {
    if (error instanceof InvalidFileError) return { status: 'invalid', problem: error.problem };
    throw error;
  }
}
