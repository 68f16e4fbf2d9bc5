import { drawBlankPicture, drawSamplePicture } from '@/scripts/scan/samplePicture';

import { openApp } from './harness';

const OCR_TIMEOUT_MS = 120_000;

async function scanFromOnboarding({ png }, heading) {
  const page = await openApp('/');
  await page.getByRole('button', { name: 'Scan timetable' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a picture' }).click();
  await (await chooser).setFiles({ name: 'timetable.png', mimeType: 'image/png', buffer: png });
  await page.getByRole('heading', { name: heading }).waitFor({ timeout: OCR_TIMEOUT_MS });
  return page;
}

it('acceptance check 3: a screenshot becomes courses in the correct cells', async () => {
  const page = await scanFromOnboarding(drawSamplePicture(), 'Review');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByRole('button', { name: 'Create timetable' }).click();
  await page.waitForURL(/\/week/);

  const blocks = page.getByRole('button', { name: /day,? 1[1-5] Jan, .*Room/ });
  await blocks.first().waitFor();
  const labels = await blocks.evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));
  expect(
    labels.map((label) => label.replace(/,? \d+ Jan|, (Past|Ongoing|Upcoming)$/g, '')),
  ).toEqual([
    'Calculus, Monday, 09:00–10:50, Room 204',
    'World History, Tuesday, 11:00–11:50, Room 118',
    'Calculus, Wednesday, 10:00–10:50, Room 204',
    'Chemistry, Wednesday, 14:00–15:50, Room 305',
    'Economics, Thursday, 09:00–10:50, Room 420',
    'Programming, Friday, 11:00–12:50, Room 212',
  ]);
});

it('acceptance check 4: a blank image gives "No timetable detected" and no course', async () => {
  const page = await scanFromOnboarding(drawBlankPicture(), 'No timetable detected');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Import .fc' }).waitFor();
  expect(new URL(page.url()).pathname).toBe('/onboarding');
});
