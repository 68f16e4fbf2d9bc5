import type { TextBox } from '@/core/services/textRecognizer';
import type { ScanInput } from '@/domains/scan/parser';

import { createCanvas, LINE_HEIGHT, type Rgb } from './scanCanvas';

export interface TableCell {
  /** Rows are separated by "\n". */
  text: string;
  /** Indexes into `days` and `slots`. Fractions place a block within a slot or beside another. */
  day: number;
  slot: number;
  slotCount?: number;
  dayCount?: number;
}

export interface TableOptions {
  cells: TableCell[];
  days?: string[];
  /** The labels of the period or time axis. */
  slots?: string[];
  /** `ruled` merges cells between rulings, `blocks` draws colored blocks, `plain` only text. */
  style?: 'ruled' | 'blocks' | 'plain';
  hasDayRows?: boolean;
  /** The labels sit on the line at the start of their slot, as on a calendar's time axis. */
  hasLabelsOnLines?: boolean;
  isDark?: boolean;
  /** Texts that are drawn, but that recognition misses. */
  missedTexts?: string[];
  size?: { width: number; height: number };
}

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'];
const SLOTS = [
  '1\n08:00-08:50',
  '2\n09:00-09:50',
  '3\n10:00-10:50',
  '4\n11:00-11:50',
  '5\n13:00-13:50',
  '6\n14:00-14:50',
];
const BLOCK_COLORS: Rgb[] = [
  [120, 170, 240],
  [240, 150, 140],
  [130, 200, 150],
];
const THEMES: Record<'light' | 'dark', Record<'background' | 'ink' | 'grid', Rgb>> = {
  light: { background: [255, 255, 255], ink: [20, 20, 20], grid: [225, 225, 225] },
  dark: { background: [22, 24, 28], ink: [235, 235, 235], grid: [50, 52, 58] },
};
const MARGIN = 10;
const LABEL_COLUMN_WIDTH = 90;
const LABEL_ROW_HEIGHT = 44;
const ROW_PITCH = LINE_HEIGHT + 2;

/** A generated timetable as the parser receives it: recognized lines and a bitmap. */
export function buildScanInput({
  cells,
  days = DAYS,
  slots = SLOTS,
  style = 'ruled',
  hasDayRows = false,
  hasLabelsOnLines = false,
  isDark = false,
  missedTexts = [],
  size = { width: 700, height: 440 },
}: TableOptions): ScanInput {
  const { background, ink, grid } = THEMES[isDark ? 'dark' : 'light'];
  const { fillBox, drawText, input } = createCanvas(size.width, size.height, background);
  const columnWidth = Math.floor(
    (size.width - 2 * MARGIN - LABEL_COLUMN_WIDTH) / (hasDayRows ? slots : days).length,
  );
  const rowHeight = Math.floor(
    (size.height - 2 * MARGIN - LABEL_ROW_HEIGHT) / (hasDayRows ? days : slots).length,
  );
  // Index -1 is the row or column of the labels.
  const getX = (column: number) =>
    MARGIN + (column < 0 ? 0 : LABEL_COLUMN_WIDTH + column * columnWidth);
  const getY = (row: number) => MARGIN + (row < 0 ? 0 : LABEL_ROW_HEIGHT + row * rowHeight);

  function getBox({ day, slot, dayCount = 1, slotCount = 1 }: TableCell): TextBox {
    const [column, row, columnCount, rowCount] = hasDayRows
      ? [slot, day, slotCount, dayCount]
      : [day, slot, dayCount, slotCount];
    const [left, top] = [getX(column), getY(row)];
    return {
      left,
      top,
      width: getX(column + columnCount) - left,
      height: getY(row + rowCount) - top,
    };
  }
  function drawRows(text: string, { left, top, width, height }: TextBox, isTopAligned = false) {
    const rows = text.split('\n');
    const firstTop = top + (isTopAligned ? 6 : (height - rows.length * ROW_PITCH) / 2);
    rows.forEach((row, index) =>
      drawText(row, left + width / 2, firstTop + index * ROW_PITCH, ink),
    );
  }
  function drawFrame({ left, top, width, height }: TextBox, color: Rgb) {
    fillBox({ left, top, width: width + 1, height: height + 1 }, color);
    fillBox({ left: left + 1, top: top + 1, width: width - 1, height: height - 1 }, background);
  }

  const firstIndex = style === 'ruled' ? -1 : 0;
  for (let day = firstIndex; style !== 'plain' && day < days.length; day++) {
    for (let slot = firstIndex; slot < slots.length; slot++) {
      drawFrame(getBox({ text: '', day, slot }), style === 'ruled' ? ink : grid);
    }
  }
  days.forEach((text, day) => drawRows(text, getBox({ text, day, slot: -1 })));
  slots.forEach((text, slot) => {
    const box = getBox({ text, day: -1, slot });
    drawRows(text, hasLabelsOnLines ? { ...box, height: 0 } : box);
  });
  cells.forEach((cell, index) => {
    const box = getBox(cell);
    if (style === 'ruled') drawFrame(box, ink);
    if (style === 'blocks') {
      const color = BLOCK_COLORS[index % BLOCK_COLORS.length]!.map((value) =>
        isDark ? value / 2 : value,
      ) as Rgb;
      fillBox(
        { left: box.left + 2, top: box.top + 1, width: box.width - 4, height: box.height - 2 },
        color,
      );
    }
    drawRows(cell.text, box, style === 'blocks');
  });
  const lines = input.page.lines.filter(({ text }) => !missedTexts.includes(text));
  return { ...input, page: { ...input.page, lines } };
}
