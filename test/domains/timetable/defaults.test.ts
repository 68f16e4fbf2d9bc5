import { createSchedule } from '@/domains/timetable/createSchedule';
import { findUnusedName } from '@/domains/timetable/names';
import { findPeriodIssue } from '@/domains/timetable/schema';
import { getDefaultTemplate, PERIOD_TEMPLATES } from '@/domains/timetable/templates';

it.each(PERIOD_TEMPLATES)('the template "$name" has no overlap', ({ periods }) => {
  expect(findPeriodIssue(periods)).toBeNull();
});

it.each([
  ['zh-Hans-CN', 'Paired periods'],
  ['en-US', 'Early start'],
  ['de', 'On the hour'],
])('the default template for %s is "%s"', (languageTag, expectedName) => {
  expect(getDefaultTemplate(languageTag).name).toBe(expectedName);
});

it('names a new timetable after the season and starts it on this week’s Monday', () => {
  expect(createSchedule('new', new Date(2026, 9, 14), []).timetable).toMatchObject({
    name: 'Autumn 2026',
    termStart: '2026-10-12',
  });
});

it('numbers a name that is taken', () => {
  expect(findUnusedName('Spring', [{ name: 'Spring' }, { name: 'Spring (2)' }])).toBe('Spring (3)');
});

it('keeps a numbered name within the length limit', () => {
  const name = 'x'.repeat(200);
  expect(findUnusedName(name, [{ name }])).toBe(`${'x'.repeat(196)} (2)`);
});
