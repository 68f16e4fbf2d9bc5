import { listRemainingHours, listTravelTips } from '@/domains/weather/forecast';

const createInstant = (time) => new Date(`2026-09-07T${time}:00Z`);
const createHour = (time, values = {}) => ({
  time: createInstant(time).toISOString(),
  tempC: 15,
  precipProb: 0,
  code: 0,
  ...values,
});

describe('listTravelTips', () => {
  test.each([
    [{ precipProb: 50 }, ['umbrella']],
    [{ precipProb: 49 }, []],
    [{ tempC: 5 }, ['dressWarmly']],
    [{ tempC: 5.1 }, []],
    [{ tempC: 32 }, ['stayHydrated']],
    [{ tempC: 31.9 }, []],
  ])('%j in the hour before class gives %j', (values, expected) => {
    expect(
      listTravelTips([createHour('09:00', values)], createInstant('07:00'), createInstant('10:00')),
    ).toEqual(expected);
  });

  test('every tip that applies is listed', () => {
    const hours = [createHour('09:00', { precipProb: 80, tempC: 2 })];
    expect(listTravelTips(hours, createInstant('07:00'), createInstant('10:00'))).toEqual([
      'umbrella',
      'dressWarmly',
    ]);
  });

  test('rain before travel time or during the class gives no tip', () => {
    const rain = { precipProb: 90 };
    const hours = [createHour('08:00', rain), createHour('09:00'), createHour('10:00', rain)];
    expect(listTravelTips(hours, createInstant('07:00'), createInstant('10:00'))).toEqual([]);
  });

  test('travel time can span two forecast hours', () => {
    const hours = [createHour('09:00', { tempC: 4 }), createHour('10:00', { precipProb: 60 })];
    expect(listTravelTips(hours, createInstant('07:00'), createInstant('10:30'))).toEqual([
      'umbrella',
      'dressWarmly',
    ]);
  });

  test('rain in the part of travel time that has passed gives no tip', () => {
    const hours = [createHour('09:00', { precipProb: 90 }), createHour('10:00')];
    expect(listTravelTips(hours, createInstant('10:10'), createInstant('10:30'))).toEqual([]);
  });

  test('without a class the tips are for the coming hour', () => {
    const hours = [createHour('07:00', { tempC: 0 }), createHour('12:00', { precipProb: 90 })];
    expect(listTravelTips(hours, createInstant('07:00'), null)).toEqual(['dressWarmly']);
  });
});

test('the remaining hours start with the current one, in time order', () => {
  const hours = ['11:00', '09:00', '10:00'].map((time) => createHour(time));
  expect(listRemainingHours(hours, createInstant('10:59'))).toEqual([
    createHour('10:00'),
    createHour('11:00'),
  ]);
});
