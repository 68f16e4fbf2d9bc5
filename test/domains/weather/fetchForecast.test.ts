import { fetchForecast } from '@/domains/weather/fetchForecast';
import { createFakeClock } from '@/test/fakes/clock';
import { createFakeWeatherSource } from '@/test/fakes/weatherSource';

const CAMPUS = { lat: 55.92, lng: -3.17 };
const clock = createFakeClock(new Date('2026-09-07T10:30:00Z'));
const createHour = (time) => ({
  time: `2026-09-07T${time}:00Z`,
  tempC: 15,
  precipProb: 0,
  code: 0,
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a reply is stamped with the time and keeps only the remaining hours', async () => {
  const source = createFakeWeatherSource([createHour('09:00'), createHour('10:00')]);
  expect(await fetchForecast(source, CAMPUS, clock, new AbortController())).toEqual({
    ...CAMPUS,
    fetchedAt: '2026-09-07T10:30:00.000Z',
    hours: [createHour('10:00')],
  });
});

test('a reply whose hours are all past is a failure', async () => {
  const source = createFakeWeatherSource([createHour('09:00')]);
  expect(await fetchForecast(source, CAMPUS, clock, new AbortController())).toBeNull();
});

test('a slow source is aborted after 8 seconds', async () => {
  const source = createFakeWeatherSource();
  source.setBehavior('hang');
  const controller = new AbortController();
  const forecast = fetchForecast(source, CAMPUS, clock, controller);

  await jest.advanceTimersByTimeAsync(7999);
  expect(controller.signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(1);
  expect(await forecast).toBeNull();
});
