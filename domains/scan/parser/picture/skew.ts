import type { TextBox } from '@/core/services/textRecognizer';

import { findBest } from '../collections';
import type { Bitmap } from '../types';

const SCAN_LINE_SPACING = 10;
const MIN_EDGE_CONTRAST = 24;
const MAX_POINT_COUNT = 2000;
/** About 8 degrees. */
const MAX_SLOPE = 0.14;
const SLOPE_STEP = 0.005;
/** A tilt must sharpen the projection by this factor, so that screenshots stay untouched. */
const MIN_SHARPNESS_GAIN = 1.08;

/** The slope of one family of rulings. In perspective, it changes from one ruling to the next. */
interface Tilt {
  slope: number;
  slopeChangePerPixel: number;
}

export interface Skew {
  centerX: number;
  centerY: number;
  horizontal: Tilt;
  vertical: Tilt;
}

/** Relative to the center: `run` is parallel to the rulings and `rise` is perpendicular. */
interface EdgePoint {
  run: number;
  rise: number;
}

const NO_TILT: Tilt = { slope: 0, slopeChangePerPixel: 0 };

function getSlope(tilt: Tilt, rise: number): number {
  return tilt.slope + tilt.slopeChangePerPixel * rise;
}

function findEdgePoints({ width, height, data }: Bitmap, isHorizontal: boolean): EdgePoint[] {
  const [runSize, riseSize] = isHorizontal ? [width, height] : [height, width];
  const [runStride, riseStride] = isHorizontal ? [3, width * 3] : [width * 3, 3];
  const points: EdgePoint[] = [];
  for (let run = 0; run < runSize; run += SCAN_LINE_SPACING) {
    for (let rise = 2; rise < riseSize; rise++) {
      const green = run * runStride + rise * riseStride + 1;
      if ((data[green - 2 * riseStride] ?? 0) - (data[green] ?? 0) < MIN_EDGE_CONTRAST) continue;
      points.push({ run: run - runSize / 2, rise: rise - riseSize / 2 });
    }
  }
  const step = Math.ceil(points.length / MAX_POINT_COUNT);
  return points.filter((_, index) => index % step === 0);
}

/** Highest when `tilt` projects the points of each ruling onto one position. */
function measureSharpness(points: readonly EdgePoint[], tilt: Tilt, size: number): number {
  const counts = new Uint16Array(2 * size);
  const { slope, slopeChangePerPixel } = tilt;
  let sharpness = 0;
  for (const { run, rise } of points) {
    // `getSlope` and `Math.round` are inlined, because this is the parser's hottest loop.
    const index = (size + 0.5 + rise - run * (slope + slopeChangePerPixel * rise)) | 0;
    const count = counts[index] ?? 0;
    counts[index] = count + 1;
    sharpness += count;
  }
  return sharpness;
}

function listSteps(limit: number, step: number): number[] {
  const count = Math.round(limit / step);
  return Array.from({ length: 2 * count + 1 }, (_, index) => (index - count) * step);
}

function estimateTilt(bitmap: Bitmap, isHorizontal: boolean): Tilt {
  const points = findEdgePoints(bitmap, isHorizontal);
  const size = Math.max(bitmap.width, bitmap.height);
  const riseSize = isHorizontal ? bitmap.height : bitmap.width;
  const measure = (tilt: Tilt) => measureSharpness(points, tilt, size);
  const refine = (tilt: Tilt, key: keyof Tilt, limit: number, step: number) =>
    findBest(
      listSteps(limit, step).map((change) => ({ ...tilt, [key]: tilt[key] + change })),
      measure,
    ) ?? tilt;

  let tilt = refine(NO_TILT, 'slope', MAX_SLOPE, SLOPE_STEP);
  for (const scale of [1, 0.25]) {
    const [limit, step] = [(scale * MAX_SLOPE) / riseSize, (scale * 2 * SLOPE_STEP) / riseSize];
    tilt = refine(tilt, 'slopeChangePerPixel', limit, step);
    tilt = refine(tilt, 'slope', scale * 6 * SLOPE_STEP, (scale * SLOPE_STEP) / 2);
  }
  return measure(tilt) > measure(NO_TILT) * MIN_SHARPNESS_GAIN ? tilt : NO_TILT;
}

export function estimateSkew(bitmap: Bitmap): Skew {
  return {
    centerX: bitmap.width / 2,
    centerY: bitmap.height / 2,
    horizontal: estimateTilt(bitmap, true),
    vertical: estimateTilt(bitmap, false),
  };
}

/** How far the skew has moved the center of `box`. */
function getDisplacement(box: TextBox, skew: Skew): { x: number; y: number } {
  const x = box.left + box.width / 2 - skew.centerX;
  const y = box.top + box.height / 2 - skew.centerY;
  return { x: y * getSlope(skew.vertical, x), y: x * getSlope(skew.horizontal, y) };
}

export function applySkew(box: TextBox, skew: Skew): TextBox {
  const { x, y } = getDisplacement(box, skew);
  return { ...box, left: box.left + x, top: box.top + y };
}

export function removeSkewFromBox(box: TextBox, skew: Skew): TextBox {
  // The displacement belongs to the level position, which one iteration approximates.
  const estimate = getDisplacement(box, skew);
  const { x, y } = getDisplacement(
    { ...box, left: box.left - estimate.x, top: box.top - estimate.y },
    skew,
  );
  // The upright box around a tilted line is taller than the line.
  const slope = Math.abs(getSlope(skew.horizontal, box.top - skew.centerY));
  const excess = Math.min(box.width * slope, box.height / 2);
  return { ...box, left: box.left - x, top: box.top - y + excess / 2, height: box.height - excess };
}

export function removeSkewFromBitmap(bitmap: Bitmap, skew: Skew): Bitmap {
  const { centerX, centerY, horizontal, vertical } = skew;
  if (horizontal === NO_TILT && vertical === NO_TILT) return bitmap;
  const { width, height, data: source } = bitmap;
  const data = new Uint8Array(source.length);
  for (let y = 0, target = 0; y < height; y++) {
    const stepX = 1 + (y - centerY) * vertical.slopeChangePerPixel;
    const stepY = getSlope(horizontal, y - centerY);
    // Adding 0.5 makes the truncation below round to the nearest pixel.
    let sourceX = (y - centerY) * getSlope(vertical, -centerX) + 0.5;
    let sourceY = y - centerX * stepY + 0.5;
    for (let x = 0; x < width; x++, target += 3, sourceX += stepX, sourceY += stepY) {
      const column = sourceX < 0 ? 0 : sourceX >= width ? width - 1 : sourceX | 0;
      const row = sourceY < 0 ? 0 : sourceY >= height ? height - 1 : sourceY | 0;
      const offset = (row * width + column) * 3;
      data[target] = source[offset] ?? 0;
      data[target + 1] = source[offset + 1] ?? 0;
      data[target + 2] = source[offset + 2] ?? 0;
    }
  }
  return { width, height, data };
}
