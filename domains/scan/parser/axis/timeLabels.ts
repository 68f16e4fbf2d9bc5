import {
  findClockTimes,
  getDialDistance,
  resolveClockTimes,
  type PrintedTime,
} from '../clockTimes';
import {
  findBest,
  findBestChain,
  getLast,
  getMedian,
  getShare,
  groupRuns,
  listAdjacentPairs,
  sortBy,
  type Run,
} from '../collections';
import { orientLine, sliceLine, type Line, type Region, type Sheet } from '../picture/sheet';
import { getCenter, getLength, getOverlap, uniteSpans } from '../span';

const MAX_LABEL_COUNT = 100;
const MIN_STACKED_SHARE = 0.7;
const MAX_PERIOD_MINUTES = 300;
/** A break between two periods is shorter than this share of the periods around it. */
const MAX_BREAK_RATIO = 0.7;
const BARE_HOUR_RANGE = /^(\d{1,2}) ?(?:[-~]|to) ?(\d{1,2})$/i;
const COMPACT_RANGE = /^([012]?\d)([0-5][05]) ?([-~]) ?(?:([012]?\d)([0-5][05]))?$/;
const UNFINISHED_TIME = /\d[:.]\d?$/;

/** A start time on the axis, with its end time if one is printed. */
export interface TimeLabel extends Region {
  start: number;
  end: number | null;
}

type TimeToken = PrintedTime & Region;

/** Rejoins a time that wrapped in a narrow header, as "15:00-17:0" above "0". */
function joinWrappedTimes(lines: readonly Line[]): Line[] {
  return lines.map((line) => {
    if (!UNFINISHED_TIME.test(line.text)) return line;
    const { left, top, width, height } = line.box;
    const rest = lines.find(
      ({ text, box }) =>
        /^\d{1,2}(?![\d:.])/.test(text) &&
        Math.abs(box.top - top - height) < height * 0.8 &&
        box.left > left - height &&
        box.left < left + width,
    );
    return rest ? { ...line, text: line.text + rest.text } : line;
  });
}

/** Rewrites "0800-0850", and "8-9" where it means hours and not periods 8 and 9. */
export function expandShortRanges(lines: readonly Line[]): Line[] {
  const ranges = lines.flatMap(({ text }) => {
    const match = BARE_HOUR_RANGE.exec(text);
    return match ? [{ first: Number(match[1]), last: Number(match[2]) }] : [];
  });
  const isHours =
    getShare(listAdjacentPairs(ranges), ([range, next]) => range.last === next.first) >= 0.4;
  return lines.map((line) => {
    const text = isHours ? line.text.replace(BARE_HOUR_RANGE, '$1:00-$2:00') : line.text;
    return { ...line, text: text.replace(COMPACT_RANGE, '$1:$2$3$4:$5') };
  });
}

function listTokens(sheet: Sheet, lines: readonly Line[]): TimeToken[] {
  return joinWrappedTimes(lines).flatMap((line) => {
    const times = findClockTimes(line.text);
    const getSeparator = (first: { endIndex: number }, second: { startIndex: number }) =>
      line.text.slice(first.endIndex, second.startIndex);
    // Both times of a range share one region, which is what pairs them later.
    const ranges = groupRuns(
      times,
      (previous, time, run) =>
        run.length === 1 && /[-~至]|to|bis| a /i.test(getSeparator(previous, time)),
    );
    return ranges.flatMap((range) => {
      const part =
        ranges.length === 1 ? line : sliceLine(line, range[0].startIndex, getLast(range).endIndex);
      const { across, along } = orientLine(part, sheet.orientation);
      return range.map((time) => ({ ...time, across, along }));
    });
  });
}

