import { parseTimetableImage } from '@/domains/scan/parser';
import { buildScanInput, type TableOptions } from '@/test/builders/scanTable';

import { CELLS, EXPECTED_PERIODS, formatPeriods, formatTimes, scanTable } from './support';

function scanPeriods(options: TableOptions) {
  const result = parseTimetableImage(buildScanInput(options));
  return result.kind === 'table' ? result.periods : null;
}

describe('a period axis', () => {
  it.each([
    '1|2|3|4|5|6',
    'Period 1|Period 2|Period 3|Period 4|Period 5|Period 6',
    'I|II|III|IV|V|VI',
    '1st|2nd|3rd|4th|5th|6th',
    '第一节|第二节|第三节|第四节|第五节|第六节',
    '1교시|2교시|3교시|4교시|5교시|6교시',
  ])('reads the numbers %s', (labels) => {
    const drafts = scanTable({ cells: CELLS, slots: labels.split('|') });
    expect(formatPeriods(drafts)).toEqual(EXPECTED_PERIODS);
    expect(drafts.every(({ confidence }) => confidence > 0.8)).toBe(true);
  });

  it.each([
    '10:00-11:00|11:00-12:00|12:00-1:00|1:00-2:00|2:00-3:00|3:00-4:00',
    '10-11|11-12|12-13|13-14|14-15|15-16',
    '10-11am|11am-12pm|12-1pm|1-2pm|2-3pm|3-4pm',
    '10.00-11.00|11.00-12.00|12.00-13.00|13.00-14.00|14.00-15.00|15.00-16.00',
    '10h-11h|11h-12h|12h-13h|13h-14h|14h-15h|15h-16h',
    '1000-1100|1100-1200|1200-1300|1300-1400|1400-1500|1500-1600',
    '10:00\n11:00|11:00\n12:00|12:00\n13:00|13:00\n14:00|14:00\n15:00|15:00\n16:00',
    '10:00-11:0\n0|11:00-12:\n00|12:00-13:00|13:00-14:00|14:00-15:00|15:00-16:0\n0',
  ])('reads the ranges %j', (labels) => {
    const drafts = scanTable({ cells: CELLS, slots: labels.split('|') });
    expect(formatTimes(drafts)).toEqual([
      'Physics 10:00-12:00',
      'History 12:00-13:00',
      'Chemistry 13:00-16:00',
    ]);
  });

  it('returns the periods as printed, also from 0', () => {
    const slots = ['0\n07:10-07:55', '1\n08:00-08:45', '2\n08:55-09:40'];
    expect(scanPeriods({ cells: [CELLS[0]], slots })).toEqual([
      { number: 0, start: '07:10', end: '07:55' },
      { number: 1, start: '08:00', end: '08:45' },
      { number: 2, start: '08:55', end: '09:40' },
    ]);
  });

  it('does not count a break among unnumbered periods', () => {
    const cells = [
      { text: 'Break', day: 2, slot: 1 },
      { text: 'Physics', day: 0, slot: 2 },
    ];
    expect(scanPeriods({ cells, slots: ['9:00-10:00', '10:00-10:30', '10:30-11:30'] })).toEqual([
      { number: 1, start: '09:00', end: '10:00' },
      { number: 2, start: '10:30', end: '11:30' },
    ]);
  });

  it('counts both periods of a label such as "3-4"', () => {
    const cells = [{ text: 'Physics', day: 0, slot: 1 }];
    expect(formatPeriods(scanTable({ cells, slots: ['1-2节', '3-4节', '5-6节'] }))).toEqual([
      'Physics day 1, 3+2',
    ]);
  });

  it.each(['ruled', 'blocks'] as const)('infers missed numbers in a %s table', (style) => {
    const drafts = scanTable({
      cells: CELLS,
      style,
      slots: [...'123456'],
      missedTexts: ['1', '3', '6'],
    });
    expect(formatPeriods(drafts)).toEqual(EXPECTED_PERIODS);
  });
});

describe('a continuous time axis', () => {
  const calendar = { style: 'blocks', hasLabelsOnLines: true } as const;
  const cells = [
    { text: 'Physics', day: 0, slot: 0.5, slotCount: 1.25 },
    { text: 'History', day: 3, slot: 3, slotCount: 2 },
  ];

  it.each([
    '10:00|11:00|12:00|13:00|14:00|15:00',
    '10 AM|11 AM|12 PM|1 PM|2 PM|3 PM',
    '10|11|12|1|2|3',
    '上午10点|上午11点|下午12点|下午1点|下午2点|下午3点',
  ])('measures blocks against %s', (labels) => {
    const drafts = scanTable({ ...calendar, cells, slots: labels.split('|') });
    expect(formatTimes(drafts)).toEqual(['Physics 10:30-11:45', 'History 13:00-15:00']);
  });

  it('gives no periods', () => {
    expect(
      scanPeriods({ ...calendar, cells, slots: ['10', '11', '12', '13', '14', '15'] }),
    ).toEqual([]);
  });

  it('takes a time in the middle of a ruled row as the start of that row', () => {
    const drafts = scanTable({
      cells: CELLS,
      slots: ['8:00', '9:00', '10:00', '11:00', '12:00', '1:00'],
    });
    expect(formatTimes(drafts)).toEqual([
      'Physics 08:00-10:00',
      'History 10:00-11:00',
      'Chemistry 11:00-14:00',
    ]);
  });
});

describe('times inside a cell', () => {
  it('take precedence over the axis', () => {
    const cells = [{ text: 'Physics\n1:10 - 2:25', day: 0, slot: 4, slotCount: 2 }];
    expect(formatTimes(scanTable({ cells }))).toEqual(['Physics 13:10-14:25']);
  });

  it('suffice without an axis', () => {
    const cells = [
      { text: 'Physics\n9:00-10:30', day: 0, slot: 0 },
      { text: 'History\n2:00-3:00 PM', day: 2, slot: 0 },
    ];
    const drafts = scanTable({ cells, style: 'blocks', slots: ['', '', ''] });
    expect(formatTimes(drafts)).toEqual(['Physics 09:00-10:30', 'History 14:00-15:00']);
  });
});
