import { getShare } from '../collections';
import type { Line, Region, Sheet } from '../picture/sheet';
import { getCenter, getLength, samplePositions, type Span } from '../span';

const WALL_SAMPLE_COUNT = 20;
const MIN_WALL_COVERAGE = 0.8;
const MIN_WALL_CONTRAST = 6;
const MAX_TEXT_DEPTH = 4;
/** In line heights. Letters and icons are shorter than a wall. */
const MIN_WALL_LENGTH = 2.5;
/** A block that takes more of its day than this is not beside another one. */
const MAX_LANE_SHARE = 0.62;
const MIN_LANE_SHARE = 0.15;

function isWallPixel(sheet: Sheet, across: number, along: number): boolean {
  // The wall of a narrow column may touch the margin of its text, but never lies deep inside.
  const depth = sheet.orientation === 'daysAsColumns' ? MAX_TEXT_DEPTH : 0;
  if (sheet.isText(across - depth, along) && sheet.isText(across + depth, along)) return false;
  return sheet.getContrast.across(across, along) >= MIN_WALL_CONTRAST;
}

function isWall(sheet: Sheet, across: number, line: Line): boolean {
  const center = Math.floor(getCenter(line.along));
  const minLength = Math.max(getLength(line.along), MIN_WALL_LENGTH * line.box.height);
  const measureRun = (step: 1 | -1) => {
    let length = 0;
    while (length < minLength && isWallPixel(sheet, across, center + step * length)) {
      length++;
    }
    return length;
  };
  return measureRun(1) + measureRun(-1) >= minLength;
}

function findWall(sheet: Sheet, line: Line, from: number, to: number): number {
  const step = to > from ? 1 : -1;
  for (let across = Math.round(from); (to - across) * step > 0; across += step) {
    if (isWall(sheet, across, line)) return across;
  }
  return to;
}

/** Whether a wall inside `band` runs along all of `block`, as it does beside a parallel class. */
export function hasInnerWall(sheet: Sheet, band: Span, block: Region): boolean {
  const margin = getLength(band) * MIN_LANE_SHARE;
  const positions = samplePositions(block.along, WALL_SAMPLE_COUNT);
  return [block.across.start, block.across.end]
    .filter((across) => across > band.start + margin && across < band.end - margin)
    .some(
      (across) =>
        getShare(positions, (along) => isWallPixel(sheet, across, along)) >= MIN_WALL_COVERAGE,
    );
}

/** The part of `band` that holds `line`, if parallel classes divide the day there; otherwise null. */
export function findLane(sheet: Sheet, band: Span, line: Line): Span | null {
  const maxLength = getLength(band) * MAX_LANE_SHARE;
  if (getLength(line.across) > maxLength) return null;
  const lane = {
    start: findWall(sheet, line, Math.max(line.across.start, band.start), band.start),
    end: findWall(sheet, line, Math.min(line.across.end, band.end), band.end),
  };
  const length = getLength(lane);
  return length <= maxLength && length >= getLength(band) * MIN_LANE_SHARE ? lane : null;
}
