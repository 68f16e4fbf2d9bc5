import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildSchedule, type ScheduleOptions } from '@/test/builders/schedule';
import { advanceTimers, renderApp, type RenderAppOptions } from '@/test/support/renderApp';

/** Opens Week on Monday of week 1 at 07:00, before any class. */
export function renderWeek(schedule: ScheduleOptions = {}, options: RenderAppOptions = {}) {
  return renderApp({
    schedules: [buildSchedule(schedule)],
    now: new Date(2026, 8, 7, 7, 0),
    url: '/week',
    locale: { languageTag: 'en-GB', uses24HourClock: true },
    ...options,
  });
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
}

/** The day of the month of each column that is showing. */
export function listShownDays(): number[] {
  return screen
    .getAllByTestId('grid-day')
    .map((day) => Number(/\d+/.exec(day.props.accessibilityLabel)[0]));
}

/** Scrolls the pager to `pageOffset` pages from the one on which it was opened. */
export async function swipeToPage(pageOffset: number) {
  const pager = screen.getByTestId('week-pager');
  const { width } = Dimensions.get('window');
  const { data, initialScrollIndex } = pager.props;
  const contentSize = { width: width * data.length, height: 600 };
  fireEvent(pager, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(pager, {
    nativeEvent: {
      contentOffset: { x: width * (initialScrollIndex + pageOffset), y: 0 },
      layoutMeasurement: { width, height: contentSize.height },
      contentSize,
    },
  });
  // The list renders the neighbouring pages in later batches.
  await advanceTimers(100);
  await advanceTimers(100);
}
