import { act, fireEvent, screen } from '@testing-library/react-native';

import { WEATHER_CACHE_KEY } from '@/domains/weather/repository';
import { buildSchedule } from '@/test/builders/schedule';
import { createFakeServices, createFakeWeatherSource } from '@/test/fakes';
import { pressControl } from '@/test/support/controls';
import { advanceTimers, renderApp } from '@/test/support/renderApp';

const CAMPUS = { lat: 55.9214, lng: -3.1723 };
const HOME = { lat: 51.5074, lng: -0.1278 };

/** It is 07:00, and Math starts at 08:00. */
const createHours = (values = {}) =>
  Array.from({ length: 48 }, (_, offset) => ({
    time: new Date(2026, 8, 7, 6 + offset).toISOString(),
    tempC: 15,
    precipProb: 0,
    code: 3,
    ...values,
  }));

function createPhone({ hours = createHours(), ...options } = {}) {
  return createFakeServices({ weatherSource: createFakeWeatherSource(hours), ...options });
}

function storeCache(phone, ageMin, position = CAMPUS) {
  const fetchedAt = new Date(phone.clock.getNow().getTime() - ageMin * 60_000).toISOString();
  const cache = { ...position, fetchedAt, hours: createHours({ tempC: 9 }) };
  phone.keyValueStorage.items.set(WEATHER_CACHE_KEY, JSON.stringify(cache));
}

function openToday(phone, { courses = [{ name: 'Math', ...CAMPUS }], ...options } = {}) {
  return renderApp({ schedules: [buildSchedule({ courses })], services: phone, ...options });
}

const queryStrip = () => screen.queryByText(/^updated /);

describe('the cache', () => {
  test('acceptance check 10: offline, a 30-minute-old cache is shown with its age', async () => {
    const phone = createPhone();
    storeCache(phone, 30);
    phone.network.setConnected(false);
    await openToday(phone);
    expect(screen.getByLabelText('Cloudy, 9°')).toBeOnTheScreen();
    expect(screen.getByText('updated 30 min ago')).toBeOnTheScreen();
  });

  test('spares a request after a restart within the hour', async () => {
    const app = await openToday(createPhone());
    await app.advanceMinutes(59);
    await app.restart();
    expect(app.weatherSource.requests).toHaveLength(1);
  });

  test('is replaced when it is an hour old', async () => {
    const phone = createPhone();
    storeCache(phone, 59);
    const app = await openToday(phone);
    await app.advanceMinutes(1);
    expect(queryStrip()).toHaveTextContent('updated just now');
  });

  test('is not shown for a distant location', async () => {
    const phone = createPhone();
    storeCache(phone, 30, HOME);
    phone.network.setConnected(false);
    await openToday(phone);
    expect(queryStrip()).toBeNull();
  });

  test('is replaced when it is unreadable', async () => {
    const phone = createPhone();
    phone.keyValueStorage.items.set(WEATHER_CACHE_KEY, '{"hours":');
    await openToday(phone);
    expect(queryStrip()).toHaveTextContent('updated just now');
  });
});

describe('a failing source', () => {
  test('leaves an old cache on screen', async () => {
    const phone = createPhone();
    storeCache(phone, 130);
    phone.weatherSource.setBehavior('refuse');
    await openToday(phone);
    expect(queryStrip()).toHaveTextContent('updated 2 h ago');
  });

  test('hides the strip when there is no cache', async () => {
    const phone = createPhone();
    phone.weatherSource.setBehavior('refuse');
    await openToday(phone);
    expect(queryStrip()).toBeNull();
  });

  test('is tried again after five minutes', async () => {
    const phone = createPhone();
    phone.weatherSource.setBehavior('refuse');
    const app = await openToday(phone);
    phone.weatherSource.setBehavior('reply');
    await app.advanceMinutes(5);
    expect(queryStrip()).toHaveTextContent('updated just now');
  });

  test('is first asked when the connection returns', async () => {
    const phone = createPhone();
    phone.network.setConnected(false);
    await openToday(phone);
    expect(phone.weatherSource.requests).toEqual([]);
    act(() => phone.network.setConnected(true));
    await advanceTimers();
    expect(queryStrip()).toHaveTextContent('updated just now');
  });
});

