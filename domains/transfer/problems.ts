import type { FileProblem } from './parseResult';

const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export const PROBLEMS = {
  unreadable: {
    title: 'Couldn’t open this file',
    message: 'If it’s in a cloud drive, download it to your phone first, then try again.',
  },
  fileTooLarge: {
    title: 'This file is too large',
    message: `Termbell opens timetable files of up to ${MAX_FILE_MEGABYTES} MB.`,
  },
  empty: {
    title: 'This file is empty',
    message: 'It may not have finished downloading. Download it again, or ask for a new copy.',
  },
  notUtf8: {
    title: 'Couldn’t read this file',
    message: 'It isn’t a timetable file, or it was saved in a text encoding other than UTF-8.',
  },
  notTimetable: {
    title: 'Not a timetable file',
    message: 'Choose a .fc file from Termbell, or an .ics calendar from your university.',
  },
  cutOff: {
    title: 'This file is cut off or damaged',
    message:
      'It didn’t finish downloading, or an edit broke it. Download it again, or ask for a new copy.',
  },
  unsupportedVersion: {
    title: 'Unsupported file version',
    message: 'It may come from a newer version of Termbell. Update the app, then try again.',
  },
  damagedCalendar: {
    title: 'This calendar is damaged',
    message: 'Part of it isn’t in the .ics format. Export it again, or ask for a new copy.',
  },
  noEvents: {
    title: 'No classes in this calendar',
    message: 'Check that the export covers your term, then try again.',
  },
} satisfies Record<string, FileProblem>;

export function createLimitProblem(message: string): FileProblem {
  return { title: 'This timetable is too large', message };
}

export function createContentProblem(message: string): FileProblem {
  return { title: 'This timetable has a mistake', message };
}
