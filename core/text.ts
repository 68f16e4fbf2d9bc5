import { MINUTES_PER_HOUR } from './dates';

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** "45 min", "2 h" or "2 h 8 min" */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "1 course" or "3 courses" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B and C", or past `maxCount` names "A, B, C and 2 more" */
export function formatList(names: readonly string[], maxCount = 4): string {
  const parts =
    names.length > maxCount
      ? [...names.slice(0, maxCount - 1), `${names.length - maxCount + 1} more`]
      : names;
  if (parts.length <= 1) return parts.join('');
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  const text = parts.filter(Boolean).join(' · ');
  // An Arabic or Hebrew room would turn the line around and show "10:05–09:20".
  return RIGHT_TO_LEFT_LETTER.test(text) ? LEFT_TO_RIGHT_MARK + text : text;
}
