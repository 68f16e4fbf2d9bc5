import { abbreviateName } from '@/domains/course/abbreviation';

test.each([
  ['Physics', 'Physics'],
  ['Linear Algebra', 'Lin Alg'],
  ['Organic Chemistry', 'Org Chem'],
  ['Chemistry Lab', 'Chem Lab'],
  ['Microeconomics', 'Micro'],
  ['Spanish II', 'Span II'],
  ['Chemistry A', 'Chem A'],
  ['Data Structures and Algorithms', 'DSA'],
  ['Advanced Organic Chemistry 201', 'AOC 201'],
  ['Русский язык', 'Рус язык'],
  ['毛泽东思想和中国特色社会主义', '毛泽东思想和中国特色社会主义'],
  ['  ', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(abbreviateName(name)).toBe(expected);
});
