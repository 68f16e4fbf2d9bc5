import { encode } from 'fast-png';

import type { RecognizedLine, TextBox } from '@/core/services/textRecognizer';
import type { Bitmap, ScanInput } from '@/domains/scan/parser';
import { estimateWidth } from '@/domains/scan/parser/text';

export type Rgb = [number, number, number];

export const LINE_HEIGHT = 11;
const CHARACTER_WIDTH = 5.5;
/** The recognized page is larger than the bitmap, as on the phone. */
const PAGE_SCALE = 2;

/** A bitmap to draw on. Text is drawn as strokes, and recorded as recognized lines. */
export function createCanvas(width: number, height: number, background: Rgb) {
  const data = new Uint8Array(width * height * 3);
  const lines: RecognizedLine[] = [];

  function fillBox(box: TextBox, color: Rgb): void {
    const [left, top] = [Math.round(box.left), Math.round(box.top)];
    for (let y = top; y < Math.min(top + box.height, height); y++) {
      for (let x = left; x < Math.min(left + box.width, width); x++)
        data.set(color, (y * width + x) * 3);
    }
  }

  function drawText(text: string, centerX: number, top: number, color: Rgb): void {
    const textWidth = estimateWidth(text) * CHARACTER_WIDTH;
    const left = centerX - textWidth / 2;
    for (let x = left + 1; x < left + textWidth - 2; x += 3) {
      fillBox(
        { left: x, top: top + 2 + (Math.round(x) % 2), width: 1, height: LINE_HEIGHT - 5 },
        color,
      );
    }
    const box = {
      left: left * PAGE_SCALE,
      top: top * PAGE_SCALE,
      width: textWidth * PAGE_SCALE,
      height: LINE_HEIGHT * PAGE_SCALE,
    };
    if (text !== '') lines.push({ text, box });
  }

  fillBox({ left: 0, top: 0, width, height }, background);
  const input: ScanInput = {
    page: { width: width * PAGE_SCALE, height: height * PAGE_SCALE, lines },
    bitmap: { width, height, data },
  };
  return { fillBox, drawText, input };
}

/** Turns the picture clockwise about its center, as a hand-held camera does. */
export function rotateScanInput({ page, bitmap }: ScanInput, degrees: number): ScanInput {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const getBounds = (size: { width: number; height: number }) => ({
    width: Math.round(size.width * Math.abs(cos) + size.height * Math.abs(sin)),
    height: Math.round(size.width * Math.abs(sin) + size.height * Math.abs(cos)),
  });
  const { width, height } = getBounds(bitmap);
  const data = new Uint8Array(width * height * 3).fill(255);
  for (let index = 0; index < width * height; index++) {
    const [x, y] = [
      (index % width) + 0.5 - width / 2,
      Math.floor(index / width) + 0.5 - height / 2,
    ];
    const sourceX = Math.floor(x * cos + y * sin + bitmap.width / 2);
    const sourceY = Math.floor(y * cos - x * sin + bitmap.height / 2);
    if (sourceX < 0 || sourceY < 0 || sourceX >= bitmap.width || sourceY >= bitmap.height) continue;
    const offset = (sourceY * bitmap.width + sourceX) * 3;
    data.set(bitmap.data.subarray(offset, offset + 3), index * 3);
  }
  const pageSize = getBounds(page);
  const lines = page.lines.map(({ text, box }) => {
    const [x, y] = [
      box.left + (box.width - page.width) / 2,
      box.top + (box.height - page.height) / 2,
    ];
    const size = getBounds(box);
    const left = x * cos - y * sin + (pageSize.width - size.width) / 2;
    const top = x * sin + y * cos + (pageSize.height - size.height) / 2;
    return { text, box: { left, top, ...size } };
  });
  return { page: { ...pageSize, lines }, bitmap: { width, height, data } };
}

/** The PNG file that `Images.readPngBytes` would return for `bitmap`. */
export function encodeBitmap(bitmap: Bitmap): Uint8Array {
  return encode({ ...bitmap, channels: 3 });
}
