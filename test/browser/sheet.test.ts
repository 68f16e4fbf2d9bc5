import { openApp } from './harness';

test('a tap above a sheet closes it', async () => {
  const page = await openApp('/week', { sample: 'typical' });
  await page.getByRole('button', { name: /Choose week$/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Go to week' });
  // A hover waits until the sheet has stopped sliding.
  await sheet.hover();

  await page.mouse.click(100, 5);

  await sheet.waitFor({ state: 'detached' });
  expect(await page.getByRole('tab', { name: 'Week' }).isVisible()).toBe(true);
});
