import { decodeBitmap } from '@/domains/scan/decodeBitmap';
import { encodeBitmap } from '@/test/builders/scanCanvas';
import { buildScanInput } from '@/test/builders/scanTable';

import { CELLS, EXPECTED_PERIODS, formatPeriods, parseDrafts } from './support';

it("decodes and parses with the phone's Babel preset and its UTF-8-only TextDecoder", () => {
  const { page, bitmap } = buildScanInput({ cells: CELLS });
  const drafts = parseDrafts({ page, bitmap: decodeBitmap(encodeBitmap(bitmap)) });
  expect(formatPeriods(drafts)).toEqual(EXPECTED_PERIODS);
});
