import fc from 'fast-check';

import { listIntegers } from '@/core/collections';
import { toClockTime } from '@/core/dates';
import { findInitialOffset } from '@/domains/schedule/grid/layout';
import { findNowOffset, hasVerticalOverlap } from '@/domains/schedule/grid/scale';
import { findSlot } from '@/domains/schedule/grid/slots';
import { describeInTimeZones, TIME_ZONES } from '@/test/support/timeZones';

import { getBlock, layOutPage } from './layOutPage';

function buildCourse(name: string, startPeriod: number, periodCount: number) {
  return { name, sessions: [{ startPeriod, periodCount }] };
}

describeInTimeZones(TIME_ZONES, () => {
  test('consecutive periods are one block that spans their rows', () => {
    expect(layOutPage().days[0].blocks).toMatchObject([{ top: 0, height: 100, width: 50 }]);
  });

  test('a term that starts on Tuesday has no class on the Monday before', () => {
    const courses = [{ name: 'Math', sessions: [{ weekday: 1 }, { weekday: 2 }] }];
    const { days } = layOutPage(
      { timetable: { termStart: '2026-09-01' }, courses },
      { date: '2026-09-01' },
    );
    expect(days.slice(0, 2).map(({ date, blocks }) => [date, blocks.length])).toEqual([
      ['2026-08-31', 0],
      ['2026-09-01', 1],
    ]);
  });

  test('on the day that the clocks go back, period 1 starts on the 08:00 line', () => {
    const layout = layOutPage(
      { courses: [{ name: 'Math', sessions: [{ weekday: 7 }] }] },
      { date: '2026-11-01', timeAxis: true },
    );
    expect(layout.scale.rows[0]).toMatchObject({ startMinute: 480, top: 0 });
    expect(getBlock(layout, 'Math').top).toBe(0);
  });
});

describe('rows', () => {
  test('fitted rows fill the height', () => {
    expect(layOutPage().scale.height).toBe(620);
  });

  test('fitted rows overflow rather than become too small', () => {
    expect(layOutPage({}, { fittedHeight: 300 }).scale.rows[0].height).toBe(45);
  });

  test('fitted rows grow with the font scale, so that axis labels do not intersect', () => {
    const { scale } = layOutPage({}, { fittedHeight: 300, fontScale: 2 });
    expect(scale.rows[0].height).toBeCloseTo(56.7);
  });

  test('a 5-minute period does not crowd the labels of the time axis', () => {
    const periods = listIntegers(0, 14).map((index) => ({
      start: toClockTime(420 + index * 55),
      durationMin: index === 3 ? 5 : 45,
    }));
    const { rows } = layOutPage({ periods }, { timeAxis: true, fittedHeight: 300 }).scale;
    expect(rows.map(({ height }) => height)).toEqual(Array(14).fill(45));
  });

  test('only a long break gets a band', () => {
    expect(layOutPage().breakBands).toMatchObject([{ top: 200, height: 20, minuteCount: 140 }]);
  });

  test('the label of a break avoids a block that spans the break', () => {
    const courses = [{ name: 'Studio', sessions: [{ weekday: 3, periodCount: 6 }] }];
    expect(layOutPage({ courses }).breakBands[0].labelColumns).toEqual({ firstIndex: 3, count: 4 });
  });

  test('events before the periods and in a break get rows of their own', () => {
    const items = [
      { title: 'Run', start: '2026-09-07T06:30' },
      { title: 'Lunch', start: '2026-09-07T12:30', end: '2026-09-07T13:30' },
    ];
    const layout = layOutPage({ items });
    const rows = layout.scale.rows.filter(({ kind }) => kind === 'offPeriod');
    expect(rows).toMatchObject([
      { startMinute: 390, top: getBlock(layout, 'Run').top },
      { startMinute: 750, top: getBlock(layout, 'Lunch').top },
    ]);
  });

  test('the time axis extends to a class with own times after the last period', () => {
    const courses = [{ name: 'Choir', sessions: [{ customStart: '22:15', customEnd: '23:30' }] }];
    expect(layOutPage({ courses }, { timeAxis: true }).scale.rows.at(-1).endMinute).toBe(1440);
  });

  test('an all-day event is listed for its day and adds no row', () => {
    const layout = layOutPage({ items: [{ start: '2026-09-08T00:00', end: '2026-09-09T00:00' }] });
    expect(layout.days.map(({ allDaySegments }) => allDaySegments.length)).toEqual([
      0, 1, 0, 0, 0, 0, 0,
    ]);
    expect(layout.scale.rows).toHaveLength(13);
  });
});

