import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { goBack } from './navigation';

export interface LeaveGuard {
  /** Navigates without asking, after a save or a delete. */
  leave: (navigate?: () => void) => void;
  isLeaving: boolean;
  /** The question to show while a navigation away from unsaved changes is held back. */
  prompt: { discard: () => void; cancel: () => void } | null;
}

/**
 * Holds back the header's button, Android's back button and the iOS swipe while `isDirty`.
 * With `onBack`, they return to an earlier step of the same route and never leave it.
 */
export function useLeaveGuard(isDirty: boolean, onBack?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<{ navigate: () => void } | null>(null);
  const [approvedExit, setApprovedExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove((isDirty || onBack !== undefined) && !approvedExit, ({ data }) => {
    const navigate = onBack ?? (() => navigation.dispatch(data.action));
    if (isDirty) setHeldExit({ navigate });
    else navigate();
  });

  // Runs after the render that lifts the guard.
  useEffect(() => approvedExit?.navigate(), [approvedExit]);

  return {
    leave: (navigate = goBack) => setApprovedExit({ navigate }),
    isLeaving: approvedExit !== null,
    prompt: heldExit && {
      discard: () => setApprovedExit(heldExit),
      cancel: () => setHeldExit(null),
    },
  };
}
