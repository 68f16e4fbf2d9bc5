const HALF_DAY = 12 * 60;
/** Without am or pm, an hour before this one is in the afternoon. */
const EARLIEST_HOUR = 6;
/** After this time, a 12-hour axis that returns to 6 or 7 has reached the evening. */
const LATE_AFTERNOON = 15 * 60;

const PERIOD_OF_DAY = '上午|早上|午前|오전|中午|下午|晚上|午後|오후';
const MINUTES = '[0-5]\\d';
const MERIDIEM = ' ?([ap])\\.? ?m\\.?(?![a-z])';
const TIME = new RegExp(
  `(?:(${PERIOD_OF_DAY}) ?)?(2[0-4]|[01]?\\d)` +
    `(?: ?: ?(${MINUTES})(?::00(?!:))?|[.;h](${MINUTES})(?![./]\\d|\\.(?: |$))|` +
    ` ?(?:h(?![a-z\\d])|uhr|[点點時时시](?!限)(?: ?(${MINUTES})[分분]?)?)|(?=${MERIDIEM.replace('([ap])', '[ap]')}))` +
    `(?:${MERIDIEM}| ?(?:uhr|hrs?|h)(?![a-z]))?`,
  'gi',
);
const RANGE_SEPARATOR = /^ ?(?:[-~至到]+|to|bis|a|à)? ?$/i;
/** The "9" of "9-10:30" or "9-11am". */
const BARE_START = /(?:^|[ (])(\d{1,2}) ?(?:-|to) ?$/;

/** A time as printed. Without a meridiem it may be on either clock. */
export interface ClockTime {
  minutes: number;
  meridiem: 'am' | 'pm' | null;
}

export interface ClockTimeMatch extends ClockTime {
  startIndex: number;
  endIndex: number;
}

/** Minutes since midnight. */
export interface TimeRange {
  start: number;
  end: number;
}

function readMeridiem(prefix = '', suffix = ''): ClockTime['meridiem'] {
  if (/上午|早上|午前|오전|a/i.test(prefix + suffix)) return 'am';
  return prefix || suffix ? 'pm' : null;
}

/** Finds times such as "8:00", "8.00", "8h30", "8 AM" and "下午1点", also when fused together. */
export function findClockTimes(text: string): ClockTimeMatch[] {
  const times: ClockTimeMatch[] = [];
  for (const match of text.matchAll(TIME)) {
    const [whole, prefix, hours, colonMinutes, dotMinutes, cjkMinutes, suffix] = match;
    const before = text.slice(times.at(-1)?.endIndex ?? 0, match.index);
    // Without a colon, digits that follow a letter or a digit are a code such as "B2.15".
    if (colonMinutes === undefined && /[a-z\d.]$/i.test(before) && !/(to|bis)$/i.test(before))
      continue;
    const bareStart = times.length === 0 ? BARE_START.exec(before) : null;
    if (bareStart && Number(bareStart[1]) < 24 && Number(bareStart[1]) >= (suffix ? 1 : 7)) {
      const endIndex = bareStart.index + bareStart[0].search(/ ?(-|to)/);
      const minutes = Number(bareStart[1]) * 60;
      times.push({ minutes, meridiem: null, startIndex: bareStart.index, endIndex });
    }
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
export function getDialDistance(from: ClockTime, to: ClockTime): number {
  return (((to.minutes - from.minutes) % HALF_DAY) + HALF_DAY) % HALF_DAY;
}

/** Converts the times of one day, in printed order, to minutes since midnight. */
export function resolveClockTimes(times: readonly ClockTime[]): number[] {
  const isTwentyFourHour = times.some(({ minutes }) => minutes >= 13 * 60);
  let previous = -1;
  return times.map(({ minutes, meridiem }) => {
    const isAfternoon = meridiem
      ? meridiem === 'pm' && minutes < 11 * 60 + (previous >= LATE_AFTERNOON ? 60 : 0)
      : minutes < EARLIEST_HOUR * 60
        ? !isTwentyFourHour || previous >= HALF_DAY
        : !isTwentyFourHour && previous >= LATE_AFTERNOON && minutes < HALF_DAY;
    const isMidnight = meridiem === 'am' && minutes >= HALF_DAY && previous < 0;
    previous = minutes + (isAfternoon ? HALF_DAY : 0) - (isMidnight ? HALF_DAY : 0);
    return previous;
  });
}

/** Converts a time in a cell to the reading on either clock that is nearest to `expected`. */
export function resolveNear(time: ClockTime, expected: number | null): number {
  if (expected === null || time.meridiem || time.minutes >= HALF_DAY) {
    return resolveClockTimes([time])[0] ?? time.minutes;
  }
  return time.minutes + (expected - time.minutes > HALF_DAY / 2 ? HALF_DAY : 0);
}

/** Formats as "HH:mm", within 00:00 to 23:59. */
export function formatMinutes(minutes: number): string {
  const clamped = Math.max(0, Math.min(Math.round(minutes), 2 * HALF_DAY - 1));
  const pad = (value: number) => String(value).padStart(2, '0');
  return `${pad(Math.floor(clamped / 60))}:${pad(clamped % 60)}`;
}
