import { useLocalSearchParams } from 'expo-router';

import { WeekScreen } from '@/components/week/WeekScreen';
import { isoDateSchema } from '@/core/fieldSchemas';

export default function WeekRoute() {
  const { date } = useLocalSearchParams();
  return <WeekScreen linkedDate={isoDateSchema.safeParse(date).data ?? null} />;
}
