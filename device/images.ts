import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';

import { type Images, MAX_PREPARED_IMAGE_SIDE } from '@/core/services/images';

import { pickImage, takePendingImage } from './imagePicker';
import { deleteTemporaryFile } from './temporaryFiles';

/** Loading applies the EXIF orientation, so the size is known only after a first render. */
async function saveScaledCopy(uri: string, longestSide: number, options: SaveOptions) {
  const context = ImageManipulator.manipulate(uri);
  const renders: ImageRef[] = [];
  try {
    let image = await context.renderAsync();
    renders.push(image);
    if (Math.max(image.width, image.height) > longestSide) {
      const size = image.width >= image.height ? { width: longestSide } : { height: longestSide };
      image = await context.resize(size).renderAsync();
      renders.push(image);
    }
    return await image.saveAsync(options);
  } finally {
    // A decoded photo holds tens of megabytes that the garbage collector does not see.
    for (const nativeObject of [context, ...renders]) nativeObject.release();
  }
}

export const images: Images = {
  pickImage,
  takePendingImage,

  async prepareImage(sourceUri) {
    try {
      const { uri, width, height } = await saveScaledCopy(sourceUri, MAX_PREPARED_IMAGE_SIDE, {
        format: SaveFormat.JPEG,
        compress: 0.95,
      });
      return { status: 'prepared', image: { uri, width, height } };
    } catch {
      return { status: 'unreadable' };
    }
  },

  async readPngBytes(image, longestSide) {
    const { uri } = await saveScaledCopy(image.uri, longestSide, { format: SaveFormat.PNG });
    try {
      return await new File(uri).bytes();
    } finally {
      await deleteTemporaryFile(uri);
    }
  },

  deleteTemporaryImage: deleteTemporaryFile,
};
