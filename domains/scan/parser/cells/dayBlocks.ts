import { groupBy } from '@/core/collections';

import { hasNameLine } from '../fields/rows';
import { findEdges, type Edge } from '../picture/edges';
import type { Line, Sheet } from '../picture/sheet';
import { containsPosition, getCenter, uniteSpans, type Span } from '../span';
import type { DayBand } from '../weekdays/dayBands';
import { findLane, hasInnerWall } from './lanes';
import type { Segment } from './segments';

/** Each lane costs a pass over its pixels. */
const MAX_LANE_COUNT = 30;

/** Cuts a lane at its edges into the blocks that hold `lines`. */
type BlockFinder = (lane: Span, edges: Edge[], lines: readonly Line[]) => Segment[];

/** Some tables give the room its own column or row within each day. */
function attachDetailBlocks(blocks: readonly Segment[]): Segment[] {
  const named = blocks.filter(({ lines }) => hasNameLine(lines));
  const findOwner = (block: Segment) =>
    named.includes(block)
      ? block
      : (named.find(({ along }) => containsPosition(along, getCenter(block.along))) ?? block);
  return [...groupBy(blocks, findOwner)].map(([owner, parts]) => ({
    ...owner,
    across: uniteSpans(parts.map(({ across }) => across)),
    lines: parts.flatMap(({ lines }) => lines),
  }));
}

/** Finds the blocks of one day: first those of parallel classes, which have their own edges. */
export function findDayBlocks(
  sheet: Sheet,
  band: DayBand,
  lines: readonly Line[],
  findBlocks: BlockFinder,
): Segment[] {
  const parallelBlocks: Segment[] = [];
  const remaining = new Set(lines);
  let laneCount = 0;
  for (const line of remaining) {
    const lane = findLane(sheet, band.across, line);
    if (!lane) continue;
    if (++laneCount > MAX_LANE_COUNT) break;
    const laneLines = [...remaining].filter(({ across }) =>
      containsPosition(lane, getCenter(across)),
    );
    const block = findBlocks(lane, findEdges(sheet, lane), laneLines).find((other) =>
      other.lines.includes(line),
    );
    if (!block || !hasInnerWall(sheet, band.across, block)) continue;
    parallelBlocks.push(block);
    block.lines.forEach((blockLine) => remaining.delete(blockLine));
  }
  const wideBlocks = findBlocks(band.across, band.edges, [...remaining]);
  return parallelBlocks.length > 0
    ? attachDetailBlocks([...parallelBlocks, ...wideBlocks])
    : wideBlocks;
}
