import { describeWeeks } from '@/domains/course/weeks';

test.each([
  [[1, 2, 3, 4, 5, 6], 'Every week'],
  [[1, 3, 5], 'Odd weeks'],
  [[2, 4, 6], 'Even weeks'],
  [[4], 'Week 4'],
  [[1, 3], 'Weeks 1 and 3'],
  [[1, 2, 3, 5, 6], 'Weeks 1–3, 5 and 6'],
])('weeks %j of 6 read "%s"', (weeks, expected) => {
  expect(describeWeeks(weeks, 6)).toBe(expected);
});
