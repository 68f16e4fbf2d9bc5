import { findBest } from '../collections';
import { countLetters, estimateWidth, hasCjk } from '../text';
import type { Row } from './rows';
import {
  endsWithConnector,
  hasRoomNumber,
  hasSubjectEnding,
  isCjkPersonName,
  isCourseCode,
  removeQualifier,
} from './vocabulary';

/** A later row is the name if it is this much taller than the first candidate. */
const TITLE_HEIGHT_RATIO = 1.25;
const TITLE_WIDTH_RATIO = 1.2;
/** Rows of one style differ by less; descenders make Latin rows vary more. */
const MIN_HEIGHT_RATIO = { cjk: 0.82, latin: 0.68 };
const MIN_INK_RATIO = 0.72;
/** In line heights. */
const MAX_ROW_GAP = 0.9;
const MIN_TITLE_LETTER_COUNT = 7;
const FULL_NAME = /^[A-ZÀ-Þ][a-zà-ÿ]+(?: [A-ZÀ-Þ][a-zà-ÿ]+){1,2}$/;

/** What the other cells of the table show about its layout. */
export interface NameConventions {
  /** The index of the name's row in cells with as many rows, if the table is consistent. */
  rowIndex: number | null;
  usesCourseCodes: boolean;
  /** Most cells name an instructor, so the last row of words is not part of the name. */
  hasInstructorRow: boolean;
}

export interface NameContext extends NameConventions {
  /** The width that a row can fill before it wraps. */
  wrapWidth: number;
  /** The contrast of a row's text against the cell. */
  measureInk(row: Row): number;
}

export interface CourseName {
  text: string;
  rows: Row[];
  /** Another row could have been part of the name, or a part could be something else. */
  isAmbiguous: boolean;
}

function getHead(row: Row): string {
  return row.fields[0]?.text ?? '';
}

function getLetterWidth({ text, box }: Row): number {
  return box.width / estimateWidth(text);
}

function hasKind(row: Row | undefined, ...kinds: string[]): boolean {
  return kinds.includes(row?.fields[0]?.kind ?? 'noise');
}

export function findNameRow(rows: readonly Row[], usualIndex: number | null): Row | undefined {
  const usualRow = rows[usualIndex ?? -1];
  if (hasKind(usualRow, 'text', 'code')) return usualRow;
  const candidates = rows.filter((row) => hasKind(row, 'text', 'code'));
  const [first] = candidates;
  // A course can be called "Lab" or "B2". With nothing better, such a row is the name.
  if (!first) {
    return rows.find(
      (row) => hasKind(row, 'qualifier', 'room', 'person') && countLetters(getHead(row)) >= 2,
    );
  }
  const tallest = findBest(candidates, ({ box }) => box.height) ?? first;
  // Recognized heights vary with accents and descenders, so the letters must be wider too.
  const isTitle =
    tallest.box.height >= first.box.height * TITLE_HEIGHT_RATIO &&
    getLetterWidth(tallest) >= getLetterWidth(first) * TITLE_WIDTH_RATIO;
  return isTitle && !endsWithConnector(first.text) ? tallest : first;
}

function hasSameStyle(first: Row, next: Row, context: NameContext): boolean {
  const minRatio = MIN_HEIGHT_RATIO[hasCjk(first.text + next.text) ? 'cjk' : 'latin'];
  return (
    next.box.height >= first.box.height * minRatio &&
    context.measureInk(next) >= context.measureInk(first) * MIN_INK_RATIO
  );
}

/** Whether the first word of `next` would not have fitted at the end of `previous`. */
function isWrapped(previous: Row, next: Row, { wrapWidth }: NameContext): boolean {
  const firstWord = hasCjk(next.text.charAt(0))
    ? next.text.charAt(0)
    : (/^.[^ A-Z]+|^\S+/.exec(next.text)?.[0] ?? '');
  const wordWidth = getLetterWidth(next) * estimateWidth(` ${firstWord}`);
  return previous.box.width + wordWidth > wrapWidth;
}

