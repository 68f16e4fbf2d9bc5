import { useLocalSearchParams } from 'expo-router';

import { ClassEditor } from '@/components/changes/ClassEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { isoDateSchema } from '@/core/fieldSchemas';
import { findScheduledClass } from '@/domains/schedule/changeEdits';
import { useSchedule } from '@/domains/schedule/hooks';

export default function ClassRoute() {
  const params = useLocalSearchParams();
  const schedule = useSchedule();
  const date = isoDateSchema.safeParse(params.date).data;
  const scheduledClass = date && findScheduledClass(schedule, String(params.sessionId), date);

  if (!scheduledClass) {
    return (
      <NotFoundScreen
        title="Class not found"
        message="This class is no longer in your timetable."
      />
    );
  }
  return <ClassEditor scheduledClass={scheduledClass} isRoomFocused={params.focus === 'room'} />;
}
