import type { TimeAxis } from '../axis/slots';
import { getBodyStart } from '../axis/timeAxis';
import { getMedian, getShare, sortBy } from '../collections';
import type { Edge } from '../picture/edges';
import type { Line, Region, Sheet } from '../picture/sheet';
import { splitFusedLines } from '../picture/splitLines';
import { containsPosition, getCenter, getLength, getOverlap, uniteSpans, type Span } from '../span';
import type { DayBand } from '../weekdays/dayBands';
import { mergeBlocks } from './blocks';
import { findDayBlocks } from './dayBlocks';
import { cutSegments, type Segment } from './segments';
import { listParagraphs, splitBySlot, splitParagraphs } from './splitCells';
import { measureTableStyle, type TableStyle } from './tableStyle';

const MIN_COLORED_SHARE = 0.7;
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
  /** The cell has no fill, in a table whose classes are colored blocks. */
  lacksUsualFill: boolean;
}

/** What the whole table shows about how to read one block. */
interface TableTraits {
  style: TableStyle;
  /** A block that starts before this position includes the weekday's name. */
  headerLimit: number;
  textHeight: number;
  usualLineCount: number;
  hasColoredBlocks: boolean;
  hasRulings: boolean;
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

/** The positions where a cell may begin: between periods, or on a full or half interval of time. */
function listBorders(axis: TimeAxis): number[] {
  return axis.slots.flatMap(({ along }) =>
    axis.kind === 'continuous'
      ? [along.start, getCenter(along), along.end]
      : [along.start, along.end],
  );
}

/** Splits the blocks that hold several cells, and drops the text above and below the table. */
function splitBlocks(blocks: readonly Segment[], axis: TimeAxis, table: TableTraits): Segment[] {
  const axisSpan = uniteSpans(axis.slots.map(({ along }) => along));
  return blocks
    .flatMap((block) => {
      const isPlain = table.style.isBackground(block.fill);
      const isInHeader = block.along.start < table.headerLimit;
      const isOpen = isInHeader || block.along.end > axisSpan.end + table.textHeight;
      if (isPlain && isOpen && table.hasColoredBlocks) return [];
      if (!isInHeader && !(isPlain && !table.hasRulings)) {
        return splitParagraphs(block, listBorders(axis), table.usualLineCount);
      }
      const lines = block.lines.filter(({ along }) => getCenter(along) > axisSpan.start);
      return splitBySlot({ ...block, lines }, axis.slots);
    })
    .filter(
      ({ along }) => getOverlap(along, axisSpan) > Math.min(getLength(along), table.textHeight) / 2,
    );
}

/** Finds the cells with text in every day. Without `axis`, it searches down to the picture's end. */
export function findCells(sheet: Sheet, bands: readonly DayBand[], axis: TimeAxis | null): Cell[] {
  const slots = axis?.slots ?? [];
  // On a continuous axis, a class may start before the first label.
  const extent = { start: getBodyStart(bands), end: slots.at(-1)?.along.end ?? sheet.along.end };
  const days = bands.map((band) => {
    const lines = listDayLines(sheet, band, extent);
    return { band, lines, segments: cutSegments(sheet, band.across, band.edges, lines, extent) };
  });
  const style = measureTableStyle(
    days.map(({ segments }) => segments),
    extent,
    sheet.textHeight,
  );
  const periods = axis?.kind === 'continuous' ? [] : slots;
  const findBlocks = (lane: Span, edges: Edge[], lines: readonly Line[]) =>
    mergeBlocks(cutSegments(sheet, lane, edges, lines, extent), style, periods).filter(
      (block) => block.lines.length > 0,
    );

  const blocksByDay = days.map(({ band, lines }) => ({
    band,
    blocks: findDayBlocks(sheet, band, lines, findBlocks),
  }));
  const headerLimit = extent.start - sheet.textHeight;
  const isBelowHeader = ({ along }: Segment) => along.start >= headerLimit;
  const bodyBlocks = blocksByDay.flatMap(({ blocks }) => blocks).filter(isBelowHeader);
  const table: TableTraits = {
    style,
    headerLimit,
    textHeight: sheet.textHeight,
    usualLineCount: getMedian(
      bodyBlocks.map((block) => Math.max(...listParagraphs(block).map(({ length }) => length))),
    ),
    hasColoredBlocks:
      getShare(bodyBlocks, ({ fill }) => !style.isBackground(fill)) >= MIN_COLORED_SHARE,
    hasRulings:
      getShare(days, ({ segments }) => segments.length - 2 >= slots.length * MIN_EDGES_PER_SLOT) >=
      0.5,
  };

  return blocksByDay.flatMap(({ band, blocks }) =>
    sortBy(
      axis ? splitBlocks(blocks, axis, table) : blocks.filter(isBelowHeader),
      ({ along }) => along.start,
    ).map(({ across, along, lines, fill, startEdge, endEdge }) => ({
      band,
      across,
      along,
      lines,
      lacksUsualFill: table.hasColoredBlocks && style.isBackground(fill),
      isOutlined: startEdge !== null && endEdge !== null,
    })),
  );
}
