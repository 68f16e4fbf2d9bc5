import ICAL from 'ical.js';

import { InvalidFileError } from '../parseResult';
import { PROBLEMS } from '../problems';
import { listContentLines } from './contentLines';
import { MALFORMED_LINE_PROPERTY } from './properties';

/** RFC 7265: a name, properties and subcomponents. */
type JCalComponent = [name: string, properties: unknown[], components: JCalComponent[]];

const DELIMITER_PATTERN = /^(BEGIN|END):([A-Z][\w-]*)$/i;
const TOP_LEVEL_NAMES = ['vevent', 'vtodo', 'vtimezone'];
/** Each costs an exception, so this bounds the time that a file of junk takes. */
const MAX_MALFORMED_LINE_COUNT = 10_000;

/**
 * Joins the file's VCALENDARs, since it may have several. ical.js gets one line at a time, because
 * it refuses a whole file for one malformed line. Throws `InvalidFileError`.
 */
export function parseCalendar(bytes: Uint8Array): ICAL.Component {
  const calendar: JCalComponent = ['vcalendar', [], []];
  const openComponents: JCalComponent[] = [];
  const getCurrentComponent = () => openComponents.at(-1) ?? calendar;
  let malformedLineCount = 0;

  function beginComponent(name: string) {
    // These never nest, so each also ends a component that lacks its END line.
    if (TOP_LEVEL_NAMES.includes(name)) openComponents.length = 0;
    const component: JCalComponent = [name, [], []];
    getCurrentComponent()[2].push(component);
    openComponents.push(component);
  }

  function endComponent(name: string) {
    const index = openComponents.findLastIndex(([openName]) => openName === name);
    if (index < 0) throw new InvalidFileError(PROBLEMS.damagedCalendar);
    openComponents.length = index;
  }

  function parseProperty(line: string): unknown {
    try {
      return ICAL.parse.property(line);
    } catch (cause) {
      malformedLineCount += 1;
      if (malformedLineCount > MAX_MALFORMED_LINE_COUNT) {
        throw new InvalidFileError(PROBLEMS.damagedCalendar, { cause });
      }
      return [MALFORMED_LINE_PROPERTY, {}, 'text', line];
    }
  }

  const lines = listContentLines(bytes);
  const lastDelimiter = lines.findLast((line) => DELIMITER_PATTERN.test(line));
  if (lastDelimiter?.toUpperCase() !== 'END:VCALENDAR') throw new InvalidFileError(PROBLEMS.cutOff);

  for (const line of lines) {
    const [, keyword, name] = DELIMITER_PATTERN.exec(line)?.map((part) => part.toLowerCase()) ?? [];
    if (!name) getCurrentComponent()[1].push(parseProperty(line));
    else if (name === 'vcalendar') openComponents.length = 0;
    else if (keyword === 'begin') beginComponent(name);
    else endComponent(name);
  }
  return new ICAL.Component(calendar);
}
