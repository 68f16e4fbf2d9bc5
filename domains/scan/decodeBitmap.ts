// fast-png is pinned to 6.2.0: newer versions construct a latin1 TextDecoder at import, and the
// TextDecoder that Expo installs on Hermes throws for every encoding but UTF-8.
import { decode } from 'fast-png';

import type { Bitmap } from './parser/types';

const WHITE = 255;

/** Decodes a grayscale or RGB PNG of 8 or 16 bits per channel. Transparent pixels become white. */
export function decodeBitmap(pngBytes: Uint8Array): Bitmap {
  const { width, height, channels, depth, data: samples, palette } = decode(pngBytes);
  if (palette || depth < 8) {
    throw new Error(`Unsupported PNG: depth=${depth}, indexed=${palette !== undefined}`);
  }
  const shift = depth - 8;
  const channelStep = channels >= 3 ? 1 : 0;
  const hasAlpha = channels % 2 === 0;
  const data = new Uint8Array(width * height * 3);
  for (let source = 0, target = 0; target < data.length; source += channels, target += 3) {
    const opacity = hasAlpha ? ((samples[source + channels - 1] ?? 0) >> shift) / WHITE : 1;
    const backdrop = WHITE * (1 - opacity);
    data[target] = ((samples[source] ?? 0) >> shift) * opacity + backdrop;
    data[target + 1] = ((samples[source + channelStep] ?? 0) >> shift) * opacity + backdrop;
    data[target + 2] = ((samples[source + 2 * channelStep] ?? 0) >> shift) * opacity + backdrop;
  }
  return { width, height, data };
}
