import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { Divider } from 'react-native-paper';

import { useSave } from '@/components/schedule/useSave';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/core/locale';
import { useScheduleStore, useTimetables } from '@/domains/schedule/hooks';
import type { Timetable } from '@/domains/timetable/schema';
import { describeTerm } from '@/domains/timetable/wording';

export function TimetableSwitcherSheet({ onClose }: { onClose: () => void }) {
  const store = useScheduleStore();
  const timetables = useTimetables();
  const formatter = useFormatter();
  const { reportWrite } = useSave();

  function selectTimetable({ id, isActive }: Timetable) {
    if (isActive || reportWrite(store.activateTimetable(id))) onClose();
  }

  function openRoute(route: '/timetable/new' | '/settings/timetables') {
    onClose();
    router.push(route);
  }

  return (
    <Sheet title="Switch timetable" layout="rows" onClose={onClose}>
      {timetables.map((timetable) => (
        <OptionRow
          key={timetable.id}
          title={timetable.name}
          subtitle={describeTerm(timetable, formatter)}
          isChecked={timetable.isActive}
          onPress={() => selectTimetable(timetable)}
        />
      ))}
      <Divider />
      <ListRow icon={Plus} title="New timetable" onPress={() => openRoute('/timetable/new')} />
      <ListRow
        icon={Layers}
        title="Manage timetables"
        onPress={() => openRoute('/settings/timetables')}
      />
    </Sheet>
  );
}
