import { formatCount, formatDuration, formatList, joinDetails } from '@/core/text';

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [128, '2 h 8 min'],
])('%i minutes read "%s"', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

test('a count of one takes the singular', () => {
  expect(formatCount(1, 'class', 'classes')).toBe('1 class');
});

test('a list past maxCount counts the remaining names', () => {
  expect(formatList(['A', 'B', 'C', 'D', 'E'])).toBe('A, B, C and 2 more');
});

test('details with a right-to-left room stay left to right', () => {
  expect(joinDetails('09:20–10:05', 'قاعة')).toBe('\u200e09:20–10:05 · قاعة');
});
