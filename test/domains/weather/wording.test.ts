import {
  formatForecastAge,
  formatTemperature,
  getWeatherCondition,
} from '@/domains/weather/wording';

test.each([
  [7.4, 'celsius', '7°'],
  [-0.4, 'celsius', '0°'],
  [-3, 'celsius', '−3°'],
  [5, 'fahrenheit', '41°'],
])('%d °C in %s reads as %s', (tempC, unit, expected) => {
  expect(formatTemperature(tempC, unit)).toBe(expected);
});

test.each([
  ['10:00', 'updated just now'],
  ['10:30', 'updated 30 min ago'],
  ['12:59', 'updated 2 h ago'],
])('a forecast from 10:00 reads at %s as %j', (time, expected) => {
  const now = new Date(`2026-09-07T${time}:00Z`);
  expect(formatForecastAge('2026-09-07T10:00:00Z', now)).toBe(expected);
});

test.each([
  [0, 'Clear'],
  [2, 'Partly cloudy'],
  [3, 'Cloudy'],
  [45, 'Fog'],
  [53, 'Drizzle'],
  [61, 'Rain'],
  [75, 'Snow'],
  [80, 'Rain'],
  [85, 'Snow'],
  [95, 'Thunderstorm'],
])('WMO code %d is %s', (code, expected) => {
  expect(getWeatherCondition(code)).toBe(expected);
});
