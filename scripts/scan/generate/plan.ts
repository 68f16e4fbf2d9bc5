import { toClockTime } from '@/core/dates';

import { LANGUAGES, type Language } from './languages';
import type { Random } from './random';

const PALETTES = [
  ['#fde2e4', '#e2ece9', '#dfe7fd', '#fff1c1', '#eadcf8'],
  ['#3f72c4', '#c9524a', '#2e8b6a', '#8759b3', '#b36b12'],
  ['#dbe9ff'],
  ['#2f6fb5'],
];
const THEMES = [
  { background: '#ffffff', text: '#111111', ruling: '#222222', stripe: '#eeeeee' },
  { background: '#ffffff', text: '#222222', ruling: '#dddddd', stripe: '#f4f6f8' },
  { background: '#f7f5ef', text: '#333333', ruling: '#b9b4a6', stripe: '#ebe7db' },
  { background: '#16181d', text: '#e8e8e8', ruling: '#343842', stripe: '#20232b' },
];

export interface PlannedSession {
  name: string;
  rows: string[];
  weekday: number;
  slotIndex: number;
  slotCount: number;
  color: string;
  textColor: string;
}

/** The content of a timetable, apart from its layout. */
export interface Plan {
  language: Language;
  theme: (typeof THEMES)[number];
  days: { weekday: number; label: string }[];
  slots: { start: number; end: number }[];
  /** The index of the slot after the lunch break, if the table has one. */
  lunchIndex: number | null;
  sessions: PlannedSession[];
  formatTime(minutes: number): string;
}

function planDays(random: Random, locale: string): Plan['days'] {
  const format = new Intl.DateTimeFormat(locale, {
    weekday: random.pickOne(['long', 'short']),
    timeZone: 'UTC',
  });
  const weekdays = random.pickOne(['12345', '12345', '123456', '1234567', '7123456']);
  const [isUppercase, hasDates] = [random.getChance(0.3), random.getChance(0.3)];
  return Array.from(weekdays, Number).map((weekday, index) => {
    const name = format.format(Date.UTC(2024, 0, weekday));
    return {
      weekday,
      label: (isUppercase ? name.toUpperCase() : name) + (hasDates ? `<br>9/${14 + index}` : ''),
    };
  });
}

function planTimeFormat(random: Random, locale: string): Plan['formatTime'] {
  const formatTwelveHour = (minutes: number) =>
    `${Math.floor(minutes / 60) % 12 || 12}${toClockTime(minutes).slice(2)}`;
  const formatWith = (separator: string) => (minutes: number) =>
    toClockTime(minutes).replace(':', separator);
  if (locale !== 'en')
    return formatWith(random.pickOne([':', { de: '.', fr: 'h' }[locale] ?? ':']));
  return random.pickOne([
    toClockTime,
    formatTwelveHour,
    (minutes) => `${formatTwelveHour(minutes)} ${minutes < 720 ? 'AM' : 'PM'}`,
    (minutes) => formatTwelveHour(minutes).replace(':', '.'),
  ]);
}

/** `stepMinutes` gives equal slots without breaks; null gives school periods. */
export function planTimetable(random: Random, stepMinutes: number | null): Plan {
  const language = random.pickOne(LANGUAGES);
  const pickText = (list: string) => random.pickOne(list.split('|'));
  const slotCount = stepMinutes === 30 ? random.getInteger(14, 20) : random.getInteger(6, 10);
  const lunchIndex = stepMinutes === null && random.getChance(0.4) ? 4 : null;
  const duration = stepMinutes ?? random.pickOne([45, 50, 60]);
  const pitch = stepMinutes ?? duration + random.pickOne([0, 5, 10]);
  const firstStart = random.pickOne([480, 540]);
  const slots = Array.from({ length: slotCount }, (_, index) => {
    const start =
      firstStart + index * pitch + (lunchIndex !== null && index >= lunchIndex ? 60 : 0);
    return { start, end: start + duration };
  });
  const days = planDays(random, language.locale);
  const palette = random.pickOne(PALETTES);
  // n: name, r: room, t: teacher, w: weeks.
  const fieldOrder = random.pickOne(['n', 'nr', 'nr', 'ntr', 'nrt', 'nt', 'rn', 'nrw']);
  const courses = language.courses.split('|').map((name, index) => {
    const fields: Record<string, string> = {
      n: name,
      r: pickText(language.rooms),
      t: pickText(language.teachers),
      w: pickText(language.weeks),
    };
    const color = palette[index % palette.length] ?? '';
    return {
      name,
      rows: Array.from(fieldOrder, (key) => fields[key] ?? ''),
      color,
      textColor: /^#[d-f]/.test(color) ? '#111' : '#fff',
    };
  });

  const density = random.pickOne([0.25, 0.5, 0.9]);
  const sessions: PlannedSession[] = [];
  for (const { weekday } of days.filter((day) => day.weekday <= 5)) {
    for (let slotIndex = 0; slotIndex < slotCount; slotIndex++) {
      const limit = lunchIndex !== null && slotIndex < lunchIndex ? lunchIndex : slotCount;
      const length = stepMinutes === 30 ? random.getInteger(2, 5) : random.pickOne([1, 1, 2, 2, 3]);
      if (!random.getChance(density) || slotIndex + length > limit) continue;
      const course = random.pickOne(courses.filter(({ name }) => name !== sessions.at(-1)?.name));
      sessions.push({ ...course, weekday, slotIndex, slotCount: length });
      slotIndex += length - 1;
    }
  }
  return {
    language,
    theme: random.pickOne(THEMES),
    days,
    slots,
    lunchIndex,
    sessions,
    formatTime: planTimeFormat(random, language.locale),
  };
}
