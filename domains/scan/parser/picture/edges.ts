import { getLast, getMedian, getQuantile, groupRuns } from '../collections';
import { getLength, samplePositions, type Span } from '../span';
import type { Direction, Region, Sheet } from './sheet';

const SAMPLE_COUNT = 24;
const PROBE_STEP = 4;
const MAX_FLAT_CONTRAST = 1;
const MIN_CLEAR_SAMPLE_COUNT = 6;
/** Keeps the samples off the borders of a lane. */
const LANE_INSET = 0.08;
/** An edge must show in this share of the samples outside text. */
const MIN_COVERAGE = 0.7;
const MIDDLE_SHARE = 0.5;
const MIN_UNIFORMITY = 0.7;
const MIN_STRENGTH = 4;
/** Compression leaves weaker halos around text. */
const MIN_STRENGTH_BEHIND_TEXT = 12;
/** An edge must stand out from the gradient within this distance, and from the lane's noise. */
const BASELINE_RADIUS = 9;
const MIN_BASELINE_RATIO = 2.5;
const MIN_NOISE_RATIO = 5;
const MAX_GAP_WITHIN_EDGE = 2;
const CORNER_RADIUS = 5;
const MIN_SIDE_RATIO = 0.3;
const MIN_INK_CONTRAST = 30;
const MIN_INK_SHARE = 0.02;

/** A ruling or a change of fill that crosses a lane. */
export interface Edge extends Span {
  strength: number;
  /** False for an underline or a badge in the middle of the lane. */
  reachesSide: boolean;
}

/** The contrast that most of `positions` share at `along`. */
function measureStrength(sheet: Sheet, positions: readonly number[], along: number): number {
  const contrasts: number[] = [];
  const clearContrasts: number[] = [];
  // A strongly rounded block has a straight edge only in its middle.
  let weakestInMiddle = Infinity;
  const margin = (positions.length * (1 - MIDDLE_SHARE)) / 2;
  for (let index = 0; index < positions.length; index++) {
    const across = positions[index] ?? 0;
    const contrast = sheet.getContrast.along(across, along);
    const isClear = !sheet.isText(across, along);
    contrasts.push(contrast);
    if (isClear) clearContrasts.push(contrast);
    const isInMiddle = index >= margin && index < positions.length - margin;
    if (isInMiddle && (contrast < weakestInMiddle || !isClear))
      weakestInMiddle = isClear ? contrast : 0;
  }
  if (clearContrasts.length >= MIN_CLEAR_SAMPLE_COUNT) {
    return Math.max(getQuantile(clearContrasts, 1 - MIN_COVERAGE), weakestInMiddle);
  }
  // Letters vary in contrast from sample to sample, and a ruling behind them does not.
  const weakest = Math.min(...contrasts);
  const isUniform =
    weakest >= MIN_STRENGTH_BEHIND_TEXT && weakest >= getMedian(contrasts) * MIN_UNIFORMITY;
  return isUniform ? weakest : 0;
}

/** Finds the edges that cross `lane`, a span in the `across` direction, in `along` order. */
export function findEdges(sheet: Sheet, lane: Span): Edge[] {
  const inset = getLength(lane) * LANE_INSET;
  const positions = samplePositions(
    { start: lane.start + inset, end: lane.end - inset },
    SAMPLE_COUNT,
  );
  // Most rows of a screenshot are flat, which a few samples show.
  const probes = positions.filter((_, index) => index % PROBE_STEP === 0);
  const isFlat = (along: number) =>
    probes.every((across) => sheet.getContrast.along(across, along) <= MAX_FLAT_CONTRAST);
  const strengths = Array.from({ length: sheet.along.end }, (_, along) =>
    along === 0 || along === sheet.along.end - 1 || isFlat(along)
      ? 0
      : measureStrength(sheet, positions, along),
  );
  const minStrength = MIN_STRENGTH + MIN_NOISE_RATIO * getMedian(strengths);
  const peaks = strengths.flatMap((strength, position) => {
    if (strength < minStrength) return [];
    const start = Math.max(0, position - BASELINE_RADIUS);
    const baseline = getQuantile(strengths.slice(start, position + BASELINE_RADIUS + 1), 0.2);
    return strength >= baseline * MIN_BASELINE_RATIO ? [{ position, strength }] : [];
  });
  return groupRuns(
    peaks,
    (previous, peak) => peak.position - previous.position <= MAX_GAP_WITHIN_EDGE + 1,
  ).map((run) => {
    const span = { start: run[0].position, end: getLast(run).position + 1 };
    const strength = Math.max(...run.map((peak) => peak.strength));
    const corner = samplePositions(
      { start: span.start - CORNER_RADIUS, end: span.end + CORNER_RADIUS },
      Infinity,
    );
    const reachesSide = [positions[0] ?? 0, positions.at(-1) ?? 0].some((across) =>
      corner.some((along) => sheet.getContrast.along(across, along) >= strength * MIN_SIDE_RATIO),
    );
    return { ...span, strength, reachesSide };
  });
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
