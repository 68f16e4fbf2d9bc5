import { ICON_SIZES, SPACING } from '@/tokens/layout';

import { isTakingPlace } from '../occurrences';
import { type GridEntry, isClass } from './entries';
import { type GridMetrics, ROUNDING_TOLERANCE } from './metrics';
import { ELLIPSIS, fitName, fitRoom, fitTitle, type TextBox } from './textFit';
import { measureText } from './textWidth';

/** A narrower block turns its text on its side. */
export const MIN_UPRIGHT_WIDTH = 36;
/** A block at least this wide has room for its time. */
export const ROOMY_WIDTH = 84;
const MEDIUM_WIDTH = 60;
const MIN_PADDING_Y = SPACING.xxs;
const MAX_NAME_LINE_COUNT = 6;
const SIDEWAYS_ROOM_SHARE = 0.4;
const SIDEWAYS_SEPARATOR = ' · ';

export interface BlockSize {
  width: number;
  height: number;
}

export interface TagLabels {
  label: string;
  shortLabel?: string;
}

export interface TagLayout {
  /** Null leaves only the icon. */
  label: string | null;
  /** Puts the icon on a line of its own, above the label. */
  isStacked: boolean;
}

export interface BlockText {
  paddingX: number;
  paddingY: number;
  nameLines: string[];
  time: string | null;
  /** For as many of the tags as have room, in their order. */
  tagLayouts: TagLayout[];
  roomLines: string[];
  /** No tag has a line, so the first one's icon goes before the room. */
  hasRoomIcon: boolean;
  /** The offsets from the block's top between which it has no text. */
  blankTop: number;
  blankBottom: number;
}

export function fitEntryName(entry: GridEntry, box: TextBox): string[] {
  if (!isClass(entry)) return fitTitle(entry.item.title, box);
  return fitName(entry.course.name, entry.course.abbreviatedName, box);
}

function getRoom(entry: GridEntry): string | null {
  return isClass(entry) && isTakingPlace(entry) ? entry.classroom : null;
}

function isRoomLegible(room: string | null, width: number): boolean {
  return room !== null && !fitRoom(room, { width, lineCount: 1 }).join('').endsWith(ELLIPSIS);
}

function getPaddingX(width: number): number {
  if (width >= ROOMY_WIDTH) return 7;
  return width >= MEDIUM_WIDTH ? 4 : 3;
}

/** The most that a tag can show in `width` points with `lineCount` lines. */
function chooseTagLayout(
  tag: TagLabels,
  width: number,
  lineCount: number,
  { fontSize, iconSize }: GridMetrics,
): TagLayout {
  for (const label of tag.shortLabel ? [tag.label, tag.shortLabel] : [tag.label]) {
    const labelWidth = measureText(label) * fontSize;
    if (ICON_SIZES[iconSize] + labelWidth <= width) return { label, isStacked: false };
    if (lineCount > 1 && labelWidth <= width) return { label, isStacked: true };
  }
  return { label: null, isStacked: false };
}

/**
 * Shares a block's lines out in this order: the room, one line of the name, the tags, the rest of
 * the name, and then extras. `times` are the forms of the entry's time, longest first.
 */
export function fitBlockText(
  entry: GridEntry,
  { width, height }: BlockSize,
  metrics: GridMetrics,
  { tags, times }: { tags: readonly TagLabels[]; times: readonly string[] },
): BlockText {
  const { fontSize, lineHeight, iconSize } = metrics;
  const paddingX = getPaddingX(width);
  // Text may take half of the right padding before it is abbreviated.
  const textWidth = (width - 1.5 * paddingX) / fontSize;
  const lineCount = Math.floor((height - 2 * MIN_PADDING_Y) / lineHeight + ROUNDING_TOLERANCE);
  const room = getRoom(entry);

  let spareCount = Math.max(0, lineCount - (room ? 2 : 1));
  const shownTags = tags.slice(0, spareCount);
  spareCount -= shownTags.length;
  const nameLineCount = Math.min(MAX_NAME_LINE_COUNT, 1 + spareCount);
  const nameLines = fitEntryName(entry, { width: textWidth, lineCount: nameLineCount });
  spareCount -= nameLines.length - 1;

  const tagLayouts = shownTags.map((tag) => {
    // A tag may take all of the right padding, which keeps "Done" on one line in seven columns.
    const layout = chooseTagLayout(tag, width - paddingX, 1 + spareCount, metrics);
    if (layout.isStacked) spareCount -= 1;
    return layout;
  });

  const widthBesideIcon = textWidth - ICON_SIZES[iconSize] / fontSize;
  const hasRoomIcon =
    tags.length > 0 && shownTags.length === 0 && isRoomLegible(room, widthBesideIcon);
  const roomBox = {
    width: hasRoomIcon ? widthBesideIcon : textWidth,
    lineCount: spareCount > 0 ? 2 : 1,
  };
  const roomLines = room ? fitRoom(room, roomBox) : [];
  spareCount -= Math.max(0, roomLines.length - 1);

  const time = (spareCount > 0 && times.find((text) => measureText(text) <= textWidth)) || null;
  const headLineCount = nameLines.length + (time ? 1 : 0);
  const stackedCount = tagLayouts.filter(({ isStacked }) => isStacked).length;
  const footLineCount = tagLayouts.length + stackedCount + roomLines.length;
  const blankHeight = height - (headLineCount + footLineCount) * lineHeight;
  const paddingY = Math.min(paddingX + 1, blankHeight / 2);
  return {
    paddingX,
    paddingY,
    nameLines,
    time,
    tagLayouts,
    roomLines,
    hasRoomIcon,
    blankTop: paddingY + headLineCount * lineHeight,
    blankBottom: height - paddingY - footLineCount * lineHeight,
  };
}

/** The lines of a block whose text is turned on its side. `size` is that of the turned text. */
export function fitSidewaysText(
  entry: GridEntry,
  size: BlockSize,
  { fontSize, lineHeight }: GridMetrics,
): string[] {
  const box = { width: size.width / fontSize, lineCount: 1 };
  const lineCount = Math.max(1, Math.floor(size.height / lineHeight));
  const room = getRoom(entry);
  if (!room) return fitEntryName(entry, { ...box, lineCount });
  if (lineCount > 1) return [...fitEntryName(entry, box), ...fitRoom(room, box)];

  const suffix =
    SIDEWAYS_SEPARATOR + fitRoom(room, { ...box, width: box.width * SIDEWAYS_ROOM_SHARE }).join('');
  const nameWidth = box.width - measureText(suffix);
  // With less than a few letters for the name, the room is left to the list that a tap opens.
  if (nameWidth < 2 || suffix.endsWith(ELLIPSIS)) return fitEntryName(entry, box);
  return [fitEntryName(entry, { ...box, width: nameWidth }).join('') + suffix];
}
