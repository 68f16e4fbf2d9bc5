import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleX from 'lucide-react-native/icons/circle-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useSave } from '@/components/schedule/useSave';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useFormatter } from '@/core/locale';
import { useServices } from '@/core/services/context';
import { joinDetails } from '@/core/text';
import { cancelOccurrence } from '@/domains/schedule/changeEdits';
import { isTakingPlace, type Occurrence } from '@/domains/schedule/occurrences';

import { openChangeEditor, openClassEditor } from './changeLinks';
import { useChangeActions } from './useChangeActions';

interface OccurrenceActionsSheetProps {
  occurrence: Occurrence;
  onClose: () => void;
}

/** What the student can do to one class, leaving the course's other classes as they are. */
export function OccurrenceActionsSheet({ occurrence, onClose }: OccurrenceActionsSheetProps) {
  const { course, session, change, scheduledDate } = occurrence;
  const { formatDate, formatTimeRange } = useFormatter();
  const { generateId } = useServices();
  const { saveEdit } = useSave();
  const { remove } = useChangeActions();

  function cancelClass() {
    saveEdit(
      course.timetableId,
      (schedule) => cancelOccurrence(schedule, occurrence, generateId()),
      {
        message: `${course.name} cancelled on ${formatDate(occurrence.date)}`,
        canUndo: true,
        isDeletion: true,
      },
    );
  }

  const actions: (SheetAction | false | null)[] = [
    session && {
      icon: ArrowRightLeft,
      title: 'Move to another date or time',
      onPress: () => openClassEditor(session.id, scheduledDate),
    },
    session &&
      isTakingPlace(occurrence) && {
        icon: DoorOpen,
        title: 'Change room',
        onPress: () => openClassEditor(session.id, scheduledDate, 'room'),
      },
    session &&
      change && {
        icon: Undo2,
        title: 'Put back as usual',
        onPress: () => remove(change, 'Class is back as usual'),
      },
    !session &&
      change && {
        icon: Pencil,
        title: 'Edit extra class',
        onPress: () => openChangeEditor(change),
      },
    isTakingPlace(occurrence) && {
      icon: CircleX,
      title: 'Cancel this class',
      isDestructive: true,
      onPress: cancelClass,
    },
  ];

  return (
    <ActionSheet
      title={course.name}
      message={joinDetails(
        formatDate(occurrence.date),
        formatTimeRange(occurrence),
        occurrence.classroom,
      )}
      actions={actions.filter((action) => !!action)}
      onClose={onClose}
    />
  );
}
