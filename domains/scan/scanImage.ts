import type { Services } from '@/core/services';
import type { PreparedImage } from '@/core/services/images';
import type { TextScript } from '@/core/services/textRecognizer';

import { decodeBitmap } from './decodeBitmap';
import { createScannedTable, type ScannedTable } from './drafts';
import { BITMAP_SIZE, parseTimetableImage, type ScanResult } from './parser';

export const SCAN_STAGES = ['preparing', 'recognizing', 'parsing'] as const;
export type ScanStage = (typeof SCAN_STAGES)[number];

export type ScanFailure = 'noTable' | 'unreadable';

export type ScanOutcome =
  | { status: 'found'; image: PreparedImage; table: ScannedTable }
  | { status: ScanFailure | 'cancelled' };

interface ScanOptions {
  script: TextScript;
  signal: AbortSignal;
  /** Not called once `signal` is aborted. */
  onProgress: (stage: ScanStage, image: PreparedImage) => void;
}

type ScanServices = Pick<Services, 'images' | 'textRecognizer'>;

/** Lets React draw and handle a tap on Cancel between stages. Rejects if `signal` is aborted. */
async function yieldUnlessAborted(signal: AbortSignal): Promise<void> {
  await new Promise<void>((resolve) => setTimeout(resolve, 0));
  if (signal.aborted) throw new Error('signal was aborted');
}

async function readImage(
  { images, textRecognizer }: ScanServices,
  image: PreparedImage,
  { script, signal, onProgress }: ScanOptions,
): Promise<ScanResult> {
  await yieldUnlessAborted(signal);
  onProgress('recognizing', image);
  const page = await textRecognizer.recognize(image.uri, script, image);

  await yieldUnlessAborted(signal);
  onProgress('parsing', image);
  const pngBytes = await images.readPngBytes(image, BITMAP_SIZE);

  await yieldUnlessAborted(signal);
  const bitmap = decodeBitmap(pngBytes);

  await yieldUnlessAborted(signal);
  const result = parseTimetableImage({ page, bitmap });

  await yieldUnlessAborted(signal);
  return result;
}

/** Deletes the file at `uri` and its copies, except the `image` of a `found` outcome. */
export async function scanImage(
  services: ScanServices,
  uri: string,
  options: ScanOptions,
): Promise<ScanOutcome> {
  const { images } = services;
  const { signal } = options;
  const prepared = await images.prepareImage(uri);
  await images.deleteTemporaryImage(uri);
  if (prepared.status === 'unreadable') {
    return { status: signal.aborted ? 'cancelled' : 'unreadable' };
  }

  const { image } = prepared;
  const result = await readImage(services, image, options).catch(() => null);
  if (result?.kind === 'table') {
    return { status: 'found', image, table: createScannedTable(result) };
  }
  await images.deleteTemporaryImage(image.uri);
  if (signal.aborted) return { status: 'cancelled' };
  return { status: result ? 'noTable' : 'unreadable' };
}
