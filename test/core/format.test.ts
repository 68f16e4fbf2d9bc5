import { createFormatter } from '@/core/format';
import { setTimeZone } from '@/test/support/timeZones';

const settings = { temperatureUnit: 'celsius', timeZone: 'UTC' } as const;
const british = createFormatter({ ...settings, languageTag: 'en-GB', uses24HourClock: true });
const american = createFormatter({ ...settings, languageTag: 'en-US', uses24HourClock: false });

test('a 24-hour time is padded', () => {
  expect(british.formatTime(480)).toBe('08:00');
});

test.each([
  [0, '12:00 AM'],
  [720, '12:00 PM'],
  [1440, '12:00 AM'],
])('minute %i in 12-hour time is %s', (minute, expected) => {
  expect(american.formatTime(minute)).toBe(expected);
});

test('a 12-hour range within the morning says AM once', () => {
  expect(american.formatTimeRange({ startMinute: 480, endMinute: 580 })).toBe('8:00–9:40 AM');
});

test('a 12-hour range across noon says AM and PM', () => {
  expect(american.formatTimeRange({ startMinute: 660, endMinute: 780 })).toBe('11:00 AM–1:00 PM');
});

test('a 12-hour range from the morning to midnight says AM twice', () => {
  expect(american.formatTimeRange({ startMinute: 540, endMinute: 1440 })).toBe('9:00 AM–12:00 AM');
});

test('a date follows the order of the locale', () => {
  expect(american.formatDate('2027-01-20', 'short')).toBe('Jan 20');
});

test('a date keeps its day when the time zone changes under the formatter', () => {
  const formatter = createFormatter({ ...settings, languageTag: 'en-GB', uses24HourClock: true });
  formatter.formatDate('2027-01-19', 'short');

  setTimeZone('Asia/Tokyo');
  const text = formatter.formatDate('2027-01-20', 'short');
  setTimeZone('UTC');

  expect(text).toBe('20 Jan');
});

test('the day after today is Tomorrow', () => {
  expect(british.formatRelativeDate('2027-01-01', '2026-12-31')).toBe('Tomorrow');
});