describe('overlaps', () => {
  test('two short classes share the column beside a long one', () => {
    const layout = layOutPage({
      courses: [buildCourse('A', 1, 6), buildCourse('B', 1, 2), buildCourse('C', 5, 2)],
    });
    expect(['A', 'B', 'C'].map((name) => getBlock(layout, name))).toMatchObject([
      { left: 0, width: 25 },
      { left: 25, width: 25 },
      { left: 25, width: 25 },
    ]);
  });

  test('classes that only touch keep the whole width', () => {
    const periods = [{ start: '08:00' }, { start: '08:45' }];
    const layout = layOutPage({
      periods,
      courses: [buildCourse('A', 1, 1), buildCourse('B', 2, 1)],
    });
    expect(layout.days[0].blocks.map(({ width }) => width)).toEqual([50, 50]);
  });

  test.each([
    [506, 2],
    [520, undefined],
  ])('at a width of %i pt, a tap lists a group of size %s', (width, expectedSize) => {
    const layout = layOutPage({ courses: [{ name: 'A' }, { name: 'B' }] }, { width });
    expect(getBlock(layout, 'A').overlapGroup?.length).toBe(expectedSize);
  });

  test('classes too many to sit side by side become one summary', () => {
    const courses = listIntegers(1, 9).map((number) => ({ name: `Course ${number}` }));
    expect(layOutPage({ courses }).days[0].blocks).toMatchObject([
      { kind: 'summary', top: 0, height: 100, entries: { length: 9 } },
    ]);
  });

  test('every item is inside the grid, and no block covers another', () => {
    const times = fc.tuple(
      fc.integer({ min: 0, max: 1439 }),
      fc.oneof(fc.constant(0), fc.nat(300)),
    );
    const property = fc.property(
      fc.array(times, { maxLength: 12 }),
      fc.boolean(),
      (spans, timeAxis) => {
        const items = spans.map(([start, duration]) => ({
          start: `2026-09-07T${toClockTime(start)}`,
          end:
            duration > 0 && start + duration < 1440
              ? `2026-09-07T${toClockTime(start + duration)}`
              : null,
        }));
        const { days, scale } = layOutPage({ items }, { timeAxis });
        const { blocks } = days[0];

        expect(new Set(blocks.flatMap((block) => block.entries ?? block.entry)).size).toBe(
          items.length + 1,
        );
        for (const block of blocks) {
          expect(block.top).toBeGreaterThanOrEqual(0);
          expect(block.top + block.height).toBeLessThan(scale.height + 0.01);
          const covered = blocks.filter(
            (other) => other.left === block.left && hasVerticalOverlap(other, block),
          );
          expect(covered).toEqual([block]);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('the current time', () => {
  test.each([
    ['07:59', 479, null],
    ['08:09', 489, 10],
    ['08:50', 530, 50],
    ['21:40', 1300, null],
  ])('%s is at minute %i and offset %s', (_time, minute, expected) => {
    expect(findNowOffset(layOutPage().scale, minute)).toBe(expected);
  });

  test('a scrolling page opens at its first block', () => {
    const layout = layOutPage({ courses: [buildCourse('A', 3, 1)] });
    expect(findInitialOffset(layout, { date: '2026-10-01', minute: 1200 }, 300)).toBe(100);
  });

  test('a scrolling page opens lower when the current time would be out of view', () => {
    expect(findInitialOffset(layOutPage(), { date: '2026-09-08', minute: 1080 }, 300)).toBe(320);
  });
});

describe('slots', () => {
  test('a tap selects its period', () => {
    expect(findSlot(layOutPage().scale, 120, 120).periods).toEqual({
      startPeriod: 3,
      periodCount: 1,
    });
  });

  test('an upward drag across a break selects the periods on both sides', () => {
    expect(findSlot(layOutPage().scale, 280, 160).periods).toEqual({
      startPeriod: 4,
      periodCount: 3,
    });
  });

  test('a tap on the label of a break selects nothing', () => {
    expect(findSlot(layOutPage().scale, 210, 210)).toBeNull();
  });

  test('a tap on the time axis selects its half hour', () => {
    const { scale } = layOutPage({}, { timeAxis: true, fittedHeight: 700 });
    expect(findSlot(scale, 80, 80)).toMatchObject({ startMinute: 570, periods: null });
  });
});