/** Whether the gaps alternate between long and short, as in a list of starts and ends. */
function hasStartsAndEnds(tokens: readonly TimeToken[]): boolean {
  const gaps = listAdjacentPairs(tokens).map(([first, second]) => getDialDistance(first, second));
  const breakCount = gaps.filter(
    (gap, index) => gap < MAX_BREAK_RATIO * Math.min(gaps[index - 1] ?? 0, gaps[index + 1] ?? 0),
  ).length;
  return breakCount >= tokens.length / 5;
}

/** Pairs a start with the end printed below it. A missed time must not shift the later pairs. */
function pairStackedTimes(tokens: readonly TimeToken[]): Run<TimeToken>[] {
  const gaps = listAdjacentPairs(tokens).map(([first, second]) => getDialDistance(first, second));
  const usualDuration =
    findBest(
      gaps.filter((gap, index) => gap > (gaps[index + 1] ?? 0) && gap <= MAX_PERIOD_MINUTES),
      (gap) => gaps.filter((other) => other === gap).length,
    ) ?? 0;
  const usualPairs = groupRuns(
    tokens,
    (previous, token, run) =>
      run.length === 1 && getDialDistance(previous, token) === usualDuration,
  );
  return groupRuns(
    usualPairs,
    (previous, next, run) =>
      run.length === 1 &&
      previous.length + next.length === 2 &&
      getDialDistance(previous[0], next[0]) > 0,
  ).map((run) => run.flat() as Run<TimeToken>);
}

function groupTokens(tokens: readonly TimeToken[]): Run<TimeToken>[] {
  const groups = groupRuns(
    sortBy(tokens, ({ along }) => getCenter(along)),
    (previous, token) =>
      getOverlap(previous.along, token.along) >
      Math.min(getLength(previous.along), getLength(token.along)) / 2,
  ).map((group) => sortBy(group, ({ across }) => across.start) as Run<TimeToken>);
  const sorted = groups.flat();
  const isStacked =
    getShare(groups, (group) => group.length === 1) > MIN_STACKED_SHARE && hasStartsAndEnds(sorted);
  return isStacked ? pairStackedTimes(sorted) : groups;
}

/** Completes a range whose start or end was missed, where most labels print both. */
function completeRanges(labels: readonly TimeLabel[]): TimeLabel[] {
  const durations = labels.flatMap(({ start, end }) => (end === null ? [] : end - start));
  if (durations.length < labels.length / 2) return [...labels];
  const duration = getMedian(durations);
  return labels.map((label, index) => {
    if (label.end !== null) return label;
    const time = label.start;
    const previousEnd = labels[index - 1]?.end ?? null;
    const nextStart = labels[index + 1]?.start ?? Infinity;
    const followsPrevious = previousEnd !== null && time - previousEnd < duration / 2;
    const isEnd =
      !followsPrevious && (nextStart - time < duration / 2 || previousEnd === time - duration);
    return isEnd
      ? { ...label, start: Math.max(time - duration, previousEnd ?? 0), end: time }
      : {
          ...label,
          end: nextStart > time ? Math.min(time + duration, nextStart) : time + duration,
        };
  });
}

/** Reads the times among the axis lines, and drops those that break the ascending order. */
export function readTimeLabels(sheet: Sheet, lines: readonly Line[]): TimeLabel[] {
  const groups = groupTokens(listTokens(sheet, lines)).slice(0, MAX_LABEL_COUNT);
  const starts = resolveClockTimes(groups.map(([start]) => start));
  const labels = groups.map((group, index): TimeLabel => {
    const [startToken, endToken] = group;
    const start = starts[index] ?? 0;
    const duration = endToken ? getDialDistance(startToken, endToken) : 0;
    return {
      start,
      end: duration > 0 && duration <= MAX_PERIOD_MINUTES ? start + duration : null,
      across: uniteSpans(group.map(({ across }) => across)),
      along: uniteSpans(group.map(({ along }) => along)),
    };
  });
  return findBestChain(
    completeRanges(labels),
    () => 1,
    (previous, label) =>
      label.start > previous.start && getOverlap(previous.across, label.across) > -sheet.textHeight
        ? 0
        : null,
  ).items;
}
