import { useCallback, useState } from 'react';

import { useToday } from '@/core/clock';
import type { IsoDate } from '@/core/dates';
import { useSchedule } from '@/domains/schedule/hooks';
import { usePreferences } from '@/domains/settings/hooks';

interface PagePosition {
  /** A date on the page from which `pageOffset` counts. */
  origin: IsoDate;
  pageOffset: number;
  /** Grows with each move that is not a turn of the page. */
  jumpCount: number;
}

function jumpTo(origin: IsoDate): (position: PagePosition) => PagePosition {
  return ({ jumpCount }) => ({ origin, pageOffset: 0, jumpCount: jumpCount + 1 });
}

/**
 * Which page Week shows. It goes to `linkedDate` when that changes, and back to today at midnight,
 * with another timetable, and between 3-day pages and weeks.
 */
export function usePagePosition(linkedDate: IsoDate | null) {
  const today = useToday();
  const { timetable } = useSchedule();
  const { dayMode } = usePreferences();
  const [position, setPosition] = useState({
    origin: linkedDate ?? today,
    pageOffset: 0,
    jumpCount: 0,
  });

  const scope = [today, timetable.id, dayMode === 3].join();
  const [previous, setPrevious] = useState({ scope, linkedDate });
  if (previous.scope !== scope || previous.linkedDate !== linkedDate) {
    setPrevious({ scope, linkedDate });
    if (linkedDate && linkedDate !== previous.linkedDate) setPosition(jumpTo(linkedDate));
    else if (previous.scope !== scope) setPosition(jumpTo(today));
  }

  return {
    ...position,
    showDate: useCallback((date: IsoDate) => setPosition(jumpTo(date)), []),
    setPageOffset: (pageOffset: number) => setPosition((current) => ({ ...current, pageOffset })),
  };
}
