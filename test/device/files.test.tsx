import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { files } from '@/device/files';
import { deleteExpiredTemporaryFiles } from '@/device/temporaryFiles';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const HOUR_MS = 60 * 60 * 1000;
const TIMETABLE = {
  fileName: '秋 #1 100%.fc',
  text: '{"name":"数学"}',
  mimeType: 'application/json',
};

function writeFile(directory: Directory, name: string, text = 'abc') {
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, name);
  file.write(text);
  return file;
}

async function shareTimetable(fields = {}) {
  await files.shareText({ ...TIMETABLE, ...fields });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

beforeEach(() => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(shareAsync).mockReset();
});

afterEach(() => jest.restoreAllMocks());

describe('pickDocuments', () => {
  test('offers every type and returns names and sizes', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [
        { uri: 'file:///a', name: 'a.fc', size: 12 },
        { uri: 'file:///b', name: 'b.FC' },
      ],
    });
    expect(await files.pickDocuments({ allowsMultiple: true })).toEqual({
      status: 'picked',
      documents: [
        { uri: 'file:///a', name: 'a.fc', size: 12 },
        { uri: 'file:///b', name: 'b.FC', size: null },
      ],
    });
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', multiple: true });
  });

  test('reports a cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickDocuments({ allowsMultiple: false })).toEqual({ status: 'cancelled' });
  });
});

describe('reading', () => {
  test('gives the size of a file', async () => {
    expect(await files.getSize(writeFile(Paths.cache, 'size.fc').uri)).toBe(3);
  });

  test('gives no size for a missing file', async () => {
    expect(await files.getSize(new File(Paths.cache, 'missing.fc').uri)).toBeNull();
  });

  test('reads bytes', async () => {
    const bytes = await files.readBytes(writeFile(Paths.cache, 'bytes.fc').uri);
    expect([...bytes]).toEqual([97, 98, 99]);
  });

  test('reads an asset from its local copy', async () => {
    const localUri = writeFile(Paths.cache, 'page.html', '<p>Map</p>').uri;
    jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri }) });
    expect(await files.readAssetText(1)).toBe('<p>Map</p>');
  });
});

describe('shareText', () => {
  test('leaves the file readable after the share sheet has closed', async () => {
    expect(await (await shareTimetable()).text()).toBe('{"name":"数学"}');
  });

  test('does not overwrite an earlier file with the same name', async () => {
    const first = await shareTimetable({ text: 'first' });
    await shareTimetable({ text: 'second' });
    expect(await first.text()).toBe('first');
  });

  test('reports that sharing is unavailable', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);
    expect(await files.shareText(TIMETABLE)).toBe('unavailable');
  });

  test('reports a failure of the share sheet', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('Another request is being processed'));
    expect(await files.shareText(TIMETABLE)).toBe('failed');
  });

  test.each([
    ['keeps', 23, true],
    ['deletes', 25, false],
  ])('a launch %s a file that was shared %i hours ago', async (_verb, hourCount, exists) => {
    const file = await shareTimetable();
    jest.spyOn(Date, 'now').mockReturnValue(file.info().modificationTime + hourCount * HOUR_MS);
    deleteExpiredTemporaryFiles();
    expect(file.exists).toBe(exists);
  });
});

describe('deleteTemporaryFile', () => {
  test.each([
    ['a picked copy', () => new Directory(Paths.cache, 'DocumentPicker')],
    ['an incoming copy', () => new Directory(Paths.document, 'Inbox')],
  ])('deletes %s', async (_description, getDirectory) => {
    const file = writeFile(getDirectory(), 'copy.fc');
    await files.deleteTemporaryFile(file.uri);
    expect(file.exists).toBe(false);
  });

  test('keeps a file outside the temporary directories', async () => {
    const database = writeFile(new Directory(Paths.document, 'SQLite'), 'termbell.db');
    await files.deleteTemporaryFile(database.uri);
    expect(database.exists).toBe(true);
  });

  test('keeps a file whose URI only passes through a temporary directory', async () => {
    const database = writeFile(new Directory(Paths.document, 'SQLite'), 'termbell.db');
    await files.deleteTemporaryFile(`${Paths.document.uri}Inbox/../SQLite/termbell.db`);
    expect(database.exists).toBe(true);
  });

  test("keeps another app's document", async () => {
    const deleteFile = jest.spyOn(File.prototype, 'delete');
    await files.deleteTemporaryFile('content://downloads/document/4');
    expect(deleteFile).not.toHaveBeenCalled();
  });
});
