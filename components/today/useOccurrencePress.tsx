import { useState } from 'react';
import type { AccessibilityActionEvent } from 'react-native';

import { OccurrenceActionsSheet } from '@/components/changes/OccurrenceActionsSheet';
import { openCourseDetail } from '@/components/schedule/occurrenceLinks';
import type { Occurrence } from '@/domains/schedule/occurrences';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Cancel or move this class' }];

/** A tap opens the course, and a long press opens `actionsSheet`, which the caller renders. */
export function useOccurrencePress(occurrence: Occurrence) {
  const [areActionsOpen, setAreActionsOpen] = useState(false);
  return {
    pressProps: {
      onPress: () => openCourseDetail(occurrence),
      onLongPress: () => setAreActionsOpen(true),
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
        setAreActionsOpen(nativeEvent.actionName === 'longpress'),
    },
    actionsSheet: areActionsOpen && (
      <OccurrenceActionsSheet occurrence={occurrence} onClose={() => setAreActionsOpen(false)} />
    ),
  };
}
