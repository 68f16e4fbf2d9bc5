import type { SharedText } from '@/core/services/files';
import type { Schedule } from '@/domains/schedule/schema';

import { serializeFcFile } from './fc/serializeFcFile';

// Android offers a file back to this app by this type, and drives keep its extension.
const FC_MIME_TYPE = 'application/octet-stream';
/** At four bytes a character, a name stays within the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 56;
const RESERVED_CHARACTERS = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069\\/:*?"<>|%#]+/gu;
const RESERVED_WINDOWS_NAMES = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A file name without its extension, valid on phones, drives and computers. */
export function toFileStem(timetableName: string): string {
  const cleanName = timetableName.replace(RESERVED_CHARACTERS, '-').replace(/^[-.\s]+/, '');
  const stem = Array.from(cleanName)
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/[-.\s]+$/, '');
  return stem === '' || RESERVED_WINDOWS_NAMES.test(stem) ? 'Timetable' : stem;
}

export function createSharedFile(schedule: Schedule): SharedText {
  const fileName = `${toFileStem(schedule.timetable.name)}.fc`;
  return { fileName, text: serializeFcFile(schedule, 'share'), mimeType: FC_MIME_TYPE };
}

/** The names differ even where case is ignored, so that no file replaces another in a drive. */
export function createBackupFiles(schedules: readonly Schedule[]): SharedText[] {
  const usedNames = new Set<string>();
  return schedules.map((schedule) => {
    const stem = `${toFileStem(schedule.timetable.name)} backup`;
    let fileName = `${stem}.fc`;
    for (let number = 2; usedNames.has(fileName.toLowerCase()); number += 1) {
      fileName = `${stem} ${number}.fc`;
    }
    usedNames.add(fileName.toLowerCase());
    return { fileName, text: serializeFcFile(schedule, 'backup'), mimeType: FC_MIME_TYPE };
  });
}

export async function createCalendarFile(schedule: Schedule, now: Date): Promise<SharedText> {
  // Keeps ical.js from being evaluated at start-up.
  const { serializeIcsFile } = await import('./ics/serializeIcsFile');
  const fileName = `${toFileStem(schedule.timetable.name)}.ics`;
  return { fileName, text: serializeIcsFile(schedule, now), mimeType: 'text/calendar' };
}
