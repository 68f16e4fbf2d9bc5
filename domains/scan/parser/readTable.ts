import { readNumberLabels } from './axis/numberLabels';
import type { TimeAxis } from './axis/slots';
import { findTimeAxis, listGutterLines } from './axis/timeAxis';
import { buildUnlabeledAxis } from './axis/unlabeledAxis';
import { findCells, type Cell } from './cells/cells';
import { getShare } from './collections';
import { readCellFields } from './fields/cellFields';
import type { Picture } from './picture/picture';
import { createSheet, type Sheet } from './picture/sheet';
import { splitFusedLines } from './picture/splitLines';
import { buildSessions, type Session } from './sessions/sessions';
import { findDayBands, type DayBand } from './weekdays/dayBands';
import { addMissingHeaders } from './weekdays/missingHeaders';
import type { HeaderCandidate } from './weekdays/weekdayHeaders';

/** A grid with more bare numbers than this is a month calendar or a table of figures. */
const MAX_NUMERIC_CELL_SHARE = 0.5;
const MIN_UNLABELED_DAY_COUNT = 3;
const MIN_UNLABELED_SESSION_COUNT = 6;

export interface Table {
  sheet: Sheet;
  axis: TimeAxis | null;
  cells: Cell[];
  sessions: Session[];
}

function splitLinesAtDays(sheet: Sheet, bands: readonly DayBand[]): Sheet {
  if (sheet.orientation === 'daysAsRows') return sheet;
  const borders = new Set(bands.flatMap(({ across }) => [across.start, across.end]));
  return { ...sheet, lines: splitFusedLines(sheet.lines, [...borders], sheet.orientation) };
}

function readCells(sheet: Sheet, bands: readonly DayBand[], axis: TimeAxis | null): Table {
  const cells = findCells(sheet, bands, axis);
  return { sheet, axis, cells, sessions: buildSessions(readCellFields(sheet, cells), axis) };
}

/** Without axis labels, the cells print their own times, or else their rows are counted. */
function readCellsWithoutAxis(sheet: Sheet, bands: readonly DayBand[]): Table | null {
  if (bands.length < MIN_UNLABELED_DAY_COUNT) return null;
  const table = readCells(sheet, bands, null);
  if (table.sessions.length >= Math.max(2, table.cells.length / 3)) return table;
  const [label] = readNumberLabels(sheet, listGutterLines(sheet, bands));
  const axis = buildUnlabeledAxis(table.cells, label);
  const counted = axis && readCells(sheet, bands, axis);
  return counted && counted.sessions.length >= MIN_UNLABELED_SESSION_COUNT ? counted : null;
}

/** Reads the table under one run of weekday names. Returns null if it is not a timetable. */
export function readTable(
  picture: Picture,
  { orientation, headers }: HeaderCandidate,
): Table | null {
  const rawSheet = createSheet(picture, orientation);
  const bands = findDayBands(rawSheet, addMissingHeaders(rawSheet, headers));
  if (bands.length === 0) return null;
  const sheet = splitLinesAtDays(rawSheet, bands);
  const axis = findTimeAxis(sheet, bands);
  const table = axis ? readCells(sheet, bands, axis) : readCellsWithoutAxis(sheet, bands);
  if (!table || table.sessions.length === 0) return null;
  const isNumeric = ({ lines }: Cell) => lines.some(({ text }) => /^\d{1,2}$/.test(text));
  return getShare(table.cells, isNumeric) > MAX_NUMERIC_CELL_SHARE ? null : table;
}
