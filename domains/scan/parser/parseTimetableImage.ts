import { sortBy } from './collections';
import { preparePicture, type Picture } from './picture/picture';
import { listRotations } from './picture/rotation';
import { convertToBox } from './picture/sheet';
import { readTable, type Table } from './readTable';
import { computeConfidence } from './sessions/confidence';
import { formatTime, getPeriodSpan, listPeriods, numberPeriods } from './sessions/periods';
import type { ScanDraft, ScanInput, ScanResult } from './types';
import { findHeaderCandidates } from './weekdays/weekdayHeaders';

function isPlaced({ startPeriod, start, end }: ScanDraft): boolean {
  return startPeriod !== null || (start !== null && end !== null && start < end);
}

function createResult(picture: Picture, { sheet, axis, cells, sessions }: Table): ScanResult {
  const periodNumbers = numberPeriods(axis, cells, sessions);
  const drafts = sortBy(sessions, ({ cell }) => cell.band.header.weekday).map(
    (session, index): ScanDraft => ({
      id: `draft-${index + 1}`,
      text: session.text,
      name: session.name.text,
      classroom: session.classroom,
      instructor: session.instructor,
      weekday: session.cell.band.header.weekday,
      ...getPeriodSpan(session, periodNumbers),
      start: formatTime(session.start),
      end: formatTime(session.end),
      weeks: session.weeks,
      confidence: computeConfidence({ session, sessions, axis }),
      box: picture.convertToPageBox(convertToBox(session.cell, sheet.orientation)),
    }),
  );
  const placedDrafts = drafts.filter(isPlaced);
  if (placedDrafts.length === 0) return { kind: 'noTable' };
  return { kind: 'table', drafts: placedDrafts, periods: listPeriods(periodNumbers) };
}

/**
 * Reads a timetable from recognized text and the picture's pixels, in these stages:
 *
 * 1. `picture/` levels a sideways or skewed photo and finds rulings and block edges.
 * 2. `weekdays/` finds the weekday names and the column or row of each day.
 * 3. `axis/` reads the periods or times beside the days.
 * 4. `cells/` cuts each day into cells.
 * 5. `fields/` reads the name, room, instructor and weeks of each cell.
 * 6. `sessions/` places the cells on the axis and rates the confidence.
 *
 * It is synchronous, so a caller should yield to the event loop between `decodeBitmap` and this.
 */
export function parseTimetableImage(input: ScanInput): ScanResult {
  if (input.page.lines.length === 0) return { kind: 'noTable' };
  const readings = listRotations(input)
    .map(preparePicture)
    .flatMap((picture) =>
      findHeaderCandidates(picture).map((candidate) => ({ picture, candidate })),
    );
  for (const { picture, candidate } of sortBy(readings, (reading) => -reading.candidate.score)) {
    const table = readTable(picture, candidate);
    if (table) return createResult(picture, table);
  }
  return { kind: 'noTable' };
}
