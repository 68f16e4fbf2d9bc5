import { createScannedTable } from '@/domains/scan/drafts';
import { completePeriods } from '@/domains/scan/picturePeriods';
import { getDefaultScript } from '@/domains/scan/textScripts';

const DRAFT = {
  id: 'draft-1',
  text: 'Physics',
  name: 'Physics',
  classroom: null,
  instructor: null,
  weekday: 1,
  startPeriod: 1,
  periodCount: 1,
  start: null,
  end: null,
  weeks: null,
  confidence: 0.9,
  box: { left: 0, top: 0, width: 10, height: 10 },
};

function listPeriods(times, firstNumber = 1) {
  return times.map(([start = null, end = null], index) => ({
    number: firstNumber + index,
    start,
    end,
  }));
}

function createTable(fields, periods = []) {
  return createScannedTable({ kind: 'table', drafts: [{ ...DRAFT, ...fields }], periods });
}

describe('completePeriods', () => {
  it('ends a period without an end where the next starts, and repeats that length last', () => {
    expect(completePeriods(listPeriods([['09:00'], ['10:30']]))).toEqual([
      { start: '09:00', durationMin: 90 },
      { start: '10:30', durationMin: 90 },
    ]);
  });

  it('divides the time of a pair of periods equally', () => {
    expect(completePeriods(listPeriods([['08:00'], [null, '09:40']]))).toEqual([
      { start: '08:00', durationMin: 50 },
      { start: '08:50', durationMin: 50 },
    ]);
  });

  it('gives a period whose label was not read the gap between its neighbors', () => {
    const periods = completePeriods(listPeriods([['08:00', '08:50'], [], ['10:00', '10:50']]));
    expect(periods[1]).toEqual({ start: '08:50', durationMin: 70 });
  });

  it.each([
    ['no periods', []],
    ['periods without times', [[], []]],
    [
      'overlapping periods',
      [
        ['08:00', '09:30'],
        ['09:00', '09:50'],
      ],
    ],
    ['times that run backwards', [['10:00'], ['09:00']]],
    ['a period past midnight', [['22:00'], ['23:30']]],
  ])('returns null for %s', (_, times) => {
    expect(completePeriods(listPeriods(times))).toBeNull();
  });
});

describe('createScannedTable', () => {
  it.each([
    [0.59, true],
    [0.6, false],
  ])('sets isFlagged for confidence %d to %s', (confidence, isFlagged) => {
    expect(createTable({ confidence }).drafts[0].isFlagged).toBe(isFlagged);
  });

  it('takes the times of a period that is numbered 0', () => {
    const periods = listPeriods([['07:00'], ['08:00']], 0);
    expect(createTable({ startPeriod: 0 }, periods).drafts[0].timing).toEqual({
      kind: 'times',
      startMinute: 420,
      endMinute: 480,
    });
  });

  it('keeps period numbers when the picture has no times', () => {
    const table = createTable({ startPeriod: 2 }, listPeriods([[], []]));
    expect(table.drafts[0].timing).toEqual({ kind: 'periods', startPeriod: 2, periodCount: 1 });
    expect(table.periods).toBeNull();
  });

  it('infers periods that fit the classes of a continuous time axis', () => {
    const fields = { startPeriod: null, periodCount: null, start: '09:15', end: '10:00' };
    expect(createTable(fields).periods).toContainEqual({ start: '09:15', durationMin: 45 });
  });

  it('has no timing for an end before the start', () => {
    const fields = { startPeriod: null, periodCount: null, start: '10:00', end: '09:00' };
    expect(createTable(fields).drafts[0].timing).toBeNull();
  });

  it.each([
    [null, 'every'],
    [{ numbers: null, parity: 'odd' }, 'odd'],
    [{ numbers: [1, 2, 3, 4], parity: 'even' }, [2, 4]],
  ])('converts the weeks %j to %j', (weeks, expected) => {
    expect(createTable({ weeks }).drafts[0].weeks).toEqual(expected);
  });
});

it.each([
  ['en-GB', 'latin'],
  ['zh-Hant-TW', 'chinese'],
  ['ja', 'japanese'],
  ['ko-KR', 'korean'],
  ['hi-IN', 'devanagari'],
])('reads %s as the %s script', (languageTag, script) => {
  expect(getDefaultScript(languageTag)).toBe(script);
});
