import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ItemEditor } from '@/components/item/ItemEditor';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useSchedule } from '@/domains/schedule/hooks';

export default function EditItemRoute() {
  const { id } = useLocalSearchParams();
  const { items } = useSchedule();
  // Read once, so that the editor stays while it closes after a delete.
  const [item] = useState(() => items.find((candidate) => candidate.id === id));

  if (!item) {
    return (
      <NotFoundScreen
        title="Not found"
        message="This event or reminder was deleted, or is in another timetable."
      />
    );
  }
  return <ItemEditor initialItem={item} />;
}
