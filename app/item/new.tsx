import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ItemEditor } from '@/components/item/ItemEditor';
import { useServices } from '@/core/services/context';
import { createItem } from '@/domains/item/defaults';
import { useSchedule } from '@/domains/schedule/hooks';

export default function NewItemRoute() {
  const params = useLocalSearchParams();
  const schedule = useSchedule();
  const { clock, generateId } = useServices();
  const [item] = useState(() => createItem(schedule, generateId(), clock.getNow(), params));
  return <ItemEditor initialItem={item} isNew />;
}
