import {
  addDays,
  countDaysBetween,
  type DateRange,
  type IsoDate,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toClockTime,
} from './dates';
import type { LocaleSettings } from './services/locale';

const DATE_STYLES = {
  /** "20 Jan" */
  short: { day: 'numeric', month: 'short' },
  /** "Wed 20 Jan" */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** "Wednesday 20 Jan" */
  long: { weekday: 'long', day: 'numeric', month: 'short' },
  /** "Wed 20 Jan 2027" */
  withYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short' },
  weekdayShort: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_MONDAY = '2024-01-01';

/** Words dates and times in the phone's locale and 12- or 24-hour setting. */
export interface Formatter {
  /** "08:00" or "8:00 AM" */
  formatTime(minute: number): string;
  /** "8:00", without AM or PM, for the grid's axis. */
  formatCompactTime(minute: number): string;
  formatTimeRange(span: { startMinute: number; endMinute: number }): string;
  formatDate(date: IsoDate, style?: DateStyle): string;
  formatDateRange(range: DateRange): string;
  /** "Today", "Tomorrow" or the date in `style`. */
  formatRelativeDate(date: IsoDate, today: IsoDate, style?: DateStyle): string;
  formatWeekday(weekday: number, width?: 'short' | 'long'): string;
}

function countHalfDays(minute: number): number {
  return Math.floor(minute / (MINUTES_PER_DAY / 2));
}

export function createFormatter({ languageTag, uses24HourClock }: LocaleSettings): Formatter {
  // Creating and calling an Intl formatter crosses into native code, so both are cached.
  const dateFormats = new Map<DateStyle, Intl.DateTimeFormat>();
  const dateTexts = new Map<string, string>();

  // In UTC, because after a change of time zone Hermes's `Date` and `Intl` disagree until a restart.
  function formatDate(date: IsoDate, style: DateStyle = 'medium'): string {
    const format =
      dateFormats.get(style) ??
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    dateFormats.set(style, format);
    const text = dateTexts.get(date + style) ?? format.format(Date.parse(date));
    dateTexts.set(date + style, text);
    return text;
  }

  function formatCompactTime(minute: number): string {
    const hours = Math.floor(minute / MINUTES_PER_HOUR);
    const shownHours = uses24HourClock ? hours : hours % 12 || 12;
    return `${shownHours}${toClockTime(minute).slice(2)}`;
  }

  function formatTime(minute: number): string {
    if (uses24HourClock) return toClockTime(minute);
    return `${formatCompactTime(minute)} ${countHalfDays(minute) % 2 === 0 ? 'AM' : 'PM'}`;
  }

  return {
    formatTime,
    formatCompactTime,
    formatDate,
    formatTimeRange({ startMinute, endMinute }) {
      const sharesDayPeriod =
        !uses24HourClock && countHalfDays(startMinute) === countHalfDays(endMinute);
      const start = sharesDayPeriod ? formatCompactTime(startMinute) : formatTime(startMinute);
      return `${start}–${formatTime(endMinute)}`;
    },
    formatDateRange({ start, end }) {
      if (start === end) return formatDate(start);
      return `${formatDate(start, 'short')} – ${formatDate(end, 'short')}`;
    },
    formatRelativeDate(date, today, style) {
      const dayCount = countDaysBetween(today, date);
      if (dayCount === 0) return 'Today';
      return dayCount === 1 ? 'Tomorrow' : formatDate(date, style);
    },
    formatWeekday(weekday, width = 'long') {
      const date = addDays(REFERENCE_MONDAY, weekday - 1);
      return formatDate(date, width === 'long' ? 'weekdayLong' : 'weekdayShort');
    },
  };
}
