import { findLeastUsedColor, suggestIcon } from '@/domains/course/defaults';

test.each([
  ['Linear Algebra', 'sigma'],
  ['Chemistry Lab', 'flask-conical'],
  ['Physical Education', 'dumbbell'],
  ['高等数学', 'sigma'],
  ['Tutorial', 'book-open'],
])('the icon suggested for "%s" is %s', (name, expected) => {
  expect(suggestIcon(name)).toBe(expected);
});

test('a new course takes the first colour that is used least', () => {
  expect(findLeastUsedColor([{ color: '#3b82f6' }, { color: '#F59E0B' }])).toBe('#10B981');
});
