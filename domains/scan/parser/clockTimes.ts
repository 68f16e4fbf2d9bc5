const HALF_DAY = 12 * 60;
/** Without am or pm, an hour before this one is in the afternoon. */
const EARLIEST_HOUR = 6;
/** After this time, a 12-hour axis that returns to 6 or 7 has reached the evening. */
const LATE_AFTERNOON = 15 * 60;

const PERIOD_OF_DAY = '(?:(上午|早上|午前|오전|中午|下午|晚上|午後|오후) ?)?';
const HOURS = '(2[0-4]|[01]?\\d)';
const MINUTES = '([0-5]\\d)';
const MERIDIEM_END = '\\.? ?m\\.?(?![a-z])';
const AFTER_HOURS = [
  // "8:30" or "8:30:00"
  ` ?: ?${MINUTES}(?::00(?!:))?`,
  // "8.30" or "8h30", but not the dates "8.10.26" and "8.10."
  `[.;h]${MINUTES}(?![./]\\d|\\.(?: |$))`,
  // "8h", "8 Uhr" or "8点30分"
  ` ?(?:h(?![a-z\\d])|uhr|[点點時时시](?![限間间])(?: ?${MINUTES}[分분]?)?)`,
  // "8 AM"
  `(?= ?[ap]${MERIDIEM_END})`,
].join('|');
const SUFFIX = `(?: ?([ap])${MERIDIEM_END}| ?(?:uhr|hrs?|h)(?![a-z]))?`;
const TIME = new RegExp(`${PERIOD_OF_DAY}${HOURS}(?:${AFTER_HOURS})${SUFFIX}`, 'gi');
const RANGE_SEPARATOR = /^ ?(?:[-~至到]+|to|bis|a|à)? ?$/i;
/** The "9" of "9-10:30" or "9-11am". */
const BARE_START = /(?:^|[ (])(\d{1,2}) ?(?:-|to) ?$/;

/** A time as printed. Without a meridiem it may be on either clock. */
export interface PrintedTime {
  minutes: number;
  meridiem: 'am' | 'pm' | null;
}

export interface PrintedTimeMatch extends PrintedTime {
  startIndex: number;
  endIndex: number;
}

function readMeridiem(prefix = '', suffix = ''): PrintedTime['meridiem'] {
  if (/上午|早上|午前|오전|a/i.test(prefix + suffix)) return 'am';
  return prefix || suffix ? 'pm' : null;
}

/** Reads the bare hour that starts a range, from the text before the range's end time. */
function findBareStart(before: string, hasMeridiem: boolean): PrintedTimeMatch[] {
  const match = BARE_START.exec(before);
  const hours = Number(match?.[1]);
  // Without a meridiem, a small number before a time is more likely a period number.
  if (!match || hours >= 24 || hours < (hasMeridiem ? 1 : EARLIEST_HOUR + 1)) return [];
  const endIndex = match.index + match[0].search(/ ?(-|to)/);
  return [{ minutes: hours * 60, meridiem: null, startIndex: match.index, endIndex }];
}

/** Finds times such as "8:00", "8.00", "8h30", "8 AM" and "下午1点", also when fused together. */
export function findClockTimes(text: string): PrintedTimeMatch[] {
  const times: PrintedTimeMatch[] = [];
  for (const match of text.matchAll(TIME)) {
    const [whole, prefix, hours, colonMinutes, dotMinutes, cjkMinutes, suffix] = match;
    const before = text.slice(times.at(-1)?.endIndex ?? 0, match.index);
    // Without a colon, digits that follow a letter or a digit are a code such as "B2.15".
    if (colonMinutes === undefined && /[a-z\d.]$/i.test(before) && !/(to|bis)$/i.test(before))
      continue;
    if (times.length === 0) times.push(...findBareStart(before, suffix !== undefined));
    times.push({
      minutes: Number(hours) * 60 + Number(colonMinutes ?? dotMinutes ?? cjkMinutes ?? 0),
      meridiem: readMeridiem(prefix, suffix),
      startIndex: match.index,
      endIndex: match.index + whole.length,
    });
  }
  return times;
}

export function isRangeSeparator(text: string): boolean {
  return RANGE_SEPARATOR.test(text);
}

/** The forward distance on a 12-hour dial, which needs no meridiem. */
export function getDialDistance(from: PrintedTime, to: PrintedTime): number {
  return (((to.minutes - from.minutes) % HALF_DAY) + HALF_DAY) % HALF_DAY;
}

function needsHalfDay(
  { minutes, meridiem }: PrintedTime,
  previous: number,
  isTwentyFourHour: boolean,
): boolean {
  if (minutes >= HALF_DAY || meridiem === 'am') return false;
  // "11:00 PM" among the morning's times is a common typing error.
  if (meridiem === 'pm') return minutes < HALF_DAY - 60 || previous >= LATE_AFTERNOON;
  if (minutes < EARLIEST_HOUR * 60) return !isTwentyFourHour || previous >= HALF_DAY;
  return !isTwentyFourHour && previous >= LATE_AFTERNOON;
}

/** Converts the times of one day, in printed order, to minutes since midnight. */
export function resolveClockTimes(times: readonly PrintedTime[]): number[] {
  const isTwentyFourHour = times.some(({ minutes }) => minutes >= HALF_DAY + 60);
  let previous = -1;
  return times.map((time, index) => {
    const isMidnight =
      index === 0 && times.length > 1 && time.meridiem === 'am' && time.minutes >= HALF_DAY;
    const shift = needsHalfDay(time, previous, isTwentyFourHour) ? HALF_DAY : 0;
    previous = isMidnight ? time.minutes - HALF_DAY : time.minutes + shift;
    return previous;
  });
}

/** Converts a time in a cell to the reading on either clock that is nearest to `expected`. */
export function resolveNear(time: PrintedTime, expected: number | null): number {
  if (expected === null || time.meridiem || time.minutes >= HALF_DAY) {
    return resolveClockTimes([time])[0] ?? time.minutes;
  }
  return time.minutes + (expected - time.minutes > HALF_DAY / 2 ? HALF_DAY : 0);
}
