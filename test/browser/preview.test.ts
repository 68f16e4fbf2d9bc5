import { openApp } from './harness';

test('data survives a reload', async () => {
  const page = await openApp('/', { sample: 'typical' });
  await page.evaluate(`termbell.openSqliteClient().then((client) =>
    client.execSync("UPDATE courses SET name = 'Topology' WHERE name = 'Linear Algebra'"))`);

  await page.reload();

  await page.getByRole('tab', { name: 'Today' }).waitFor({ timeout: 60_000 });
  expect(await page.innerText('#root')).toContain('Topology');
});

test('Escape calls only the latest back button listener', async () => {
  const page = await openApp('/', { sample: 'typical' });
  await page.evaluate(`window.calls = [];
    termbell.lifecycle.interceptBackButton(() => calls.push('first'));
    termbell.lifecycle.interceptBackButton(() => calls.push('second'));`);

  await page.keyboard.press('Escape');

  expect(await page.evaluate('calls')).toEqual(['second']);
});

test('the font scale stops at a text’s maxFontSizeMultiplier', async () => {
  const page = await openApp('/', { sample: 'typical', fontScale: 2 });

  const label = page.getByRole('tab', { name: 'Week' }).getByText('Week');

  expect(await label.evaluate((element) => getComputedStyle(element).textSizeAdjust)).toBe('140%');
});
