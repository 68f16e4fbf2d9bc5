import { decodeText } from '../decodeText';

const CARRIAGE_RETURN = 0x0d;
const LINE_FEED = 0x0a;
const SPACE = 0x20;
const TAB = 0x09;

/** Exporters fold lines by bytes, also inside a character, so unfolding comes before decoding. */
function unfoldLines(bytes: Uint8Array): Uint8Array {
  const unfolded = new Uint8Array(bytes.length);
  let length = 0;
  let start = 0;
  for (let end = bytes.indexOf(LINE_FEED); end >= 0; end = bytes.indexOf(LINE_FEED, end + 1)) {
    if (bytes[end + 1] !== SPACE && bytes[end + 1] !== TAB) continue;
    let keptEnd = end;
    while (bytes[keptEnd - 1] === CARRIAGE_RETURN) keptEnd -= 1;
    const kept = bytes.subarray(start, keptEnd);
    unfolded.set(kept, length);
    length += kept.length;
    start = end + 2;
  }
  unfolded.set(bytes.subarray(start), length);
  return unfolded.subarray(0, length + bytes.length - start);
}

/** Whether the line's property decides when its event takes place. */
export function isTimingLine(line: string): boolean {
  return /^(DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID)[;:]/i.test(line);
}

/** ical.js reads times and rules only in upper case and without spaces. */
function normalizeLine(line: string): string {
  if (!isTimingLine(line)) return line;
  const valueIndex = line.lastIndexOf(':');
  return line.slice(0, valueIndex) + line.slice(valueIndex).replaceAll(' ', '').toUpperCase();
}

/** The unfolded lines, without blank ones and empty rules. Throws `InvalidFileError`. */
export function listContentLines(bytes: Uint8Array): string[] {
  return decodeText(unfoldLines(bytes))
    .split(/[\r\n]+/)
    .map((line) => normalizeLine(line.trim()))
    .filter((line) => !/^(RRULE:)?$/i.test(line));
}
