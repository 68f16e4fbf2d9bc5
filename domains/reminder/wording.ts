import { MINUTES_PER_DAY } from '@/core/dates';
import { formatCount, formatDuration } from '@/core/text';

/** "10 min", "1 h 30 min" or "2 days" */
export function formatLeadTime(minutesBefore: number): string {
  const isWholeDays = minutesBefore > 0 && minutesBefore % MINUTES_PER_DAY === 0;
  return isWholeDays
    ? formatCount(minutesBefore / MINUTES_PER_DAY, 'day')
    : formatDuration(minutesBefore);
}

/** "10 min before" or "At the start" */
export function describeLeadTime(minutesBefore: number): string {
  return minutesBefore === 0 ? 'At the start' : `${formatLeadTime(minutesBefore)} before`;
}
