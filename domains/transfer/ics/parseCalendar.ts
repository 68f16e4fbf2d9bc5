import ICAL from 'ical.js';

import { decodeText } from '../decodeText';
import { InvalidFileError } from '../parseResult';
import { PROBLEMS } from '../problems';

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
    const kept = bytes.subarray(start, bytes[end - 1] === CARRIAGE_RETURN ? end - 1 : end);
    unfolded.set(kept, length);
    length += kept.length;
    start = end + 2;
  }
  unfolded.set(bytes.subarray(start), length);
  return unfolded.subarray(0, length + bytes.length - start);
}

function parseComponent(text: string): ICAL.Component {
  try {
    return ICAL.Component.fromString(text);
  } catch (cause) {
    throw new InvalidFileError(PROBLEMS.damagedCalendar, { cause });
  }
}

/** Joins the file's VCALENDARs, since it may have several. Throws `InvalidFileError`. */
export function parseCalendar(bytes: Uint8Array): ICAL.Component {
  const text = decodeText(unfoldLines(bytes)).trim();
  if (!/END:VCALENDAR$/i.test(text.slice(-20))) throw new InvalidFileError(PROBLEMS.cutOff);
  const body = text.replace(/^(BEGIN|END):VCALENDAR[ \t]*$/gim, '');
  const calendar = parseComponent(`BEGIN:VCALENDAR\n${body}\nEND:VCALENDAR`);
  // ical.js lets a stray END close the calendar, and then returns a list of components.
  if (calendar.name !== 'vcalendar') throw new InvalidFileError(PROBLEMS.damagedCalendar);
  return calendar;
}
