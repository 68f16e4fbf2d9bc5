// fast-png is pinned to 6.2.0: newer versions construct a latin1 TextDecoder at import, and the
// TextDecoder that Expo installs on Hermes throws for every encoding but UTF-8.
import { decode } from 'fast-png';

import type { Bitmap } from './parser/types';

const MAX_VALUE = 255;

function keepHighBytes(samples: Uint16Array): Uint16Array {
  return samples.map((sample) => sample >> 8);
}

function blendWithWhite(data: Uint8Array, pixelOffset: number, alpha: number): void {
  for (let offset = pixelOffset; offset < pixelOffset + 3; offset++) {
    data[offset] = ((data[offset] ?? 0) * alpha) / MAX_VALUE + MAX_VALUE - alpha;
  }
}

/** Decodes a grayscale or RGB PNG of 8 or 16 bits per channel. Transparent pixels become white. */
export function decodeBitmap(pngBytes: Uint8Array): Bitmap {
  const { width, height, channels, depth, data: samples, palette } = decode(pngBytes);
  if (palette || depth < 8) {
    throw new Error(`Unsupported PNG: depth=${depth}, indexed=${palette !== undefined}`);
  }
  const bytes = samples instanceof Uint16Array ? keepHighBytes(samples) : samples;
  const channelStep = channels >= 3 ? 1 : 0;
  const hasAlpha = channels % 2 === 0;
  const byteCount = width * height * 3;
  const data = new Uint8Array(byteCount);
  for (let source = 0, target = 0; target < byteCount; source += channels, target += 3) {
    data[target] = bytes[source] ?? 0;
    data[target + 1] = bytes[source + channelStep] ?? 0;
    data[target + 2] = bytes[source + 2 * channelStep] ?? 0;
    const alpha = hasAlpha ? (bytes[source + channels - 1] ?? 0) : MAX_VALUE;
    if (alpha < MAX_VALUE) blendWithWhite(data, target, alpha);
  }
  return { width, height, data };
}
