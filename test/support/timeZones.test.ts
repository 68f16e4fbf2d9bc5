import { describeInTimeZones } from './timeZones';

describeInTimeZones(['America/Santiago'], () => {
  test('the day on which clocks go forward starts at 01:00', () => {
    expect(new Date(2027, 8, 5).getHours()).toBe(1);
  });
});

test('other tests run in UTC', () => {
  expect(new Date(2027, 8, 5).getTimezoneOffset()).toBe(0);
});
