import { readFile } from 'node:fs/promises';

import { openApp } from './harness';

async function importFromOnboarding(filePath: string) {
  const page = await openApp('/');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Import \.fc/ }).click();
  await (await chooser).setFiles(filePath);
  await page.getByRole('button', { name: 'Add timetable' }).click();
  await page.waitForURL(/\/week/);
  return page;
}

async function shareTimetable(page): Promise<string> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Share, import/ }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Share \.fc file/ }).click();
  return (await download).path();
}

async function readContent(filePath: string) {
  const isReplaced = (key: string) => /^(id|timetableId|courseId|createdAt)$/.test(key);
  return JSON.parse(await readFile(filePath, 'utf8'), (key, value) =>
    isReplaced(key) ? undefined : value,
  );
}

test('acceptance check 7: a timetable is the same after sharing it between two profiles', async () => {
  const sentPath = await shareTimetable(await importFromOnboarding('dev/samples/typical.fc'));
  const recipient = await importFromOnboarding(sentPath);
  await recipient
    .getByRole('button', { name: /Linear Algebra/ })
    .first()
    .waitFor();

  const received = await readContent(await shareTimetable(recipient));
  expect(received.courses).toHaveLength(8);
  expect(received).toEqual(await readContent(sentPath));
});
