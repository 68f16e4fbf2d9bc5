import {
  abbreviateName,
  getInitials,
  listMajorWords,
  listWordStems,
} from '@/domains/course/abbreviation';

import { measureText } from './textWidth';

/** The space for a text. `width` is in ems. */
export interface TextBox {
  width: number;
  lineCount: number;
}

export const ELLIPSIS = '…';
const MAX_INITIALS_LINE_COUNT = 2;
/** A narrower box always drops the word "Room", so that neighbouring blocks look alike. */
const MIN_FULL_ROOM_WIDTH = 5.3;
const CJK = '\\u2e80-\\u9fff\\uac00-\\ud7af\\uff00-\\uffef';
/** A line may end after a space, a hyphen, a slash or any CJK character. */
const UNBREAKABLE_RUN = new RegExp(`（?[${CJK}][），。、]? ?|[^ ${CJK}/-]+[/-]? ?|[/-] ?`, 'g');
const GENERIC_ROOM_WORD = /^(classroom|room|rm\.?|raum|salle|sala|aula) /i;
const ROOM_NUMBER = /[a-zà-ÿ]{0,3}[\d٠-٩][\w.٠-٩-]*/gi;

function splitIntoRuns(text: string): string[] {
  return text.replace(/\s+/g, ' ').match(UNBREAKABLE_RUN) ?? [];
}

/** A run that is wider than `width` gets a line of its own. */
function wrapLines(text: string, width: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const run of splitIntoRuns(text)) {
    if (line && measureText((line + run).trimEnd()) > width) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += run;
  }
  return [...lines, line.trimEnd()];
}

function wrapIfFitting(text: string | null | undefined, box: TextBox): string[] | null {
  if (!text) return null;
  if (measureText(text) <= box.width) return [text];
  const lines = wrapLines(text, box.width);
  const fits =
    lines.length <= box.lineCount && lines.every((line) => measureText(line) <= box.width);
  return fits ? lines : null;
}

function endWithEllipsis(line: string, width: number): string {
  const withoutLastWord = line.slice(0, Math.max(0, line.lastIndexOf(' ')));
  if (withoutLastWord && measureText(line + ELLIPSIS) > width)
    return endWithEllipsis(withoutLastWord, width);

  let kept = '';
  for (const glyph of line) {
    if (kept && measureText(kept + glyph + ELLIPSIS) > width) break;
    kept += glyph;
  }
  return kept.replace(/[ .]+$/, '') + ELLIPSIS;
}

/** The last resort: whatever does not fit gives way to an ellipsis. */
function truncateText(text: string, { width, lineCount }: TextBox): string[] {
  const lines = wrapLines(text, width);
  return lines.slice(0, lineCount).map((line, index) => {
    const hidesLines = index === lineCount - 1 && lines.length > lineCount;
    return hidesLines || measureText(line) > width ? endWithEllipsis(line, width) : line;
  });
}

/** Replaces each word by its shortest stem. */
function shortenAllWords(text: string): string {
  return listMajorWords(text)
    .map((word) => {
      const [stem] = listWordStems(word);
      return stem ? `${stem}.` : word;
    })
    .join(' ');
}

/** Replaces each word that is wider than `width` by its longest stem that fits, or its shortest. */
function shortenWideWords(text: string, width: number): string {
  return listMajorWords(text)
    .map((word) => {
      if (measureText(word) <= width) return word;
      const stems = listWordStems(word);
      const dottedStem = stems
        .map((stem) => `${stem}.`)
        .filter((stem) => measureText(stem) <= width)
        .at(-1);
      return dottedStem ?? stems[0] ?? word;
    })
    .join(' ');
}

/** Null for a box with enough lines that the name's first words say more than its initials. */
function fitAbbreviation(name: string, box: TextBox): string[] | null {
  if (box.lineCount > MAX_INITIALS_LINE_COUNT) return null;
  const initials = listMajorWords(name).length > 1 ? getInitials(name) : null;
  return wrapIfFitting(abbreviateName(name), box) ?? wrapIfFitting(initials, box);
}

/** The fullest form of a course's name that fits, as lines in which no word is split. */
export function fitName(name: string, ownAbbreviation: string | null, box: TextBox): string[] {
  return (
    wrapIfFitting(name, box) ??
    wrapIfFitting(ownAbbreviation, box) ??
    wrapIfFitting(shortenWideWords(name, box.width), box) ??
    wrapIfFitting(shortenAllWords(name), box) ??
    fitAbbreviation(name, box) ??
    truncateText(ownAbbreviation ?? shortenWideWords(name, box.width), box)
  );
}

/** Free text has no abbreviations that a reader would recognize, so it is only truncated. */
export function fitTitle(title: string, box: TextBox): string[] {
  return wrapIfFitting(title, box) ?? truncateText(title, box);
}

/** The fullest form of a room that fits. Its number is the last part to go. */
export function fitRoom(room: string, box: TextBox): string[] {
  const oneLine = { ...box, lineCount: 1 };
  return (
    (box.width >= MIN_FULL_ROOM_WIDTH ? wrapIfFitting(room, oneLine) : null) ??
    wrapIfFitting(room.replace(GENERIC_ROOM_WORD, ''), box) ??
    wrapIfFitting(shortenAllWords(room), oneLine) ??
    wrapIfFitting(room.match(ROOM_NUMBER)?.at(-1), oneLine) ??
    wrapIfFitting(listMajorWords(room)[0], oneLine) ??
    truncateText(room, oneLine)
  );
}
