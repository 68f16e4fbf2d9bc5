import { parseTimetableImage } from '@/domains/scan/parser';
import { rotateScanInput } from '@/test/builders/scanCanvas';
import { buildScanInput } from '@/test/builders/scanTable';

import { CELLS, EXPECTED_PERIODS, formatPeriods, parseDrafts, scanTable } from './support';

describe('layouts', () => {
  it('reads every field of a merged cell', () => {
    const cells = [{ text: 'Physics\nDr. Rao\nA101\nWeeks 1-3', day: 1, slot: 2, slotCount: 2 }];
    expect(scanTable({ cells })).toEqual([
      {
        id: 'draft-1',
        text: 'Physics\nDr. Rao\nA101\nWeeks 1-3',
        name: 'Physics',
        classroom: 'A101',
        instructor: 'Dr. Rao',
        weekday: 2,
        startPeriod: 3,
        periodCount: 2,
        start: '10:00',
        end: '11:50',
        weeks: { numbers: [1, 2, 3], parity: null },
        confidence: 0.89,
        box: {
          left: expect.closeTo(436, -1),
          top: expect.closeTo(356, -1),
          width: expect.closeTo(236, -1),
          height: expect.closeTo(248, -1),
        },
      },
    ]);
  });

  it.each([
    ['a ruled table', {}],
    ['a ruled table with days as rows', { hasDayRows: true }],
    ['colored blocks', { style: 'blocks' }],
    ['colored blocks with days as rows', { style: 'blocks', hasDayRows: true }],
    ['a dark ruled table', { isDark: true }],
    ['colored blocks on a dark theme', { style: 'blocks', isDark: true }],
  ] as const)('takes the span of a class from the pixels of %s', (_, options) => {
    expect(formatPeriods(scanTable({ cells: CELLS, ...options }))).toEqual(EXPECTED_PERIODS);
  });

  it.each([-5, 2, 90, -90])('reads a photo that is turned by %d degrees', (degrees) => {
    const input = rotateScanInput(buildScanInput({ cells: CELLS }), degrees);
    expect(formatPeriods(parseDrafts(input))).toEqual(EXPECTED_PERIODS);
  });

  it('gives the box of a sideways cell on the original page', () => {
    const input = rotateScanInput(buildScanInput({ cells: CELLS }), 90);
    expect(parseDrafts(input)[0]?.box).toMatchObject({
      left: expect.closeTo(524, -1),
      top: expect.closeTo(200, -1),
    });
  });

  it('gives each period its own cell in a table without rulings', () => {
    const cells = [
      { text: 'Physics\nA101', day: 0, slot: 0 },
      { text: 'History\nB204', day: 0, slot: 1 },
    ];
    expect(formatPeriods(scanTable({ cells, style: 'plain' }))).toEqual([
      'Physics day 1, 1+1',
      'History day 1, 2+1',
    ]);
  });

  it('joins neighboring cells that repeat one class', () => {
    const cells = [0, 1, 2].map((slot) => ({ text: 'Physics\nA101', day: 0, slot }));
    expect(formatPeriods(scanTable({ cells }))).toEqual(['Physics day 1, 1+3']);
  });

  it.each([
    ['another room', 'Physics\nA101', 'Physics\nA102'],
    ['another level', 'Advanced Physics I', 'Advanced Physics II'],
  ])('keeps neighboring cells with %s apart', (_, first, second) => {
    const cells = [first, second].map((text, slot) => ({ text, day: 0, slot }));
    expect(scanTable({ cells }).map(({ startPeriod }) => startPeriod)).toEqual([1, 2]);
  });

  it('keeps a repeated class apart across the lunch hour', () => {
    const cells = [3, 4].map((slot) => ({ text: 'Physics', day: 0, slot }));
    expect(formatPeriods(scanTable({ cells }))).toEqual([
      'Physics day 1, 4+1',
      'Physics day 1, 5+1',
    ]);
  });

  it('separates parallel classes that share a day', () => {
    const cells = [
      { text: 'Art', day: 0, dayCount: 0.5, slot: 0, slotCount: 2 },
      { text: 'Music', day: 0.5, dayCount: 0.5, slot: 1, slotCount: 2 },
      { text: 'History', day: 2, slot: 0, slotCount: 4 },
    ];
    expect(formatPeriods(scanTable({ cells, style: 'blocks' }))).toEqual([
      'Art day 1, 1+2',
      'Music day 1, 2+2',
      'History day 3, 1+4',
    ]);
  });

  it('attaches a room that has its own column within the day', () => {
    const cells = [
      { text: 'Art', day: 0, dayCount: 0.6, slot: 0 },
      { text: '204', day: 0.6, dayCount: 0.4, slot: 0 },
    ];
    expect(scanTable({ cells })).toMatchObject([{ name: 'Art', classroom: '204' }]);
  });

  it.each([
    ['days', false, ['Physics day 1, 1+1', 'History day 2, 1+1']],
    ['periods', true, ['Physics day 1, 1+1', 'History day 1, 2+1']],
  ])('splits a line that recognition fused across two %s', (_, hasDayRows, expected) => {
    const cells = [
      { text: 'Physics', day: 0, slot: 0 },
      { text: 'History', day: hasDayRows ? 0 : 1, slot: hasDayRows ? 1 : 0 },
    ];
    const { page, bitmap } = buildScanInput({ cells, hasDayRows });
    const [first, second] = page.lines.slice(-2).map(({ box }) => box);
    const fused = {
      text: 'Physics History',
      box: { ...first, width: second.left + second.width - first.left },
    };
    const drafts = parseDrafts({
      page: { ...page, lines: [...page.lines.slice(0, -2), fused] },
      bitmap,
    });
    expect(formatPeriods(drafts)).toEqual(expected);
  });

  it.each(['Lunch Break', 'RECREO', '午休', 'L\nU\nN\nC\nH'])('leaves out the break %j', (text) => {
    const cells = [...CELLS, { text, day: 2, slot: 2, slotCount: 2 }];
    expect(formatPeriods(scanTable({ cells }))).toEqual(EXPECTED_PERIODS);
  });
});

describe('pictures without a timetable', () => {
  it('finds no table in a picture without text', () => {
    const { page, bitmap } = buildScanInput({ cells: [] });
    expect(parseTimetableImage({ page: { ...page, lines: [] }, bitmap })).toEqual({
      kind: 'noTable',
    });
  });

  it('finds no table in an empty grid', () => {
    expect(parseTimetableImage(buildScanInput({ cells: [] }))).toEqual({ kind: 'noTable' });
  });

  it('finds no table in a grid without weekdays', () => {
    const input = buildScanInput({
      cells: CELLS,
      days: ['Course', 'Credits', 'Grade', 'Term', 'Notes'],
    });
    expect(parseTimetableImage(input)).toEqual({ kind: 'noTable' });
  });

  it('finds no table in a month calendar with events', () => {
    const cells = Array.from({ length: 30 }, (_, index) => ({
      text: index % 4 === 0 ? `${index + 1}\nMeeting` : `${index + 1}`,
      day: index % 5,
      slot: Math.floor(index / 5),
    }));
    expect(
      parseTimetableImage(buildScanInput({ cells, slots: ['1', '2', '3', '4', '5', '6'] })),
    ).toEqual({ kind: 'noTable' });
  });
});
