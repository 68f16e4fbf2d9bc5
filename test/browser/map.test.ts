import { openApp } from './harness';

const SUNDAY = '2027-01-17T10:00';
const THURSDAY = '2027-01-14T08:30';

async function openMap(query, variantName?) {
  const page = await openApp('/map', query, variantName);
  const map = page.frameLocator('iframe');
  await map.locator('.pin').first().waitFor();
  return { page, map };
}

function listOverlaps(map) {
  return map.locator('.label, .pin, .walk, .obstacle').evaluateAll((elements) =>
    elements.flatMap((element, index) => {
      const rect = element.getBoundingClientRect();
      return elements
        .slice(index + 1)
        .filter((other) => {
          const { left, right, top, bottom } = other.getBoundingClientRect();
          return left < rect.right && rect.left < right && top < rect.bottom && rect.top < bottom;
        })
        .map((other) => [element.textContent, other.textContent]);
    }),
  );
}

test.each(['light-390', 'dark-360'])(
  'in %s every course is named and no labels overlap',
  async (variantName) => {
    const { map } = await openMap({ sample: 'typical', now: SUNDAY }, variantName);
    expect((await map.locator('.entry strong').allTextContents()).sort()).toEqual([
      'Academic Writing',
      'Chemistry Lab',
      'Data Structures and Algorithms',
      'Linear Algebra',
      'Microeconomics',
      'Organic Chemistry',
    ]);
    expect(await listOverlaps(map)).toEqual([]);
  },
);

test('today’s route has numbered pins and walking minutes that do not overlap', async () => {
  const { map } = await openMap({ sample: 'typical', now: THURSDAY });
  expect(await map.locator('.pin').allTextContents()).toEqual(['1', '2', '3']);
  expect(await map.locator('.walk').allTextContents()).toEqual(['~7 min', '~2 min']);
  expect(await listOverlaps(map)).toEqual([]);
});

test('names with markup are shown as text', async () => {
  const { map } = await openMap({ sample: 'edge-cases', now: SUNDAY });
  expect(await map.locator('.entry > *').allTextContents()).toEqual([
    `R&D <b>"Studio"</b>; it's \\ fun, 🎨`,
    '</script> Hall',
  ]);
});

test('a tap on a pin opens Course Detail', async () => {
  const { page, map } = await openMap({ sample: 'typical', now: SUNDAY });
  await map.getByRole('button', { name: 'Pin for Academic Writing' }).tap();
  await page.getByRole('heading', { name: 'Academic Writing' }).waitFor();
  expect(new URL(page.url()).pathname).toMatch(/^\/course\//);
});

test('the world map is drawn without a request', async () => {
  const { map } = await openMap({ sample: 'typical', now: SUNDAY });
  await map.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 10 });
  await map.getByText('Natural Earth · GeoNames (CC BY 4.0)').waitFor();
  await map.locator('canvas').first().waitFor();
  const resourceUrls = await map
    .locator('body')
    .evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  expect(resourceUrls).toEqual([]);
});

test('a tap on the picker’s map gives the course a pin', async () => {
  const { page, map } = await openMap({ sample: 'typical', now: SUNDAY });
  await page.getByRole('button', { name: '2 courses without a location' }).click();
  await page.getByRole('button', { name: 'Add a location to Spanish II' }).click();
  await page.getByRole('button', { name: 'Choose on the map' }).click();
  await map.locator('.pin').first().waitFor();
  await map.locator('#map').tap({ position: { x: 300, y: 120 } });
  await page.getByRole('button', { name: 'Use location' }).click();
  await page.getByRole('button', { name: 'Show as map' }).click();
  await map.getByRole('button', { name: 'Pin for Spanish II' }).waitFor();
  expect(await map.locator('.pin').count()).toBe(5);
});
