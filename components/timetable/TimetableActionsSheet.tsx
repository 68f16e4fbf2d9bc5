import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { useSave } from '@/components/schedule/useSave';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useServices } from '@/core/services/context';
import { copySchedule } from '@/domains/schedule/copy';
import { useScheduleStore } from '@/domains/schedule/hooks';
import { findUnusedName } from '@/domains/timetable/names';
import type { Timetable } from '@/domains/timetable/schema';
import { renameTimetable } from '@/domains/timetable/termEdits';

interface TimetableActionsSheetProps {
  timetable: Timetable;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function TimetableActionsSheet(props: TimetableActionsSheetProps) {
  const { timetable, onRename, onDelete, onClose } = props;
  const store = useScheduleStore();
  const { clock, generateId } = useServices();
  const { reportWrite } = useSave();

  function activateTimetable() {
    const message = `${timetable.name} is now active`;
    reportWrite(store.activateTimetable(timetable.id), { message });
  }

  function duplicateTimetable() {
    const name = findUnusedName(timetable.name, store.getState().timetables);
    const copy = copySchedule(store.getSchedule(timetable.id), generateId, clock.getNow());
    reportWrite(store.addSchedules([renameTimetable(copy, name)], null), {
      message: `Added ${name}`,
    });
  }

  const activateAction: SheetAction = {
    icon: CircleCheck,
    title: 'Set active',
    subtitle: 'Show it in Today and Week, and send its reminders',
    onPress: activateTimetable,
  };
  const actions: SheetAction[] = [
    ...(timetable.isActive ? [] : [activateAction]),
    { icon: Pencil, title: 'Rename', onPress: onRename },
    {
      icon: CalendarRange,
      title: 'Edit term',
      onPress: () => router.push({ pathname: '/timetable/[id]', params: { id: timetable.id } }),
    },
    { icon: Copy, title: 'Duplicate', onPress: duplicateTimetable },
    { icon: Trash, title: 'Delete', isDestructive: true, onPress: onDelete },
  ];

  return <ActionSheet title={timetable.name} actions={actions} onClose={onClose} />;
}
