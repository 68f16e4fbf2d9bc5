import type { MinuteRange } from '@/domains/course/sessionTimes';

import type { GridEntry } from './entries';
import { BLOCK_GAP, type GridMetrics, MIN_TAPPABLE_WIDTH, ROUNDING_TOLERANCE } from './metrics';
import {
  getEndOffset,
  getStartOffset,
  hasVerticalOverlap,
  type VerticalExtent,
  type VerticalScale,
} from './scale';

/** A rectangle in a day's column, including the gap to its neighbours. */
export interface Frame extends VerticalExtent {
  left: number;
  width: number;
}

export interface EntryBlock extends Frame {
  kind: 'entry';
  key: string;
  entry: GridEntry;
  /** What a tap lists when the block is too narrow to be picked on its own. */
  overlapGroup: GridEntry[] | null;
}

/** Stands for the entries of one row, where side by side they would be too thin for any text. */
export interface SummaryBlock extends Frame, MinuteRange {
  kind: 'summary';
  key: string;
  entries: GridEntry[];
}

export type GridBlock = EntryBlock | SummaryBlock;

interface Placement extends VerticalExtent {
  entry: GridEntry;
  columnIndex: number;
}

/** Placements that overlap directly or through others, and the bottom of each of their columns. */
interface Cluster {
  placements: Placement[];
  columnBottoms: number[];
}

/** So many blocks may each be one line of text wide. More of them are legible only if wider. */
const MAX_SLIM_COLUMN_COUNT = 3;
const MIN_CROWDED_LINE_COUNT = 1.6;

function placeEntry(entry: GridEntry, scale: VerticalScale, minHeight: number): Placement {
  const start = getStartOffset(scale, entry.startMinute);
  const height = Math.max(minHeight, getEndOffset(scale, entry.endMinute) - start);
  return { entry, top: Math.min(start, scale.height - height), height, columnIndex: 0 };
}

/** Gives each placement the leftmost column that is free at its top. */
function assignColumns(placements: Placement[]): Cluster[] {
  const clusters: Cluster[] = [];
  let cluster: Cluster = { placements: [], columnBottoms: [] };
  let clusterBottom = 0;
  placements.sort((first, second) => first.top - second.top || second.height - first.height);

  for (const placement of placements) {
    const top = placement.top + ROUNDING_TOLERANCE;
    if (top >= clusterBottom) {
      cluster = { placements: [], columnBottoms: [] };
      clusters.push(cluster);
    }
    const freeIndex = cluster.columnBottoms.findIndex((bottom) => bottom <= top);
    placement.columnIndex = freeIndex === -1 ? cluster.columnBottoms.length : freeIndex;
    cluster.columnBottoms[placement.columnIndex] = placement.top + placement.height;
    cluster.placements.push(placement);
    clusterBottom = Math.max(clusterBottom, placement.top + placement.height);
  }
  return clusters;
}

function createEntryBlocks({ placements }: Cluster, width: number): EntryBlock[] {
  const isNarrow = width - BLOCK_GAP < MIN_TAPPABLE_WIDTH;
  const overlapGroup = isNarrow ? placements.map(({ entry }) => entry) : null;
  return placements.map(({ entry, top, height, columnIndex }) => {
    const left = columnIndex * width;
    return { kind: 'entry', key: entry.key, entry, overlapGroup, top, height, left, width };
  });
}

/** One block for each row, or for each run of rows that hold the same entries. */
function createSummaryBlocks(
  { placements }: Cluster,
  scale: VerticalScale,
  width: number,
): SummaryBlock[] {
  const clusterTop = placements[0]?.top ?? 0;
  const clusterBottom = Math.max(...placements.map(({ top, height }) => top + height));
  const extent = { top: clusterTop, height: clusterBottom - clusterTop };
  const blocks: SummaryBlock[] = [];

  for (const row of scale.rows) {
    if (row.kind === 'break' || !hasVerticalOverlap(row, extent)) continue;
    const entries = placements
      .filter((placement) => hasVerticalOverlap(placement, row))
      .map(({ entry }) => entry);
    const top = Math.max(row.top, clusterTop);
    const bottom = Math.min(row.top + row.height, clusterBottom);
    const { startMinute, endMinute } = row;
    const last = blocks.at(-1);
    if (last?.entries.length === entries.length && last.entries.at(-1) === entries.at(-1)) {
      last.height = bottom - last.top;
      last.endMinute = endMinute;
    } else {
      const frame = { top, height: bottom - top, left: 0, width };
      blocks.push({
        kind: 'summary',
        key: `summary:${top}`,
        entries,
        startMinute,
        endMinute,
        ...frame,
      });
    }
  }
  return blocks;
}

/** The blocks of one day from top to bottom. Entries that would cover each other sit side by side. */
export function layOutDay(
  entries: readonly GridEntry[],
  scale: VerticalScale,
  { columnWidth, lineHeight, minBlockHeight }: GridMetrics,
): GridBlock[] {
  const placements = entries.map((entry) => placeEntry(entry, scale, minBlockHeight));
  return assignColumns(placements).flatMap((cluster): GridBlock[] => {
    const columnCount = cluster.columnBottoms.length;
    const width = columnWidth / columnCount;
    const minLineCount = columnCount <= MAX_SLIM_COLUMN_COUNT ? 1 : MIN_CROWDED_LINE_COUNT;
    return width - BLOCK_GAP >= minLineCount * lineHeight
      ? createEntryBlocks(cluster, width)
      : createSummaryBlocks(cluster, scale, columnWidth);
  });
}
