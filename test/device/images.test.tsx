import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ExpoImagePicker from 'expo-image-picker';

import { images } from '@/device/images';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const ImagePicker = jest.mocked(ExpoImagePicker);
const SELECTION = { canceled: false, assets: [{ uri: 'file:///photo.heic' }] };
const PICKED = { status: 'picked', uri: 'file:///photo.heic' };

/** A source image whose saved copy holds its format and size as text. */
function loadImage(initialSize) {
  let size = initialSize;
  const context = {
    release: jest.fn(),
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: size.width * scale, height: size.height * scale };
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release: jest.fn(),
      async saveAsync({ format }) {
        const file = new File(Paths.cache, `copy.${format}`);
        file.write(`${format} ${size.width}x${size.height}`);
        return { uri: file.uri, ...size };
      },
    }),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return context;
}

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('pickImage', () => {
  test('takes a photo', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(SELECTION);
    expect(await images.pickImage('camera')).toEqual(PICKED);
  });

  test('does not open the camera without the permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await images.pickImage('camera')).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("reports a refusal of the camera's own prompt as denied", async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(
      Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
    );
    expect(await images.pickImage('camera')).toEqual({ status: 'denied' });
  });

  test('reports a missing camera as unavailable', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error('No camera'));
    expect(await images.pickImage('camera')).toEqual({ status: 'unavailable' });
  });

  test('opens the photo library without a prompt', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(SELECTION);
    expect(await images.pickImage('library')).toEqual(PICKED);
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('reports a cancelled file picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await images.pickImage('file')).toEqual({ status: 'cancelled' });
  });
});

test.each([
  ['a picture', SELECTION, 'file:///photo.heic'],
  ['a cancel', { canceled: true, assets: null }, null],
  ['an error', { code: 'ERR_FAILED', message: 'Failed' }, null],
  ['nothing', null, null],
])('takePendingImage reads a pending result of %s', async (_description, result, expectedUri) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await images.takePendingImage()).toBe(expectedUri);
});

describe('prepareImage', () => {
  test.each([
    [4000, 3000, { width: 2000, height: 1500 }],
    [3000, 4000, { width: 1500, height: 2000 }],
    [800, 600, { width: 800, height: 600 }],
  ])('turns %i by %i pixels into %j', async (width, height, expectedSize) => {
    loadImage({ width, height });
    expect(await images.prepareImage('file:///photo.heic')).toMatchObject({ image: expectedSize });
  });

  test('reports a file that is no image, and releases its context', async () => {
    const context = loadImage({});
    context.renderAsync = () => Promise.reject(new Error('Corrupted image data'));
    expect(await images.prepareImage('file:///notes.txt')).toEqual({ status: 'unreadable' });
    expect(context.release).toHaveBeenCalled();
  });
});

describe('readPngBytes', () => {
  const image = { uri: 'file:///prepared.jpg', width: 2000, height: 1500 };

  test('reads a scaled PNG', async () => {
    loadImage(image);
    expect(String.fromCharCode(...(await images.readPngBytes(image, 800)))).toBe('png 800x600');
  });

  test('leaves no file behind', async () => {
    loadImage(image);
    await images.readPngBytes(image, 800);
    expect(new File(Paths.cache, 'copy.png').exists).toBe(false);
  });
});
