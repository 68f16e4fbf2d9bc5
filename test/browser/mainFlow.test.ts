import { openApp } from './harness';

const MONDAY_MORNING = '2027-01-11T08:00';

it('shows a first course in Week and Today, also after a reload', async () => {
  const page = await openApp('/', { now: MONDAY_MORNING });
  const pressButton = (name) => page.getByRole('button', { name }).click();
  const openTab = (name) => page.getByRole('tab', { name }).click();
  const getCourseLabel = () =>
    page
      .getByRole('button', { name: /^Linear Algebra/ })
      .first()
      .getAttribute('aria-label');

  await pressButton('Build manually');
  await pressButton('Create timetable');
  await page.waitForURL(/\/week/);

  await pressButton(/^Add$/);
  await pressButton(/^Course/);
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Linear Algebra');
  await page.getByRole('textbox', { name: 'Room', exact: true }).fill('B204');
  await pressButton('Save');
  await page.waitForURL(/\/week/);
  expect(await getCourseLabel()).toMatch(/Monday,? 11 Jan, 09:00–.*B204/);

  await openTab('Today');
  await page.getByRole('heading', { name: 'Today', exact: true }).waitFor();
  expect(await getCourseLabel()).toMatch(/09:00–.*B204/);

  await page.reload();
  await page.getByRole('heading', { name: 'Today', exact: true }).waitFor();
  expect(await getCourseLabel()).toMatch(/09:00–.*B204/);

  await openTab('Week');
  await page.waitForURL(/\/week/);
  expect(await getCourseLabel()).toMatch(/Monday,? 11 Jan, 09:00–.*B204/);
});
