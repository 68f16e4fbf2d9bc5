import type { Slot } from '../axis/slots';
import { getBodyStart } from '../axis/timeAxis';
import { getShare, sortBy } from '../collections';
import { findEdges, type Edge } from '../picture/edges';
import type { Line, Region, Sheet } from '../picture/sheet';
import { splitFusedLines } from '../picture/splitLines';
import { containsPosition, getCenter, getLength, getOverlap, uniteSpans, type Span } from '../span';
import type { DayBand } from '../weekdays/dayBands';
import { mergeBlocks } from './blocks';
import { findLane } from './lanes';
import { cutSegments, type Segment } from './segments';
import { splitBySlot, splitRepeatedParagraphs } from './splitCells';
import { measureTableStyle } from './tableStyle';

const MAX_LANES_PER_DAY = 12;
/** With fewer edges per slot than this in most days, a table has no rulings. */
const MIN_EDGES_PER_SLOT = 0.3;
/** Only a ruling or a clear change of color cuts a line of text in two. */
const MIN_CUTTING_STRENGTH = 30;

/** A region of one day with the text inside it. */
export interface Cell extends Region {
  band: DayBand;
  lines: Line[];
  /** Both ends are visible in the pixels. */
  isOutlined: boolean;
}

function containsLine({ across, along }: Region, line: Line): boolean {
  return (
    containsPosition(across, getCenter(line.across)) &&
    containsPosition(along, getCenter(line.along))
  );
}

function listDayLines(sheet: Sheet, band: DayBand, extent: Span): Line[] {
  const lines = sheet.lines.filter((line) =>
    containsLine({ across: band.across, along: extent }, line),
  );
  if (sheet.orientation === 'daysAsColumns') return lines;
  const cuts = band.edges.filter(({ strength }) => strength >= MIN_CUTTING_STRENGTH).map(getCenter);
  return splitFusedLines(lines, cuts, sheet.orientation);
}

/** Finds the blocks of parallel classes, each of which has its own edges. */
function findParallelBlocks(
  sheet: Sheet,
  band: DayBand,
  lines: readonly Line[],
  findBlocks: (lane: Span, edges: Edge[], lines: readonly Line[]) => Segment[],
): Segment[] {
  const blocks: Segment[] = [];
  for (const line of lines) {
    if (blocks.length >= MAX_LANES_PER_DAY) break;
    if (blocks.some((block) => block.lines.includes(line))) continue;
    const lane = findLane(sheet, band.across, line);
    if (!lane) continue;
    const laneLines = lines.filter(
      (other) =>
        containsPosition(lane, getCenter(other.across)) &&
        !blocks.some((block) => block.lines.includes(other)),
    );
    const block = findBlocks(lane, findEdges(sheet, lane), laneLines).find((other) =>
      other.lines.includes(line),
    );
    if (block) blocks.push(block);
  }
  return blocks;
}

/** Finds the cells with text in every day. Without `slots`, it searches down to the picture's end. */
export function findCells(sheet: Sheet, bands: readonly DayBand[], slots: readonly Slot[]): Cell[] {
  const bodyStart = getBodyStart(bands);
  const axisSpan = slots.length > 0 ? uniteSpans(slots.map(({ along }) => along)) : sheet.along;
  // On a continuous axis, a class may start before the first label.
  const extent = { start: bodyStart, end: axisSpan.end };
  const days = bands.map((band) => {
    const lines = listDayLines(sheet, band, extent);
    return { band, lines, segments: cutSegments(sheet, band.across, band.edges, lines, extent) };
  });
  const style = measureTableStyle(
    days.map(({ segments }) => segments),
    extent,
    sheet.textHeight,
  );
  const hasRulings =
    getShare(days, ({ segments }) => segments.length - 2 >= slots.length * MIN_EDGES_PER_SLOT) >=
    0.5;

  const findBlocks = (lane: Span, edges: Edge[], lines: readonly Line[]) =>
    mergeBlocks(sheet, cutSegments(sheet, lane, edges, lines, extent), style, slots);
  const splitBlock = (block: Segment) => {
    const isInHeader = block.along.start < bodyStart - sheet.textHeight;
    const isOpen = isInHeader || (!hasRulings && style.isBackground(block.fill));
    if (!isOpen || slots.length === 0)
      return isInHeader ? [] : splitRepeatedParagraphs(block, slots);
    const lines = block.lines.filter(({ along }) => getCenter(along) > axisSpan.start);
    return splitBySlot({ ...block, lines }, slots);
  };

  return days.flatMap(({ band, lines }) => {
    const parallelBlocks = findParallelBlocks(sheet, band, lines, findBlocks);
    const otherLines = lines.filter(
      (line) => !parallelBlocks.some((block) => block.lines.includes(line)),
    );
    const cells = [...parallelBlocks, ...findBlocks(band.across, band.edges, otherLines)]
      .filter((block) => block.lines.length > 0)
      .flatMap(splitBlock)
      .filter(
        ({ along }) =>
          getOverlap(along, axisSpan) > Math.min(getLength(along), sheet.textHeight) / 2,
      )
      .map(({ across, along, lines: cellLines, startEdge, endEdge }) => ({
        band,
        across,
        along,
        lines: cellLines,
        isOutlined: startEdge !== null && endEdge !== null,
      }));
    return sortBy(cells, ({ along }) => along.start);
  });
}
