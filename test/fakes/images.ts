import { encode } from 'fast-png';

import {
  type ImageSource,
  MAX_PREPARED_IMAGE_SIDE,
  type PickImageResult,
  type PreparedImage,
  type PrepareImageResult,
} from '@/core/services/images';
import type { ImageSize } from '@/core/services/textRecognizer';

export interface FakePicture extends ImageSize {
  /** What `readPngBytes` resolves with. A white image by default. */
  pngBytes?: Uint8Array;
  isUnreadable?: boolean;
}

export type FakeImages = ReturnType<typeof createFakeImages>;

function scaleDown({ width, height }: ImageSize, longestSide: number) {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

function encodeWhitePng({ width, height }: ImageSize) {
  return encode({ width, height, channels: 4, data: new Uint8Array(width * height * 4).fill(255) });
}

export function createFakeImages() {
  const pictures = new Map<string, FakePicture>();
  const selections: FakePicture[] = [];
  const failures = new Map<ImageSource, 'denied' | 'unavailable'>();
  const requestedSources: ImageSource[] = [];
  let pendingUri: string | null = null;
  let pictureCount = 0;

  function addPicture(picture: FakePicture) {
    const uri = `file:///cache/image-${++pictureCount}.jpg`;
    pictures.set(uri, picture);
    return uri;
  }

  return {
    async pickImage(source: ImageSource): Promise<PickImageResult> {
      requestedSources.push(source);
      const failure = failures.get(source);
      if (failure) return { status: failure };
      const picture = selections.shift();
      return picture ? { status: 'picked', uri: addPicture(picture) } : { status: 'cancelled' };
    },
    async takePendingImage() {
      const uri = pendingUri;
      pendingUri = null;
      return uri;
    },
    async prepareImage(uri: string): Promise<PrepareImageResult> {
      const picture = pictures.get(uri);
      if (!picture || picture.isUnreadable) return { status: 'unreadable' };
      const size = scaleDown(picture, MAX_PREPARED_IMAGE_SIDE);
      return { status: 'prepared', image: { uri: addPicture({ ...picture, ...size }), ...size } };
    },
    async readPngBytes(image: PreparedImage, longestSide: number) {
      const picture = pictures.get(image.uri);
      if (!picture) throw new Error(`No image at ${image.uri}`);
      return picture.pngBytes ?? encodeWhitePng(scaleDown(picture, longestSide));
    },
    async deleteTemporaryImage(uri: string) {
      pictures.delete(uri);
    },

    /** What the student selects in the next picker. With nothing queued, they cancel. */
    queuePick: (picture: FakePicture) => void selections.push(picture),
    failSource: (source: ImageSource, failure: 'denied' | 'unavailable') =>
      void failures.set(source, failure),
    /** Leaves a picture that was taken while Android had ended the app. */
    setPendingPicture(picture: FakePicture) {
      pendingUri = addPicture(picture);
    },
    requestedSources,
    listTemporaryUris: () => [...pictures.keys()],
  };
}
