import type { Cell } from '../cells/cells';
import { findBest, getQuantile, getShare } from '../collections';
import {
  convertToBox,
  getColorDistance,
  measureFill,
  orientLine,
  type Sheet,
} from '../picture/sheet';
import { samplePositions } from '../span';
import { countLetters } from '../text';
import type { ScannedWeeks } from '../types';
import { findNameRow, readCourseName, type CourseName, type NameContext } from './courseName';
import { readRows, type Field, type Row } from './rows';
import { hasRoomNumber, isBreak, isCourseCode } from './vocabulary';

const INK_SAMPLES_PER_SIDE = 16;
const INK_QUANTILE = 0.96;
const MIN_CONVENTION_CELL_COUNT = 5;
const MIN_CONVENTION_SHARE = 0.6;
const MAX_INSTRUCTOR_WORD_COUNT = 4;
const FIELD_LABEL =
  /^@ ?|^(?:teacher|instructor|lecturer|faculty|venue|location|room|教师|教師|老师|教室|地点) ?: ?/i;

export interface CellFields {
  cell: Cell;
  text: string;
  name: CourseName;
  classroom: string | null;
  instructor: string | null;
  weeks: ScannedWeeks | null;
}

interface CellEntry {
  cell: Cell;
  rows: Row[];
}

function createNameContext(
  sheet: Sheet,
  cell: Cell,
  rows: readonly Row[],
): Pick<NameContext, 'wrapWidth' | 'measureInk'> {
  const { left, width } = convertToBox(cell, sheet.orientation);
  const padding = Math.min(
    sheet.textHeight,
    ...rows.flatMap(({ box }) => [box.left - left, left + width - box.left - box.width]),
  );
  const fill = measureFill(sheet, cell);
  return {
    wrapWidth: width - 2 * Math.max(padding, 0) - sheet.textHeight / 2,
    measureInk(row) {
      const region = orientLine(row, sheet.orientation);
      const distances = samplePositions(region.across, INK_SAMPLES_PER_SIDE).flatMap((across) =>
        samplePositions(region.along, INK_SAMPLES_PER_SIDE).map((along) =>
          getColorDistance(sheet.getColor(across, along), fill),
        ),
      );
      return getQuantile(distances, INK_QUANTILE);
    },
  };
}

/** Some tables print the room or the teacher above every name. */
function findUsualNameIndex(rowLists: readonly Row[][], rowCount: number): number | null {
  const indexes = rowLists
    .filter((rows) => rows.length === rowCount)
    .map((rows) => rows.findIndex((row) => row === findNameRow(rows, null)));
  const getIndexShare = (index: number) => getShare(indexes, (other) => other === index);
  const index = findBest([...new Set(indexes)], getIndexShare) ?? -1;
  const isUsual =
    indexes.length >= MIN_CONVENTION_CELL_COUNT && getIndexShare(index) >= MIN_CONVENTION_SHARE;
  return isUsual && index >= 0 ? index : null;
}

/** A room wraps in narrow cells, as "@逸" above "B-207". */
function readClassroom(details: readonly Field[]): string | null {
  const markedIndex = details.findIndex(({ text }) => text.startsWith('@'));
  if (markedIndex < 0) {
    const isLikelyRoom = ({ kind, text }: Field) =>
      kind === 'code' || (kind === 'text' && hasRoomNumber(text));
    return (
      (details.find(({ kind }) => kind === 'room') ?? details.find(isLikelyRoom))?.text ?? null
    );
  }
  const [marked, next] = details.slice(markedIndex);
  const isWrapped = marked && next && !/\d/.test(marked.text) && /\d/.test(next.text);
  return isWrapped ? marked.text + next.text : (marked?.text ?? null);
}

function readInstructor(details: readonly Field[]): string | null {
  const isPlainName = ({ kind, text }: Field) =>
    kind === 'text' &&
    !/[\d(]|^[a-z]/.test(text) &&
    countLetters(text) >= 2 &&
    text.split(' ').length <= MAX_INSTRUCTOR_WORD_COUNT;
  return (details.find(({ kind }) => kind === 'person') ?? details.find(isPlainName))?.text ?? null;
}

function readWeeks(rows: readonly Row[]): ScannedWeeks | null {
  const numbers = rows.find(({ weeks }) => weeks?.numbers)?.weeks?.numbers ?? null;
  const parity = rows.find(({ weeks }) => weeks?.parity)?.weeks?.parity ?? null;
  return numbers || parity ? { numbers, parity } : null;
}

function readFields(cell: Cell, rows: readonly Row[], name: CourseName | null): CellFields | null {
  const text = rows.map((row) => row.text).join('\n');
  if (!name || name.text === '' || isBreak(name.text) || isBreak(text)) return null;
  const details = rows.flatMap((row) => row.fields.slice(name.rows.includes(row) ? 1 : 0));
  return {
    cell,
    text,
    name,
    classroom: readClassroom(details)?.replace(FIELD_LABEL, '') || null,
    instructor: readInstructor(details)?.replace(FIELD_LABEL, '') || null,
    weeks: readWeeks(rows),
  };
}

/** Portals list the courses of different weeks in one cell, each with the same sequence of rows. */
function splitStackedCourses(rows: readonly Row[]): Row[][] {
  const weekIndexes = rows.flatMap(({ weeks }, index) => (weeks ? index : []));
  const offset = weekIndexes[0] ?? 0;
  const starts = weekIndexes
    .map((index) => index - offset)
    .filter((start) => start > offset && rows[start]?.fields[0]?.kind === rows[0]?.fields[0]?.kind);
  return [0, ...starts].map((start, index) => rows.slice(start, starts[index]));
}

/** Reads the fields of every course in `cells`. Breaks and cells without a name are left out. */
export function readCellFields(sheet: Sheet, cells: readonly Cell[]): CellFields[] {
  const entries = cells.flatMap((cell) =>
    splitStackedCourses(readRows(cell.lines)).map((rows) => ({ cell, rows })),
  );
  const rowLists = entries.map(({ rows }) => rows);
  const usesCourseCodes =
    getShare(rowLists, (rows) => isCourseCode(rows[0]?.fields[0]?.text ?? '')) >= 0.5;
  const rowCounts = new Set(rowLists.map((rows) => rows.length));
  const nameIndexes = new Map(
    [...rowCounts].map((count) => [count, findUsualNameIndex(rowLists, count)]),
  );

  const readEntry = ({ cell, rows }: CellEntry, hasInstructorRow: boolean) => {
    const rowIndex = nameIndexes.get(rows.length) ?? null;
    const context = {
      ...createNameContext(sheet, cell, rows),
      rowIndex,
      usesCourseCodes,
      hasInstructorRow,
    };
    return readFields(cell, rows, readCourseName(rows, context));
  };
  const firstPass = entries.flatMap((entry) => readEntry(entry, false) ?? []);
  const hasInstructorRows =
    firstPass.length >= MIN_CONVENTION_CELL_COUNT &&
    getShare(firstPass, ({ instructor }) => instructor !== null) >= MIN_CONVENTION_SHARE;
  return hasInstructorRows ? entries.flatMap((entry) => readEntry(entry, true) ?? []) : firstPass;
}
