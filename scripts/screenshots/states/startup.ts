import type { ScreenState } from '../state';

export const states: ScreenState[] = [
  {
    name: 'database-failed',
    route: '/',
    query: { fail: 'open' },
    expectedMessage: /unable to open database file/,
  },
  { name: 'not-found', route: '/no-such-screen', query: { sample: 'typical' } },
];
