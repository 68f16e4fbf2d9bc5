import type { TextBox } from '@/core/services/textRecognizer';

import { getShare } from '../collections';
import type { Bitmap, ScanInput } from '../types';

const MIN_TEXT_LENGTH = 4;
const MIN_VERTICAL_SHARE = 0.7;

/** The input turned so that its text may be upright. */
export interface RotatedInput extends ScanInput {
  /** Converts a box on the rotated page to the original page. */
  restoreBox(box: TextBox): TextBox;
}

/** `width` and `height` are those of the page before the quarter turn. */
function rotateBox(box: TextBox, width: number, height: number, isClockwise: boolean): TextBox {
  return {
    left: isClockwise ? height - box.top - box.height : box.top,
    top: isClockwise ? box.left : width - box.left - box.width,
    width: box.height,
    height: box.width,
  };
}

function rotateBitmap({ width, height, data: source }: Bitmap, isClockwise: boolean): Bitmap {
  const data = new Uint8Array(source.length);
  const step = (isClockwise ? -width : width) * 3;
  for (let row = 0, target = 0; row < width; row++) {
    let offset = (isClockwise ? (height - 1) * width + row : width - 1 - row) * 3;
    for (let column = 0; column < height; column++, target += 3, offset += step) {
      data[target] = source[offset] ?? 0;
      data[target + 1] = source[offset + 1] ?? 0;
      data[target + 2] = source[offset + 2] ?? 0;
    }
  }
  return { width: height, height: width, data };
}

/** A sheet photographed from above often comes out sideways; then both quarter turns are tried. */
export function listRotations({ page, bitmap }: ScanInput): RotatedInput[] {
  const { width, height, lines } = page;
  const longLines = lines.filter(({ text }) => text.length >= MIN_TEXT_LENGTH);
  if (getShare(longLines, ({ box }) => box.height > box.width) < MIN_VERTICAL_SHARE) {
    return [{ page, bitmap, restoreBox: (box) => box }];
  }
  return [true, false].map((isClockwise) => ({
    page: {
      width: height,
      height: width,
      lines: lines.map(({ text, box }) => ({
        text,
        box: rotateBox(box, width, height, isClockwise),
      })),
    },
    bitmap: rotateBitmap(bitmap, isClockwise),
    restoreBox: (box) => rotateBox(box, height, width, !isClockwise),
  }));
}
