import { router } from 'expo-router';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';

import { ListRow } from '@/components/ui/ListRow';
import { useExportState } from '@/domains/calendar/hooks';
import { useSchedule } from '@/domains/schedule/hooks';

import { EXPORT_LABELS } from './exportLabels';

export function CalendarSettingsRow() {
  const { state } = useExportState(useSchedule());
  return (
    <ListRow
      icon={CalendarArrowUp}
      title="Calendar"
      value={state && EXPORT_LABELS[state.status].label}
      onPress={() => router.push('/settings/calendar')}
    />
  );
}
