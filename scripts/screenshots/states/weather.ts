import type { Page } from 'playwright-core';

import type { ScreenState } from '../state';

const OFFLINE_CACHE = {
  lat: 55.92,
  lng: -3.17,
  fetchedAt: '2027-01-13T07:30:00Z',
  hours: [8, 9, 10, 11, 12, 13].map((hour) => ({
    time: new Date(Date.UTC(2027, 0, 13, hour)).toISOString(),
    tempC: hour - 12,
    precipProb: 70,
    code: 73,
  })),
};

/** With large text, Today opens scrolled past the strip. */
const scrollToStrip = (page: Page) =>
  page
    .getByLabel(/^Weather$|^Use my location/)
    .evaluate((strip) => strip.scrollIntoView({ block: 'center' }));

export const states: ScreenState[] = [
  {
    name: 'fahrenheit',
    route: '/',
    steps: scrollToStrip,
    query: { sample: 'typical', now: '2027-01-14T07:00', locale: 'en-US' },
  },
  {
    name: 'offline-with-two-tips',
    route: '/',
    steps: scrollToStrip,
    query: {
      sample: 'typical',
      now: '2027-01-13T08:00',
      offline: true,
      storage: { weatherCache: OFFLINE_CACHE },
    },
  },
  {
    name: 'needs-location',
    route: '/',
    steps: scrollToStrip,
    query: { sample: 'large', now: '2027-01-13T06:00', undetermined: 'location' },
  },
  {
    name: 'settings-without-source',
    route: '/settings',
    query: { sample: 'typical', weather: 'none' },
    steps: (page) => page.getByText('no weather service').scrollIntoViewIfNeeded(),
  },
];
