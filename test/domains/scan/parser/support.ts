import { parseTimetableImage, type ScanDraft, type ScanInput } from '@/domains/scan/parser';
import { buildScanInput, type TableOptions } from '@/test/builders/scanTable';

export const CELLS = [
  { text: 'Physics\nA101', day: 0, slot: 0, slotCount: 2 },
  { text: 'History\nB204', day: 1, slot: 2 },
  { text: 'Chemistry\nC12', day: 4, slot: 3, slotCount: 3 },
];

/** `CELLS` as `formatPeriods` prints them. */
export const EXPECTED_PERIODS = [
  'Physics day 1, 1+2',
  'History day 2, 3+1',
  'Chemistry day 5, 4+3',
];

export function parseDrafts(input: ScanInput): ScanDraft[] {
  const result = parseTimetableImage(input);
  return result.kind === 'table' ? result.drafts : [];
}

export function scanTable(options: TableOptions): ScanDraft[] {
  return parseDrafts(buildScanInput(options));
}

export function formatPeriods(drafts: ScanDraft[]): string[] {
  return drafts.map(
    ({ name, weekday, startPeriod, periodCount }) =>
      `${name} day ${weekday}, ${startPeriod}+${periodCount}`,
  );
}

export function formatTimes(drafts: ScanDraft[]): string[] {
  return drafts.map(({ name, start, end }) => `${name} ${start}-${end}`);
}
