import { useSave } from '@/components/schedule/useSave';
import { Banner } from '@/components/ui/Banner';
import { useScheduleStore } from '@/domains/schedule/hooks';
import type { Timetable } from '@/domains/timetable/schema';

export function InactiveTimetableBanner({ timetable }: { timetable: Timetable }) {
  const store = useScheduleStore();
  const { reportWrite } = useSave();

  function activateTimetable() {
    reportWrite(store.activateTimetable(timetable.id), {
      message: `Switched to ${timetable.name}`,
    });
  }

  return (
    <Banner
      title={`In ${timetable.name}`}
      message="Make this timetable active to edit the course. Today, Week and reminders then follow it."
      action={{ label: 'Make it active', onPress: activateTimetable }}
    />
  );
}
