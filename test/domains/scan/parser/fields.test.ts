import { scanTable } from './support';

function scanCell(text: string) {
  return scanTable({ cells: [{ text, day: 1, slot: 1, slotCount: 2 }] });
}

describe('the fields of a cell', () => {
  it('gives five drafts for five courses, one with a name only', () => {
    const texts = [
      'Physics\nA101\nDr. Rao',
      'History\nB204',
      'Art',
      'Biology\nLab 3',
      'Music\nMs Lee',
    ];
    const drafts = scanTable({ cells: texts.map((text, day) => ({ text, day, slot: day })) });
    expect(drafts.map(({ name, classroom, instructor }) => [name, classroom, instructor])).toEqual([
      ['Physics', 'A101', 'Dr. Rao'],
      ['History', 'B204', null],
      ['Art', null, null],
      ['Biology', 'Lab 3', null],
      ['Music', null, 'Ms Lee'],
    ]);
  });

  it('keeps text that fits no pattern as a draft in its cell', () => {
    expect(scanCell('CSE1002-ELA-SJT516')).toMatchObject([
      {
        text: 'CSE1002-ELA-SJT516',
        name: 'CSE1002-ELA-SJT516',
        weekday: 2,
        startPeriod: 2,
        periodCount: 2,
      },
    ]);
  });

  it.each([
    ['Introduction to\nPsychology\nRoom 4', 'Introduction to Psychology', 'Room 4', null],
    ['马克思主义基本原理概\n论\n王明\n教三201', '马克思主义基本原理概论', '教三201', '王明'],
    ['高等数学@教101', '高等数学', '教101', null],
    ['204\nBiology\nJ. Moore', 'Biology', '204', 'J. Moore'],
    ['Dr. Rao\nPhysics', 'Physics', null, 'Dr. Rao'],
    ['Physics A101', 'Physics', 'A101', null],
    ['DBMS (KSR) U-407', 'DBMS', 'U-407', 'KSR'],
    ['Analysis\nVorlesung\nHS 3', 'Analysis', 'HS 3', null],
    ['Physics (Lecture)', 'Physics', null, null],
    ['CS 101\nLEC 0101\nIB 110', 'CS 101', 'IB 110', null],
    ['Chemistry\nAnna Lindqvist', 'Chemistry', null, 'Anna Lindqvist'],
    ['Physics 101\nOlin 155', 'Physics 101', 'Olin 155', null],
    ['Music Theory', 'Music Theory', null, null],
    ['Study Hall\nMs Lee', 'Study Hall', null, 'Ms Lee'],
    ['Building Design\nB12', 'Building Design', 'B12', null],
    ['Python 3\nB12', 'Python 3', 'B12', null],
    ['Odd Couples in Film', 'Odd Couples in Film', null, null],
  ])('reads %j', (text, name, classroom, instructor) => {
    expect(scanCell(text)).toMatchObject([{ name, classroom, instructor }]);
  });

  it.each([
    ['1-4周', [1, 2, 3, 4], null],
    ['1-3,7-8周', [1, 2, 3, 7, 8], null],
    ['1-5周(单)', [1, 2, 3, 4, 5], 'odd'],
    ['双周', null, 'even'],
    ['Weeks 2-4, 9', [2, 3, 4, 9], null],
    ['odd weeks', null, 'odd'],
    ['(even)', null, 'even'],
    ['1,3,5', [1, 3, 5], null],
  ])('reads the weeks %j', (row, numbers, parity) => {
    expect(scanCell(`Physics\n${row}`)).toMatchObject([
      { name: 'Physics', weeks: { numbers, parity } },
    ]);
  });

  it('does not take the room 3-228 for weeks', () => {
    expect(scanCell('Physics\n3-228')).toMatchObject([{ classroom: '3-228', weeks: null }]);
  });

  it('gives a draft for each course that shares a cell in different weeks', () => {
    expect(scanCell('高等数学\n1-2周\nA101\n大学英语\n9-10周\nB202')).toMatchObject([
      { name: '高等数学', classroom: 'A101', weeks: { numbers: [1, 2] } },
      { name: '大学英语', classroom: 'B202', weeks: { numbers: [9, 10] } },
    ]);
  });
});