describe('the location', () => {
  test('is the next class’s, rounded to two decimals', async () => {
    const phone = createPhone({ permission: 'granted' });
    phone.location.setPosition(HOME);
    await openToday(phone);
    expect(phone.weatherSource.requests).toEqual([{ lat: 55.92, lng: -3.17 }]);
  });

  test('is the phone’s when the class has none', async () => {
    const phone = createPhone({ permission: 'granted' });
    phone.location.setPosition(HOME);
    await openToday(phone, { courses: [{ name: 'Math' }] });
    expect(phone.weatherSource.requests).toEqual([{ lat: 51.51, lng: -0.13 }]);
  });

  test('is another course’s when the permission is denied too', async () => {
    const phone = createPhone({ permission: 'denied' });
    await openToday(phone, {
      courses: [{ name: 'Math' }, { name: 'Art', ...CAMPUS, sessions: [{ weekday: 2 }] }],
    });
    expect(phone.weatherSource.requests).toEqual([{ lat: 55.92, lng: -3.17 }]);
  });

  test('leads to the phone’s settings when only a denied permission could give one', async () => {
    const app = await openToday(createPhone({ permission: 'denied' }), {
      courses: [{ name: 'Math' }],
    });
    await pressControl(/^Allow location access/);
    expect(app.links.opened).toEqual([{ target: 'settings' }]);
  });

  test('is no longer asked for once the student dismisses the request', async () => {
    await openToday(createPhone(), { courses: [{ name: 'Math' }] });
    await pressControl('Turn off weather');
    expect(screen.queryByRole('button', { name: /^Use my location/ })).toBeNull();
  });

  test('prompts for the permission only after a tap', async () => {
    const phone = createPhone();
    phone.location.setPosition(HOME);
    await openToday(phone, { courses: [{ name: 'Math' }] });
    expect(phone.location.getPromptCount()).toBe(0);
    await pressControl(/^Use my location/);
    expect(queryStrip()).toBeOnTheScreen();
  });
});

describe('the card', () => {
  test('shows every tip that applies', async () => {
    await openToday(createPhone({ hours: createHours({ tempC: 5, precipProb: 50 }) }));
    expect(screen.getByText('Take an umbrella')).toBeOnTheScreen();
    expect(screen.getByText('Dress warmly')).toBeOnTheScreen();
  });

  test('says when a tip is for tomorrow’s class', async () => {
    const phone = createPhone({ hours: createHours({ tempC: 32 }), now: new Date(2026, 8, 7, 20) });
    await openToday(phone, { courses: [{ name: 'Math', ...CAMPUS, sessions: [{ weekday: 2 }] }] });
    expect(screen.getByText('for 08:00 tomorrow')).toBeOnTheScreen();
  });

  test('uses Fahrenheit where the phone does', async () => {
    await openToday(createPhone({ locale: { temperatureUnit: 'fahrenheit' } }));
    expect(screen.getByLabelText('Cloudy, 59°')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('with the switch off, nothing is requested', async () => {
    const app = await openToday(createPhone(), { url: '/settings' });
    fireEvent.press(screen.getByRole('switch', { name: 'Weather' }));
    await advanceTimers();
    await app.restart('/');
    expect(app.weatherSource.requests).toEqual([]);
  });

  test('without a source, Today offers no location prompt', async () => {
    await openToday(createPhone({ weatherSource: null }), { courses: [{ name: 'Math' }] });
    expect(screen.queryByRole('button', { name: /^Use my location/ })).toBeNull();
  });

  test('without a source, Settings says why', async () => {
    await openToday(createPhone({ weatherSource: null }), { url: '/settings' });
    expect(screen.getByText(/has no weather service/)).toBeOnTheScreen();
  });
});
