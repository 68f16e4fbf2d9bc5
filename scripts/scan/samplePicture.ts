import { Resvg } from '@resvg/resvg-js';

import type { RecognizedLine, TextBox } from '../../core/services/textRecognizer';

export interface SampleCell {
  /** One text per row. */
  rows: string[];
  weekday: number;
  startPeriod: number;
  periodCount: number;
}

export interface SamplePicture {
  png: Buffer;
  /** What a recognizer without errors reads. */
  lines: RecognizedLine[];
}

export const SAMPLE_CELLS: SampleCell[] = [
  { rows: ['Calculus', 'Room 204'], weekday: 1, startPeriod: 1, periodCount: 2 },
  { rows: ['World History', 'Room 118'], weekday: 2, startPeriod: 3, periodCount: 1 },
  { rows: ['Calculus', 'Room 204'], weekday: 3, startPeriod: 2, periodCount: 1 },
  { rows: ['Chemistry', 'Room 305'], weekday: 3, startPeriod: 5, periodCount: 2 },
  { rows: ['Economics', 'Room 420'], weekday: 4, startPeriod: 1, periodCount: 2 },
  { rows: ['Programming', 'Room 212'], weekday: 5, startPeriod: 3, periodCount: 2 },
];

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const START_HOURS = ['09', '10', '11', '12', '14', '15'];
const FILLS = ['#dbeafe', '#dcfce7', '#fef3c7', '#fce7f3'];
const MARGIN = 30;
const COLUMN_WIDTH = 220;
const ROW_HEIGHT = 120;
const LINE_HEIGHT = 36;
const WIDTH = 2 * MARGIN + (WEEKDAYS.length + 1) * COLUMN_WIDTH;
const HEIGHT = 2 * MARGIN + (START_HOURS.length + 1) * ROW_HEIGHT;
const FONT_FILE =
  require.resolve('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf');

function createRenderer(content: string): Resvg {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${content}</svg>`;
  return new Resvg(svg, {
    background: 'white',
    font: { fontFiles: [FONT_FILE], loadSystemFonts: false },
  });
}

/** Weekday 0 is the column of the times, and period 0 is the row of the weekdays. */
function getBox({ weekday, startPeriod, periodCount }: SampleCell): TextBox {
  return {
    left: MARGIN + weekday * COLUMN_WIDTH,
    top: MARGIN + startPeriod * ROW_HEIGHT,
    width: COLUMN_WIDTH,
    height: periodCount * ROW_HEIGHT,
  };
}

function drawFrame(cell: SampleCell, fill = 'white'): string {
  const { left, top, width, height } = getBox(cell);
  return `<rect x="${left}" y="${top}" width="${width}" height="${height}" fill="${fill}" stroke="#64748b" stroke-width="2"/>`;
}

function drawRows(cell: SampleCell): { text: string; svg: string }[] {
  const { left, top, width, height } = getBox(cell);
  return cell.rows.map((text, index) => {
    const y = top + height / 2 + (index - cell.rows.length / 2 + 0.75) * LINE_HEIGHT;
    const svg = `<text x="${left + width / 2}" y="${y}" font-size="26" text-anchor="middle">${text}</text>`;
    return { text, svg };
  });
}

function listGridCells(): SampleCell[] {
  return [[], ...START_HOURS.map((hour) => [`${hour}:00-${hour}:50`])].flatMap(
    (label, startPeriod) =>
      [label, ...WEEKDAYS.map((name) => (startPeriod === 0 ? [name] : []))].map(
        (rows, weekday) => ({
          rows,
          weekday,
          startPeriod,
          periodCount: 1,
        }),
      ),
  );
}

/** A ruled timetable with periods of 50 minutes from 09:00, for screenshots and browser tests. */
export function drawSamplePicture(cells = SAMPLE_CELLS): SamplePicture {
  const gridCells = listGridCells();
  const rows = [...gridCells, ...cells].flatMap(drawRows);
  const shapes = [
    ...gridCells.map((cell) => drawFrame(cell)),
    ...cells.map((cell, index) => drawFrame(cell, FILLS[index % FILLS.length])),
    ...rows.map(({ svg }) => svg),
  ];
  const lines = rows.flatMap(({ text, svg }) => {
    const bounds = createRenderer(svg).getBBox();
    if (!bounds) return [];
    return {
      text,
      box: { left: bounds.x, top: bounds.y, width: bounds.width, height: bounds.height },
    };
  });
  return { png: createRenderer(shapes.join('')).render().asPng(), lines };
}

export function drawBlankPicture(): SamplePicture {
  return { png: createRenderer('').render().asPng(), lines: [] };
}
