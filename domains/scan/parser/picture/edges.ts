import { getQuantile, groupRuns, getLast } from '../collections';
import { getLength, samplePositions, type Span } from '../span';
import type { Direction, Region, Sheet } from './sheet';

const SAMPLE_COUNT = 24;
const MIN_CLEAR_SAMPLE_COUNT = 6;
/** Keeps the samples off the borders and rounded corners of a lane. */
const LANE_INSET = 0.08;
/** An edge must show in this share of the samples outside text; behind text, in all. */
const MIN_CLEAR_COVERAGE = 0.7;

const MIN_STRENGTH = 4;
/** An edge must stand out from the noise or gradient within this distance. */
const BASELINE_RADIUS = 9;
const MIN_BASELINE_RATIO = 2.5;
const MAX_GAP_WITHIN_EDGE = 2;
const MIN_INK_CONTRAST = 30;
const MIN_INK_SHARE = 0.02;

/** A ruling or a change of fill that crosses a lane. */
export interface Edge extends Span {
  strength: number;
}

function measureStrengths(sheet: Sheet, lane: Span): number[] {
  const inset = getLength(lane) * LANE_INSET;
  const positions = samplePositions(
    { start: lane.start + inset, end: lane.end - inset },
    SAMPLE_COUNT,
  );
  const getContrast = sheet.getContrast.along;
  const maxFlatCount = positions.length - MIN_CLEAR_SAMPLE_COUNT * MIN_CLEAR_COVERAGE;
  const strengths = new Array<number>(sheet.along.end).fill(0);
  for (let along = 1; along < sheet.along.end - 1; along++) {
    const contrasts: number[] = [];
    const clearContrasts: number[] = [];
    let flatCount = 0;
    for (const across of positions) {
      const contrast = getContrast(across, along);
      contrasts.push(contrast);
      if (contrast === 0) flatCount++;
      if (!sheet.isText(across, along)) clearContrasts.push(contrast);
    }
    if (flatCount > maxFlatCount) continue;
    strengths[along] =
      clearContrasts.length >= MIN_CLEAR_SAMPLE_COUNT
        ? getQuantile(clearContrasts, 1 - MIN_CLEAR_COVERAGE)
        : Math.min(...contrasts);
  }
  return strengths;
}

/** Finds the edges that cross `lane`, a span in the `across` direction, in `along` order. */
export function findEdges(sheet: Sheet, lane: Span): Edge[] {
  const strengths = measureStrengths(sheet, lane);
  const peaks = strengths.flatMap((strength, position) => {
    if (strength < MIN_STRENGTH) return [];
    const start = Math.max(0, position - BASELINE_RADIUS);
    const baseline = getQuantile(strengths.slice(start, position + BASELINE_RADIUS + 1), 0.2);
    return strength >= baseline * MIN_BASELINE_RATIO ? [{ position, strength }] : [];
  });
  return groupRuns(
    peaks,
    (previous, peak) => peak.position - previous.position <= MAX_GAP_WITHIN_EDGE + 1,
  ).map((run) => ({
    start: run[0].position,
    end: getLast(run).position + 1,
    strength: Math.max(...run.map((peak) => peak.strength)),
  }));
}

/**
 * Whether `region` holds marks, such as a label that recognition missed. Only contrast in
 * `direction` counts, so a ruling that runs in that direction is ignored.
 */
export function hasInk(sheet: Sheet, region: Region, direction: Direction): boolean {
  if (region.across.start < 0 || region.across.end > sheet.across.end) return false;
  if (region.along.start < 0 || region.along.end > sheet.along.end) return false;
  const contrasts = samplePositions(region.across, SAMPLE_COUNT).flatMap((across) =>
    samplePositions(region.along, SAMPLE_COUNT).map((along) =>
      sheet.getContrast[direction](across, along),
    ),
  );
  return getQuantile(contrasts, 1 - MIN_INK_SHARE) >= MIN_INK_CONTRAST;
}
