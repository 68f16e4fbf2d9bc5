import { openApp } from './harness';

test('the arrows and a swipe turn the page, and Today comes back', async () => {
  const page = await openApp('/week', { sample: 'typical' });

  await page.getByRole('button', { name: 'Next week' }).click();
  await page.getByRole('button', { name: /^Linear Algebra, Monday 18 Jan/ }).waitFor();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(390, 0);
  await page.getByRole('heading', { name: 'Week 4' }).waitFor();
  await page.getByRole('button', { name: 'Go to today' }).click();

  const ongoingBlock = page.getByRole('button', { name: /Ongoing$/ });
  await ongoingBlock.click({ trial: true });
  expect(await ongoingBlock.innerText()).toMatch(/^Linear\s+Algebra\s+Now\s+Room 204$/);
});

test('a tap on an empty cell opens the editor with its day and period', async () => {
  const page = await openApp('/week', { sample: 'typical' });

  await page
    .getByRole('button', { name: 'Wednesday 13 Jan, today' })
    .tap({ position: { x: 30, y: 80 } });

  await page.waitForURL(/course\/new/);
  expect(page.url()).toContain('weekday=3&startPeriod=2&periodCount=1');
});

test('a long press and drag opens the editor with several periods', async () => {
  const page = await openApp('/week', { sample: 'typical' });
  const { x, y } = await page
    .getByRole('button', { name: 'Wednesday 13 Jan, today' })
    .boundingBox();

  await page.mouse.move(x + 30, y + 20);
  await page.mouse.down();
  await page.waitForTimeout(800);
  await page.mouse.move(x + 30, y + 90, { steps: 4 });
  await page.mouse.up();

  await page.waitForURL(/course\/new/);
  expect(page.url()).toContain('weekday=3&startPeriod=1&periodCount=2');
});
