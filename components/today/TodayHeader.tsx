import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';

import { AddButton } from '@/components/schedule/AddButton';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { type IsoDate, isInRange } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { joinDetails } from '@/core/text';
import { useSchedule } from '@/domains/schedule/hooks';
import type { Schedule } from '@/domains/schedule/schema';
import { getTermRange, getWeekNumber } from '@/domains/schedule/term';

function describeWeek(schedule: Schedule, date: IsoDate): string {
  const weekNumber = getWeekNumber(schedule, date);
  if (weekNumber !== null) return `Week ${weekNumber} of ${schedule.timetable.weekCount}`;
  return isInRange(date, getTermRange(schedule)) ? 'Week off' : 'Not in term';
}

export function TodayHeader({ today }: { today: IsoDate }) {
  const schedule = useSchedule();
  const { formatDate } = useFormatter();
  return (
    <TabHeader
      title="Today"
      eyebrow={joinDetails(formatDate(today), describeWeek(schedule, today))}
    >
      <IconButton icon={Search} label="Search" onPress={() => router.push('/search')} />
      <AddButton />
    </TabHeader>
  );
}
