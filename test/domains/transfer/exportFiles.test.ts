import { createBackupFiles, toFileStem } from '@/domains/transfer/exportFiles';
import { buildSchedule } from '@/test/builders/schedule';

test.each([
  ['Autumn 2026', 'Autumn 2026'],
  ['Wintersemester 2026/27', 'Wintersemester 2026-27'],
  ['../../secret', 'secret'],
  ['What? 100% <fun>.', 'What- 100- -fun'],
  ['大二上 📐', '大二上 📐'],
  ['...', 'Timetable'],
  ['CON', 'Timetable'],
  ['📐'.repeat(100), '📐'.repeat(56)],
])('the timetable %s is shared as %s', (name, stem) => {
  expect(toFileStem(name)).toBe(stem);
});

test('timetables with the same name get different backup files', () => {
  const schedules = ['Autumn', 'autumn', 'Autumn?'].map((name) =>
    buildSchedule({ timetable: { name } }),
  );
  expect(createBackupFiles(schedules).map(({ fileName }) => fileName)).toEqual([
    'Autumn backup.fc',
    'autumn backup 2.fc',
    'Autumn backup 3.fc',
  ]);
});
