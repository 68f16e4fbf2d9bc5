import type { RecognizedLine, TextBox } from '@/core/services/textRecognizer';

import { getMedian } from '../collections';
import { samplePositions, type Span } from '../span';
import { estimateWidth } from '../text';
import type { Picture } from './picture';

const COLOR_SAMPLES_PER_SIDE = 8;
/** The contrast of a letter reaches this many pixels beyond a tight box. */
const TEXT_MARGIN = 1.5;

export type Orientation = 'daysAsColumns' | 'daysAsRows';

/**
 * A rectangle in the table's own directions, so that one algorithm serves both orientations:
 * `across` runs from day to day, and `along` runs from morning to evening.
 */
export interface Region {
  across: Span;
  along: Span;
}

export type Direction = keyof Region;
export type Line = RecognizedLine & Region;
export type Color = readonly [red: number, green: number, blue: number];

/** A picture seen in one orientation. Pixel positions are integers. */
export interface Sheet extends Region {
  orientation: Orientation;
  lines: Line[];
  /** The median line height. */
  textHeight: number;
  /** The largest channel difference among the three pixels around a position, per direction. */
  getContrast: Record<Direction, (across: number, along: number) => number>;
  getColor(across: number, along: number): Color;
  isText(across: number, along: number): boolean;
}

export function orientLine({ text, box }: RecognizedLine, orientation: Orientation): Line {
  const horizontal = { start: box.left, end: box.left + box.width };
  const vertical = { start: box.top, end: box.top + box.height };
  return orientation === 'daysAsColumns'
    ? { text, box, across: horizontal, along: vertical }
    : { text, box, across: vertical, along: horizontal };
}

export function convertToBox({ across, along }: Region, orientation: Orientation): TextBox {
  const [x, y] = orientation === 'daysAsColumns' ? [across, along] : [along, across];
  return { left: x.start, top: y.start, width: x.end - x.start, height: y.end - y.start };
}

/** The characters from `startIndex` to `endIndex`, in a box estimated from their widths. */
export function sliceLine(
  { text, box }: RecognizedLine,
  startIndex: number,
  endIndex: number,
): RecognizedLine {
  const unitWidth = box.width / estimateWidth(text);
  const slice = text.slice(startIndex, endIndex);
  const left = box.left + estimateWidth(text.slice(0, startIndex)) * unitWidth;
  return { text: slice.trim(), box: { ...box, left, width: estimateWidth(slice) * unitWidth } };
}

function createTextMask({ bitmap: { width, height }, lines }: Picture): Uint8Array {
  const mask = new Uint8Array(width * height);
  for (const { box } of lines) {
    const left = Math.max(0, Math.floor(box.left - TEXT_MARGIN));
    const right = Math.min(width, Math.ceil(box.left + box.width + TEXT_MARGIN));
    const bottom = box.top + box.height + TEXT_MARGIN;
    for (let y = Math.max(0, Math.floor(box.top - TEXT_MARGIN)); y < bottom; y++) {
      mask.fill(1, y * width + left, y * width + right);
    }
  }
  return mask;
}

export function createSheet(picture: Picture, orientation: Orientation): Sheet {
  const { width, height, data } = picture.bitmap;
  const isColumns = orientation === 'daysAsColumns';
  const [acrossStride, alongStride] = isColumns ? [1, width] : [width, 1];
  const mask = createTextMask(picture);

  const createContrastReader = (stride: number) => (across: number, along: number) => {
    const offset = (across * acrossStride + along * alongStride) * 3;
    let contrast = 0;
    for (let index = offset; index < offset + 3; index++) {
      const value = data[index] ?? 0;
      const before = data[index - stride * 3] ?? value;
      const after = data[index + stride * 3] ?? value;
      // The range of three values, without the calls to Math.max that are slow in an interpreter.
      const high = before > after ? before : after;
      const low = before > after ? after : before;
      const range = (value > high ? value : high) - (value < low ? value : low);
      if (range > contrast) contrast = range;
    }
    return contrast;
  };

  return {
    orientation,
    across: { start: 0, end: isColumns ? width : height },
    along: { start: 0, end: isColumns ? height : width },
    lines: picture.lines.map((line) => orientLine(line, orientation)),
    textHeight: getMedian(picture.lines.map((line) => line.box.height)),
    getContrast: {
      across: createContrastReader(acrossStride),
      along: createContrastReader(alongStride),
    },
    getColor(across, along) {
      const offset = (across * acrossStride + along * alongStride) * 3;
      return [data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0];
    },
    isText: (across, along) => mask[across * acrossStride + along * alongStride] === 1,
  };
}

export function getColorDistance(first: Color, second: Color): number {
  return Math.max(
    Math.abs(first[0] - second[0]),
    Math.abs(first[1] - second[1]),
    Math.abs(first[2] - second[2]),
  );
}

/** The median color of `region`, outside its text where possible. */
export function measureFill(sheet: Sheet, region: Region): Color {
  const points = samplePositions(region.across, COLOR_SAMPLES_PER_SIDE).flatMap((across) =>
    samplePositions(region.along, COLOR_SAMPLES_PER_SIDE).map((along) => ({ across, along })),
  );
  const clearPoints = points.filter(({ across, along }) => !sheet.isText(across, along));
  const colors = (clearPoints.length >= COLOR_SAMPLES_PER_SIDE ? clearPoints : points).map(
    ({ across, along }) => sheet.getColor(across, along),
  );
  const getChannel = (channel: 0 | 1 | 2) => getMedian(colors.map((color) => color[channel]));
  return [getChannel(0), getChannel(1), getChannel(2)];
}
