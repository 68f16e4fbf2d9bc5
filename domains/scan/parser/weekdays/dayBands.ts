import { isAxisLabel } from '../axis/axisLabels';
import { findBest, getMedian, getQuantile, listAdjacentPairs } from '../collections';
import { findEdges, type Edge } from '../picture/edges';
import { orientLine, sliceLine, type Sheet } from '../picture/sheet';
import { getCenter, getLength, samplePositions, uniteSpans, type Span } from '../span';
import type { DayHeader } from './missingHeaders';

const BODY_SAMPLE_COUNT = 64;
const HEADER_SAMPLE_COUNT = 12;
/** Caps each sample, so that a long faint ruling outweighs a short strong one. */
const MAX_CONTRAST = 16;
const TEXT_PENALTY = 16;
/** Penalties for lying one day's width away from the expected position. */
const INNER_DISTANCE_PENALTY = 6;
const OUTER_DISTANCE_PENALTY = 20;

/** The column or row of one weekday. */
export interface DayBand {
  header: DayHeader;
  across: Span;
  edges: Edge[];
}

/** High on a ruling or a block's side, and low on text. */
function measureBorder(sheet: Sheet, across: number, alongPositions: readonly number[]): number {
  let total = 0;
  for (const along of alongPositions) {
    total += sheet.isText(across, along)
      ? -TEXT_PENALTY
      : Math.min(sheet.getContrast.across(across, along), MAX_CONTRAST);
  }
  return total / alongPositions.length;
}

/** Where the period or time labels centered before `acrossLimit` end, or 0 without labels. */
function findAxisEnd(sheet: Sheet, alongStart: number, acrossLimit: number): number {
  const labels = sheet.lines
    .map((line) => {
      // A label may be fused with the text of the first day.
      const isFused = sheet.orientation === 'daysAsColumns' && !isAxisLabel(line.text);
      const wordEnd = line.text.search(/ (?![\d~-]|[ap]m|to )/i);
      return isFused && wordEnd > 0
        ? orientLine(sliceLine(line, 0, wordEnd), sheet.orientation)
        : line;
    })
    .filter(
      ({ text, across, along }) =>
        getCenter(across) < acrossLimit && along.start > alongStart && isAxisLabel(text),
    );
  return getQuantile(
    labels.map(({ across }) => across.end),
    0.6,
  );
}

/** Divides the sheet into one band per header, in `across` order. */
export function findDayBands(sheet: Sheet, headers: readonly DayHeader[]): DayBand[] {
  const headerSpan = uniteSpans(headers.map(({ along }) => along));
  const textEnd = Math.max(...sheet.lines.map(({ along }) => along.end));
  const alongPositions = [
    ...samplePositions(headerSpan, HEADER_SAMPLE_COUNT),
    ...samplePositions({ start: headerSpan.end, end: textEnd }, BODY_SAMPLE_COUNT),
  ];
  const pairs = listAdjacentPairs(headers.map(({ across }) => across));
  const pitch = getMedian(pairs.map(([first, second]) => getCenter(second) - getCenter(first)));

  const findBorder = (range: Span, expectedPositions: number[], penalty: number) => {
    const visible = {
      start: Math.max(range.start, 1),
      end: Math.min(range.end, sheet.across.end - 1),
    };
    const getScore = (position: number) => {
      const offsets = expectedPositions.map((expected) => Math.abs(position - expected));
      return (
        measureBorder(sheet, position, alongPositions) - (penalty * Math.min(...offsets)) / pitch
      );
    };
    return findBest(samplePositions(visible, Infinity), getScore) ?? getCenter(visible);
  };
  const borders = pairs.map(([first, second]) =>
    findBorder(
      { start: first.end, end: second.start },
      [(getCenter(first) + getCenter(second)) / 2],
      INNER_DISTANCE_PENALTY,
    ),
  );

  const headerIndent = getMedian(
    pairs.map(([, header], index) => header.start - (borders[index] ?? 0)),
  );
  const headerMargin = getMedian(
    pairs.map(([header], index) => (borders[index] ?? 0) - header.end),
  );
  const hasLeadingHeaders = headerIndent < headerMargin / 2;

  // An outer band is either as wide as the others, or its header is aligned in it like theirs.
  const findStart = (header: Span, end: number) => {
    const expected = [
      end - pitch,
      hasLeadingHeaders ? header.start - headerIndent : 2 * getCenter(header) - end,
    ];
    const axisEnd = findAxisEnd(
      sheet,
      headerSpan.end,
      Math.min(Math.max(...expected) + pitch / 4, header.start),
    );
    const start = Math.max(Math.min(...expected) - pitch / 2, Math.min(axisEnd, header.start - 1));
    return findBorder({ start, end: header.start }, expected, OUTER_DISTANCE_PENALTY);
  };
  const findEnd = (header: Span, start: number) => {
    const expected = [start + pitch, 2 * getCenter(header) - start];
    const end = Math.max(...expected) + pitch / 2;
    return findBorder({ start: header.end, end }, expected, OUTER_DISTANCE_PENALTY);
  };
  return headers
    .map((header, index) => {
      const [before, after] = [borders[index - 1], borders[index]];
      const across = {
        start: before ?? findStart(header.across, after ?? header.across.end),
        end: after ?? findEnd(header.across, before ?? header.across.start),
      };
      return { header, across };
    })
    .filter(({ across }) => getLength(across) > 0)
    .map((band) => ({ ...band, edges: findEdges(sheet, band.across) }));
}
