import { createRequiredContext } from '@/core/requiredContext';
import type { GridEntry } from '@/domains/schedule/grid/entries';
import type { Occurrence } from '@/domains/schedule/occurrences';

export interface GridActions {
  openEntry: (entry: GridEntry) => void;
  listEntries: (entries: GridEntry[]) => void;
  openClassActions: (occurrence: Occurrence) => void;
}

/** The value never changes, so reading it re-renders no block. */
export const [GridActionsContext, useGridActions] =
  createRequiredContext<GridActions>('GridActions');
