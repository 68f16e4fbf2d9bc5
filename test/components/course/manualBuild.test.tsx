import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { enterText, pressControl } from '@/test/support/controls';
import { advanceTimers, renderApp } from '@/test/support/renderApp';

async function addCourseInFirstPeriod(dayName: string, courseName: string) {
  const day = screen.getByRole('button', { name: new RegExp(`^${dayName}`) });
  fireEvent(day, 'pressIn', { nativeEvent: { locationY: 10 } });
  fireEvent.press(day);
  await advanceTimers();
  await enterText('Name', courseName);
}

function getBlockHeight(label: RegExp): number {
  return StyleSheet.flatten(screen.getByRole('button', { name: label }).props.style).height;
}

test('acceptance check 1: a course on Monday in periods 1–2 is one block that spans two rows', async () => {
  const app = await renderApp({
    now: new Date(2026, 8, 7, 7, 0),
    locale: { languageTag: 'en-GB', uses24HourClock: true },
  });
  await pressControl('Build manually');
  await pressControl('Create timetable');

  await addCourseInFirstPeriod('Monday', 'Math');
  await pressControl('One period longer');
  await pressControl('Save');
  await addCourseInFirstPeriod('Tuesday', 'Art');
  await pressControl('Save');
  await app.restart('/week');

  expect(screen.getAllByRole('button', { name: /^Math/ })).toHaveLength(1);
  const rowCount =
    getBlockHeight(/^Math, Monday.*09:00–10:50/) / getBlockHeight(/^Art, Tuesday.*09:00–09:50/);
  expect(Math.round(rowCount)).toBe(2);
});
