import { useState } from 'react';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import { getBreakDuration, upsertPeriod } from '@/domains/timetable/periodEdits';
import {
  findPeriodIssue,
  getPeriodStart,
  type Period,
  periodSchema,
} from '@/domains/timetable/schema';

/**
 * An edit of `period`, which may be new to `periods`. Later periods stay in place, and the break
 * shows the remaining gap, until the student sets the break or asks to move them.
 */
export function usePeriodDraft(periods: readonly Period[], period: Period) {
  const [draft, setDraft] = useState(period);
  const [movesLaterPeriods, setMovesLaterPeriods] = useState(false);

  const editedPeriods = upsertPeriod(periods, draft, { movesLaterPeriods });
  const index = editedPeriods.findIndex(({ id }) => id === period.id) + 1;
  const next = editedPeriods[index];
  const previousNext = periods.find(({ id }) => id === next?.id);
  const { error } = periodSchema.safeParse(draft);
  const issue = error ? null : findPeriodIssue(editedPeriods);

  return {
    start: draft.start,
    durationMin: draft.durationMin,
    breakAfterMin: next && !movesLaterPeriods ? getBreakDuration(draft, next) : draft.breakAfterMin,
    index,
    editedPeriods,
    /** Minutes by which the later periods move. Negative is earlier. */
    shift: next && previousNext ? getPeriodStart(next) - getPeriodStart(previousNext) : 0,
    fieldErrors: error ? z.flattenError(error).fieldErrors : {},
    issue,
    isDirty: !shallow(draft, period),
    isValid: !error && !issue,
    setStart: (start: string) => setDraft({ ...draft, start }),
    setDuration: (durationMin: number) => setDraft({ ...draft, durationMin }),
    setBreak: (breakAfterMin: number) => {
      setDraft({ ...draft, breakAfterMin });
      setMovesLaterPeriods(true);
    },
    moveLaterPeriods: () => setMovesLaterPeriods(true),
  };
}

export type PeriodDraft = ReturnType<typeof usePeriodDraft>;
