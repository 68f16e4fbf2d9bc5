import { NativeModules } from 'react-native';

const recognize = jest.fn();
NativeModules.TextRecognition = { recognize };
// The library reads its native module on import.
const { textRecognizer } = jest.requireActual('@/device/textRecognizer');

const SIZE = { width: 800, height: 600 };
const BOX = { left: 10, top: 20, width: 60, height: 16 };

test('lists the lines of every block that have a box', async () => {
  recognize.mockResolvedValue({
    blocks: [
      { lines: [{ text: 'Monday', frame: BOX, elements: [] }, { text: 'No box' }] },
      { lines: [{ text: 'Math', frame: BOX }] },
    ],
  });
  expect(await textRecognizer.recognize('file:///a.jpg', 'latin', SIZE)).toEqual({
    width: 800,
    height: 600,
    lines: [
      { text: 'Monday', box: BOX },
      { text: 'Math', box: BOX },
    ],
  });
});

test.each([
  ['latin', 'Latin'],
  ['chinese', 'Chinese'],
  ['japanese', 'Japanese'],
  ['korean', 'Korean'],
  ['devanagari', 'Devanagari'],
])('passes the script %s to the native module as %s', async (script, nativeName) => {
  recognize.mockResolvedValue({ blocks: [] });
  await textRecognizer.recognize('file:///a.jpg', script, SIZE);
  expect(recognize).toHaveBeenLastCalledWith('file:///a.jpg', nativeName);
});
