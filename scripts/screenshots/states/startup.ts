import type { ScreenState } from '../state';

export const states: ScreenState[] = [
  {
    name: 'database-failed',
    route: '/',
    query: { fail: 'open' },
    expectedMessage: /unable to open database file/,
  },
  {
    name: 'error-boundary',
    route: '/',
    // Intl throws on a malformed language tag during the first render.
    query: { sample: 'typical', locale: 'not_a_locale' },
    expectedMessage: /RangeError|locale information|language tag/,
  },
  { name: 'not-found', route: '/no-such-screen', query: { sample: 'typical' } },
];
