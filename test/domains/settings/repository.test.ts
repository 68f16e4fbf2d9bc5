import { PREFERENCES_KEY, readPreferences } from '@/domains/settings/repository';
import { createFakeServices } from '@/test/fakes';

function readStoredText(text: string) {
  const { keyValueStorage } = createFakeServices();
  keyValueStorage.items.set(PREFERENCES_KEY, text);
  return readPreferences(keyValueStorage);
}

test('a corrupt field falls back and the others are kept', async () => {
  expect(await readStoredText('{"dayMode":4,"theme":"dark"}')).toMatchObject({
    dayMode: 5,
    theme: 'dark',
  });
});

test.each(['{"dayMode":', 'null', '[]'])('the stored text %s gives the defaults', async (text) => {
  expect(await readStoredText(text)).toMatchObject({ dayMode: 5, theme: 'system' });
});
