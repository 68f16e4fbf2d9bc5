import type { RecognizedLine, TextBox } from '@/core/services/textRecognizer';

import { removeClockTimes } from '../axis/axisLabels';
import { groupRuns, sortBy } from '../collections';
import { countLetters, hasCjk } from '../text';
import type { ScannedWeeks } from '../types';
import { isCourseCode, isPerson, isQualifier, isRoom } from './vocabulary';
import { extractWeeks } from './weeks';

/** Marks that separate fields within a row. "@" stays, because it marks a room. */
const FIELD_SEPARATOR = / ?[|•·◇◆;] ?|(?=@)/;
const PERIOD_HINT = /[([]?第?\d{1,2}(?:[-,~]\d{1,2})*[节節][)\]]?/;
/** "Physics (JS) A101", "Physics, Room 4" and "Physics A101". */
const INSTRUCTOR_AND_ROOM = /^(.{2,}?) ?\(([A-Z][A-Z ,./]{1,16})\) ?(\S{1,8})$/;
const TRAILING_ROOM =
  /^(.*[^\s,(-])[ ,(-]+((?:Room|Rm\.?|Raum|Salle|Aula|Sala) ?\S{1,8}?|[A-Z]-?\d{3}[A-Za-z]?)\)?$/;
const TRAILING_PERSON = /^(.*[^\s,(-])[ ,(-]+((?:Dr|Prof|Mr|Mrs|Ms)(?:\. ?| )[^()]+)\)?$/;
const DATE =
  /^\(?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\.? ?\d{1,2}\b|^\d{1,2} ?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;

export type FieldKind = 'text' | 'code' | 'room' | 'person' | 'qualifier' | 'noise';

export interface Field {
  text: string;
  kind: FieldKind;
}

/** One printed row of a cell, without its times and weeks. */
export interface Row {
  text: string;
  box: TextBox;
  fields: Field[];
  weeks: ScannedWeeks | null;
}

function classifyField(text: string): FieldKind {
  if (isCourseCode(text)) return /^(LEC|TUT|PRA|SEM) ?\d/.test(text) ? 'qualifier' : 'code';
  if (isRoom(text)) return 'room';
  if (isQualifier(text)) return 'qualifier';
  if (isPerson(text)) return 'person';
  const isWord = countLetters(text) >= (hasCjk(text) ? 1 : 2) && !DATE.test(text);
  return isWord ? 'text' : 'noise';
}

function splitField(text: string): Field[] {
  const [, name, instructor, room] = INSTRUCTOR_AND_ROOM.exec(text) ?? [];
  if (name && instructor && room) {
    return [
      { text: name, kind: 'text' },
      { text: instructor, kind: 'person' },
      { text: room, kind: 'room' },
    ];
  }
  const [, head, tail] = TRAILING_PERSON.exec(text) ?? TRAILING_ROOM.exec(text) ?? [];
  const isSplit = head && tail && ['text', 'code'].includes(classifyField(head)) && head.length > 2;
  return isSplit
    ? [...splitField(head), { text: tail, kind: classifyField(tail) }]
    : [{ text, kind: classifyField(text) }];
}

function readRow({ text, box }: RecognizedLine): Row {
  const withoutTimes = removeClockTimes(text);
  const { weeks, rest } = extractWeeks(
    (withoutTimes === text
      ? text
      : withoutTimes.replace(/(^|\s)\(? *(?:[-~]|to) *\)?(\s|$)/, ' ')
    ).replace(PERIOD_HINT, ' '),
  );
  const fields = rest
    .split(FIELD_SEPARATOR)
    .map((part) => part.replace(/^[\s*,.:-]+|[\s*]+$|[([] *[)\]]/g, ''))
    .filter((part) => part !== '')
    .flatMap(splitField);
  return { text, box, fields, weeks };
}

function joinFragments(fragments: readonly RecognizedLine[]): RecognizedLine {
  const sorted = sortBy(fragments, ({ box }) => box.left);
  const left = Math.min(...sorted.map(({ box }) => box.left));
  const top = Math.min(...sorted.map(({ box }) => box.top));
  const right = Math.max(...sorted.map(({ box }) => box.left + box.width));
  const height = Math.max(...sorted.map(({ box }) => box.height));
  return {
    text: sorted.map(({ text }) => text).join(' '),
    box: { left, top, width: right - left, height },
  };
}

/** Orders the lines of a cell for reading, and joins the fragments of each printed row. */
export function readRows(lines: readonly RecognizedLine[]): Row[] {
  const getMiddle = ({ box }: RecognizedLine) => box.top + box.height / 2;
  return groupRuns(
    sortBy(lines, getMiddle),
    (previous, line) =>
      getMiddle(line) - getMiddle(previous) < Math.min(previous.box.height, line.box.height) / 2,
  ).flatMap((run) =>
    // Fragments far apart, such as a room and a teacher in two corners, are separate fields.
    groupRuns(
      sortBy(run, ({ box }) => box.left),
      (previous, { box }) => box.left - previous.box.left - previous.box.width < 1.5 * box.height,
    ).map((fragments) => readRow(joinFragments(fragments))),
  );
}

export function hasNameLine(lines: readonly RecognizedLine[]): boolean {
  return lines.some((line) =>
    readRow(line).fields.some(({ kind }) => kind === 'text' || kind === 'code'),
  );
}