type Continuation = 'certain' | 'likely' | 'unlikely' | 'none';

function rateContinuation(
  name: string,
  previous: Row,
  next: Row,
  context: NameContext,
): Continuation {
  const head = getHead(next);
  const gap = next.box.top - previous.box.top - previous.box.height;
  const isAdjacent = gap < previous.box.height * MAX_ROW_GAP && next.box.top > previous.box.top + 1;
  if (!isAdjacent || previous.fields.length > 1 || previous.weeks || head === '') return 'none';
  if (/(?:\.\.\.|…)$/.test(name) || head.startsWith('@') || !next.text.includes(head.charAt(0)))
    return 'none';
  if (context.usesCourseCodes && /^[A-Z]{2,4}$/.test(name) && /^\d{3,4}$/.test(head))
    return 'certain';
  if (isCourseCode(name)) {
    const isTitle = hasKind(next, 'text') && countLetters(head) >= MIN_TITLE_LETTER_COUNT;
    return isTitle && hasSubjectEnding(head) ? 'likely' : isTitle ? 'unlikely' : 'none';
  }
  if (/\([^)]*$/.test(name) && head.includes(')')) return 'certain';
  const isNumeral = /^(?:\d|I{1,3}|IV|[A-D])$/.test(head);
  const isNameWord = /^(?:lab|laboratory|theory|workshop|seminar)$/i.test(head);
  if (!hasKind(next, 'text') && !isNumeral && !isNameWord) return 'none';
  if (isCjkPersonName(head) || (head.startsWith('(') && !hasCjk(head))) return 'none';
  if (endsWithConnector(name) || /^[&/]/.test(head)) return 'certain';
  if (hasRoomNumber(head) || !hasSameStyle(previous, next, context)) return 'none';
  if (/^[a-zà-ÿ]/.test(head)) return 'certain';
  const isAbbreviation =
    /^[A-Z]{2,4}$/.test(name) || (/^[A-Z-]{2,}$/.test(head) && /[a-z]/.test(name));
  if (isAbbreviation && !isNameWord && !isNumeral) return 'none';
  if (FULL_NAME.test(head) && !hasSubjectEnding(head)) return 'unlikely';
  if (isWrapped(previous, next, context))
    return hasCjk(head) || hasSubjectEnding(head) ? 'certain' : 'likely';
  if (hasCjk(head)) return 'none';
  return hasSubjectEnding(head) ? 'likely' : 'unlikely';
}

function joinParts(name: string, part: string): string {
  if (/[a-z]-$/.test(name) && /^[a-z]/.test(part)) return name.slice(0, -1) + part;
  const needsSpace = !hasCjk(name.slice(-1)) && !hasCjk(part.charAt(0)) && !part.startsWith('/');
  return needsSpace ? `${name} ${part}` : name + part;
}

/** Picks the row that starts the name, and follows it over the rows that it wraps onto. */
export function readCourseName(rows: readonly Row[], context: NameContext): CourseName | null {
  const first = findNameRow(rows, context.rowIndex);
  if (!first) return null;
  const name: CourseName = {
    text: getHead(first),
    rows: [first],
    isAmbiguous: !hasKind(first, 'text', 'code'),
  };
  const lastWords = rows
    .filter(({ fields }) => fields.some(({ kind }) => kind === 'text' || kind === 'person'))
    .at(-1);
  for (const next of rows.slice(rows.indexOf(first) + 1)) {
    const isInstructor =
      context.hasInstructorRow && next === lastWords && !hasSubjectEnding(next.text);
    if (isInstructor && !endsWithConnector(name.text)) break;
    const continuation = rateContinuation(name.text, name.rows.at(-1) ?? first, next, context);
    name.isAmbiguous ||= continuation === 'likely' || continuation === 'unlikely';
    if (continuation === 'unlikely' || continuation === 'none') break;
    name.text = joinParts(name.text, getHead(next));
    name.rows.push(next);
  }
  return { ...name, text: removeQualifier(name.text.replace(/[ ,/:-]+$/, '')) };
}
