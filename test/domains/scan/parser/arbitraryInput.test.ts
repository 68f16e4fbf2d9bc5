import fc from 'fast-check';

import { parseTimetableImage, type ScanInput } from '@/domains/scan/parser';
import { buildScanInput } from '@/test/builders/scanTable';

import { CELLS } from './support';

const SEED = 20_260_907;
const WORDS = [
  'Mon',
  'Tue',
  'Wed',
  'Thu',
  '一',
  '二',
  '1',
  '2',
  '3',
  '12',
  '8:00',
  '9:00-9:50',
  '24:59',
  '8-9',
  '1-16周',
  '@',
  '(',
  'Physics',
  'A101',
  'Lunch',
];
const TABLE = buildScanInput({ cells: CELLS, size: { width: 420, height: 260 } });

const text = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...WORDS) },
  fc.array(fc.constantFrom(...WORDS), { maxLength: 60 }).map((words) => words.join(' ')),
  fc.string({ unit: 'binary', maxLength: 300 }),
);
const coordinate = fc.oneof(
  { weight: 12, arbitrary: fc.integer({ min: -20, max: 840 }) },
  fc.double(),
);
const length = fc.oneof({ weight: 12, arbitrary: fc.integer({ min: 0, max: 90 }) }, fc.double());
const line = fc.record({
  text,
  box: fc.record({ left: coordinate, top: coordinate, width: length, height: length }),
});
const lines = fc.array(line, { maxLength: 80, size: 'max' });
const noiseBitmap = fc
  .tuple(
    fc.integer({ min: 1, max: 120 }),
    fc.integer({ min: 1, max: 120 }),
    fc.uint8Array({ minLength: 1 }),
  )
  .map(([width, height, bytes]) => ({
    width,
    height,
    data: Uint8Array.from(
      { length: width * height * 3 },
      (_, index) => bytes[index % bytes.length],
    ),
  }));

function expectValidResult(input: ScanInput): void {
  const result = parseTimetableImage(input);
  if (result.kind === 'noTable') return;
  expect(result.drafts).not.toHaveLength(0);
  for (const {
    name,
    weekday,
    confidence,
    start,
    end,
    startPeriod,
    periodCount,
    box,
  } of result.drafts) {
    expect(name).not.toBe('');
    expect([1, 2, 3, 4, 5, 6, 7]).toContain(weekday);
    expect(confidence >= 0 && confidence <= 1).toBe(true);
    expect(`${start} ${end}`).toMatch(
      /^(null|([01]\d|2[0-3]):[0-5]\d) (null|([01]\d|2[0-3]):[0-5]\d)$/,
    );
    const hasPeriods = startPeriod !== null && periodCount !== null && periodCount >= 1;
    expect(hasPeriods || (start !== null && end !== null && start < end)).toBe(true);
    expect(Object.values(box).every(Number.isFinite)).toBe(true);
  }
}

describe('arbitrary input', () => {
  it('gives a valid result for any lines over any pixels', () => {
    const property = fc.property(lines, noiseBitmap, coordinate, (pageLines, bitmap, width) =>
      expectValidResult({ page: { width, height: 520, lines: pageLines }, bitmap }),
    );
    fc.assert(property, { seed: SEED, numRuns: 40, endOnFailure: true });
  });

  it('gives a valid result for a table with lines lost and added', () => {
    const keptLines = fc.subarray(TABLE.page.lines, { minLength: 12 });
    const property = fc.property(keptLines, lines, (kept, added) =>
      expectValidResult({ ...TABLE, page: { ...TABLE.page, lines: [...kept, ...added] } }),
    );
    fc.assert(property, { seed: SEED, numRuns: 40, endOnFailure: true });
  });

  it('gives a valid result for a table with misread lines', () => {
    const replacements = fc.array(fc.option(text, { freq: 2 }), { minLength: 18, maxLength: 18 });
    const property = fc.property(replacements, (texts) => {
      const misread = TABLE.page.lines.map((original, index) => ({
        ...original,
        text: texts[index - 5] ?? original.text,
      }));
      expectValidResult({ ...TABLE, page: { ...TABLE.page, lines: misread } });
    });
    fc.assert(property, { seed: SEED, numRuns: 40, endOnFailure: true });
  });
});
