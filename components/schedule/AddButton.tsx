import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BookPlus from 'lucide-react-native/icons/book-plus';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';

const ADD_ACTIONS: SheetAction[] = [
  {
    icon: BookPlus,
    title: 'Course',
    subtitle: 'A class that repeats',
    onPress: () => router.push('/course/new'),
  },
  {
    icon: ScanLine,
    title: 'Scan timetable',
    subtitle: 'Courses from a photo or screenshot',
    onPress: () => router.push('/scan'),
  },
  {
    icon: CalendarPlus,
    title: 'Event',
    subtitle: 'An exam, a meeting or a shift',
    onPress: () => router.push('/item/new?kind=event'),
  },
  {
    icon: Bell,
    title: 'Reminder',
    subtitle: 'A deadline or something to do',
    onPress: () => router.push('/item/new?kind=reminder'),
  },
  {
    icon: CalendarClock,
    title: 'Schedule change',
    subtitle: 'Days off, a moved or an extra class',
    onPress: () => router.push('/changes'),
  },
];

/** The "+" in the headers of Today and Week. */
export function AddButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Plus} label="Add" onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title="Add" actions={ADD_ACTIONS} onClose={() => setIsOpen(false)} />}
    </>
  );
}
