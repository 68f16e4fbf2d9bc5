import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import type { RecognizedPage } from '@/core/services/textRecognizer';
import { decodeBitmap } from '@/domains/scan/decodeBitmap';
import { BITMAP_SIZE, type ScanInput } from '@/domains/scan/parser';

/** Scales an image down to the PNG that the phone hands to `decodeBitmap`. */
function createBitmapPng(image: string | Buffer): Promise<Buffer> {
  return sharp(image)
    .autoOrient()
    .resize(BITMAP_SIZE, BITMAP_SIZE, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
    .ensureAlpha()
    .png({ adaptiveFiltering: true })
    .toBuffer();
}

/** Reads a directory that holds `image.<extension>` and its recognized lines in `blocks.json`. */
export async function loadScanInput(directory: string): Promise<ScanInput> {
  const imageName = readdirSync(directory).find((name) => name.startsWith('image.'));
  if (!imageName) throw new Error(`No image.<extension> file in directory ${directory}`);
  const page = JSON.parse(readFileSync(join(directory, 'blocks.json'), 'utf8')) as RecognizedPage;
  return { page, bitmap: decodeBitmap(await createBitmapPng(join(directory, imageName))) };
}
