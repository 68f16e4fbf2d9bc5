import fc from 'fast-check';

import { fitBlockText, fitSidewaysText } from '@/domains/schedule/grid/blockText';
import { fitName, fitRoom, fitTitle } from '@/domains/schedule/grid/textFit';
import { measureText } from '@/domains/schedule/grid/textWidth';

import { layOutPage } from './layOutPage';

const LONG_NAME = 'Introduction to Probability and Mathematical Statistics';

describe('fitName', () => {
  test.each([
    ['wraps between words', 'Linear Algebra', 5, 2, ['Linear', 'Algebra']],
    ['shortens only a word that is too wide', 'Linear Algebra', 3.5, 2, ['Linear', 'Alg.']],
    ['drops minor words', LONG_NAME, 3.5, 4, ['Intro.', 'Prob.', 'Math.', 'Stat.']],
    ['uses initials on one line', 'Data Structures and Algorithms', 3.5, 1, ['DSA']],
    ['wraps CJK anywhere', '高等数学', 3.5, 2, ['高等数', '学']],
    ['wraps after a hyphen', 'CSE1002-ELA', 5.5, 2, ['CSE1002-', 'ELA']],
    ['ends with an ellipsis as a last resort', '毛泽东思想概论', 3.5, 1, ['毛泽…']],
  ])('%s', (_title, name, width, lineCount, expected) => {
    expect(fitName(name, null, { width, lineCount })).toEqual(expected);
  });

  test("prefers the course's own abbreviation to a derived one", () => {
    expect(fitName(LONG_NAME, 'Stats', { width: 3.5, lineCount: 4 })).toEqual(['Stats']);
  });

  test('never exceeds its box', () => {
    const names = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60 });
    const property = fc.property(
      names,
      fc.integer({ min: 3, max: 10 }),
      fc.integer({ min: 1, max: 6 }),
      (name, width, lineCount) => {
        const lines = fitName(name, null, { width, lineCount });
        expect(lines.length).toBeLessThanOrEqual(lineCount);
        expect(Math.max(...lines.map(measureText))).toBeLessThanOrEqual(width);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

test.each([
  ['Hall B', 'Hall B'],
  ['Room 204', '204'],
  ['Seminar 2', 'Sem. 2'],
  ['Sports Centre', 'Sports'],
  ['教三-204', '204'],
  ['Hauptgebäude, Hörsaal 1.204 (Eingang Süd)', '1.204'],
])('a narrow block shows the room "%s" as "%s"', (room, expected) => {
  expect(fitRoom(room, { width: 3.5, lineCount: 1 })).toEqual([expected]);
});

test('a title is cut at the end of a word', () => {
  expect(fitTitle('Hand in the essay', { width: 5.5, lineCount: 1 })).toEqual(['Hand in…']);
});

describe('fitBlockText', () => {
  const { days, metrics } = layOutPage(
    { courses: [{ name: LONG_NAME, classroom: 'B204' }] },
    { width: 360 },
  );
  const [{ entry }] = days[0].blocks;
  const fitText = (height, tags = []) =>
    fitBlockText(entry, { width: 43, height }, metrics, { tags, times: [] });

  test.each([30, 43, 88])('a long name leaves the room visible in a block %i pt high', (height) => {
    const text = fitText(height, [{ label: 'Done' }]);
    expect(text.roomLines).toEqual(['B204']);
    expect(text.blankTop).toBeLessThanOrEqual(text.blankBottom);
  });

  test('the smallest row has room for a status label', () => {
    expect(fitText(43, [{ label: 'Done' }]).tagLayouts).toEqual([
      { label: 'Done', isStacked: false },
    ]);
  });

  test('a status without a line of its own keeps its icon where the room leaves space', () => {
    const text = fitBlockText(entry, { width: 61, height: 30 }, metrics, {
      tags: [{ label: 'Done' }],
      times: [],
    });
    expect(text.hasRoomIcon).toBe(true);
  });

  test('a label that is too wide gives way to its short form', () => {
    const { tagLayouts } = fitText(88, [{ label: 'Cancelled', shortLabel: 'Off' }]);
    expect(tagLayouts).toEqual([{ label: 'Off', isStacked: false }]);
  });

  test('a block one line wide shows its name and room sideways', () => {
    expect(fitSidewaysText(entry, { width: 90, height: 20 }, metrics)).toEqual(['IPMS · B204']);
  });
});
