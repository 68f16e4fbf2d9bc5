import type { RecognizedLine } from '@/core/services/textRecognizer';

import { findBest } from '../collections';
import { isBreak } from '../fields/vocabulary';
import { estimateWidth } from '../text';
import { orientLine, sliceLine, type Line, type Orientation } from './sheet';

/** Recognized boxes are padded, so a line must pass a border by this many line heights. */
const MIN_OVERHANG = 0.7;
/** A cut moves by up to this many characters to fall on a space. */
const SPACE_PREFERENCE = 4;

function splitLine(line: RecognizedLine, x: number): RecognizedLine[] {
  const { text, box } = line;
  const overhang = Math.min(x - box.left, box.left + box.width - x);
  if (overhang < box.height * MIN_OVERHANG) return [line];
  const targetWidth = (estimateWidth(text) * (x - box.left)) / box.width;
  let prefixWidth = 0;
  const cuts = Array.from(text.slice(1), (_, index) => {
    prefixWidth += estimateWidth(text.charAt(index));
    const bonus = /[ |]/.test(text.charAt(index)) ? SPACE_PREFERENCE : 0;
    return { index: index + 1, score: bonus - Math.abs(prefixWidth - targetWidth) };
  });
  const cut = findBest(cuts, ({ score }) => score);
  if (!cut) return [line];
  const [before, after] = [sliceLine(line, 0, cut.index), sliceLine(line, cut.index, text.length)];
  return [
    { text: before.text, box: { ...box, width: x - 1 - box.left } },
    { text: after.text, box: { ...box, left: x + 1, width: box.left + box.width - x - 1 } },
  ].filter((part) => part.text !== '' && part.box.width > 0);
}

/** Cuts lines that recognition fused across cells, at the vertical borders `xPositions`. */
export function splitFusedLines(
  lines: readonly Line[],
  xPositions: readonly number[],
  orientation: Orientation,
): Line[] {
  return lines.flatMap((line) => {
    // The name of a break often runs across several cells.
    if (isBreak(line.text)) return line;
    const parts = xPositions.reduce<RecognizedLine[]>(
      (current, x) => current.flatMap((part) => splitLine(part, x)),
      [line],
    );
    return parts.length === 1 ? line : parts.map((part) => orientLine(part, orientation));
  });
}
