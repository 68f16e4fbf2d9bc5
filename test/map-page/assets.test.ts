import { readFileSync, statSync } from 'node:fs';

import { buildMapPage } from '@/scripts/assets/buildMapPage';

// The comparison is a boolean because a diff of megabytes is unreadable.

test('the committed page is what `npm run assets:map` builds', () => {
  expect(readFileSync('assets/map/page.html', 'utf8') === buildMapPage()).toBe(true);
});

test('the page and the town list total at most 4 MB', () => {
  const byteCount = statSync('assets/map/page.html').size + statSync('assets/map/towns.tsv').size;
  expect(byteCount).toBeLessThanOrEqual(4_000_000);
});
