import type { RecognizedLine, TextBox } from '@/core/services/textRecognizer';

import type { Bitmap } from '../types';
import type { RotatedInput } from './rotation';
import { applySkew, estimateSkew, removeSkewFromBitmap, removeSkewFromBox } from './skew';

/** Far above any real timetable. These limits bound the time spent on other input. */
const MAX_LINE_COUNT = 1200;
const MAX_LINE_LENGTH = 200;

/** The bitmap with level rulings, and the recognized lines in its coordinates. */
export interface Picture {
  bitmap: Bitmap;
  lines: RecognizedLine[];
  convertToPageBox(box: TextBox): TextBox;
}

function scaleBox(box: TextBox, scaleX: number, scaleY: number): TextBox {
  return {
    left: box.left * scaleX,
    top: box.top * scaleY,
    width: box.width * scaleX,
    height: box.height * scaleY,
  };
}

function clipBox(box: TextBox, bitmap: Bitmap): TextBox {
  const [left, top] = [Math.max(box.left, 0), Math.max(box.top, 0)];
  return {
    left,
    top,
    width: Math.min(box.left + box.width, bitmap.width) - left,
    height: Math.min(box.top + box.height, bitmap.height) - top,
  };
}

/** Converts full-width ASCII, dashes and an O misread in a time, so that patterns need one spelling. */
function normalizeText(text: string): string {
  return text
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[！-～]/g, (character) => character.normalize('NFKC'))
    .replace(/[‐-―−]/g, '-')
    .replace(/〜/g, '~')
    .replace(/[\dOo]?\d:[\dOo]{2}|[Oo]\d:\d\d/g, (time) => time.replace(/o/gi, '0'))
    .replace(/\s+/g, ' ')
    .trim();
}

export function preparePicture({ page, bitmap, restoreBox }: RotatedInput): Picture {
  const [scaleX, scaleY] = [bitmap.width / page.width, bitmap.height / page.height];
  const skew = estimateSkew(bitmap);
  const lines = page.lines
    .slice(0, MAX_LINE_COUNT)
    .map(({ text, box }) => ({
      text: normalizeText(text),
      box: clipBox(removeSkewFromBox(scaleBox(box, scaleX, scaleY), skew), bitmap),
    }))
    .filter(({ text, box }) => text !== '' && box.width > 0 && box.height > 0);
  return {
    bitmap: removeSkewFromBitmap(bitmap, skew),
    lines,
    convertToPageBox: (box) =>
      restoreBox(scaleBox(clipBox(applySkew(box, skew), bitmap), 1 / scaleX, 1 / scaleY)),
  };
}
