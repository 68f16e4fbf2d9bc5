import { useLocalSearchParams } from 'expo-router';

import { EditTermScreen } from '@/components/timetable/EditTermScreen';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useTimetables } from '@/domains/schedule/hooks';

export default function EditTermRoute() {
  const { id } = useLocalSearchParams();
  const timetable = useTimetables().find((candidate) => candidate.id === id);
  if (!timetable) {
    return <NotFoundScreen title="Timetable not found" message="It may have been deleted." />;
  }
  return <EditTermScreen key={timetable.id} timetableId={timetable.id} />;
}
