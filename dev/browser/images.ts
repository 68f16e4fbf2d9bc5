import { type Images, MAX_PREPARED_IMAGE_SIDE } from '@/core/services/images';

import { chooseFiles, fetchBlob, revokeUri } from './files';

async function drawScaledImage(uri: string, longestSide: number): Promise<OffscreenCanvas> {
  const bitmap = await createImageBitmap(await fetchBlob(uri), { imageOrientation: 'from-image' });
  const scale = Math.min(1, longestSide / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(bitmap.width * scale)),
    Math.max(1, Math.round(bitmap.height * scale)),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export function createImages(isCameraDenied: boolean): Images {
  return {
    async pickImage(source) {
      if (source === 'camera' && isCameraDenied) return { status: 'denied' };
      const [file] = await chooseFiles('image/*', false);
      return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
    },
    takePendingImage: () => Promise.resolve(null),
    async prepareImage(uri) {
      const canvas = await drawScaledImage(uri, MAX_PREPARED_IMAGE_SIDE).catch(() => null);
      if (!canvas) return { status: 'unreadable' };
      const { width, height } = canvas;
      const preparedUri = URL.createObjectURL(await canvas.convertToBlob());
      return { status: 'prepared', image: { uri: preparedUri, width, height } };
    },
    async readPngBytes(image, longestSide) {
      const canvas = await drawScaledImage(image.uri, longestSide);
      return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
    },
    deleteTemporaryImage: revokeUri,
  };
}
