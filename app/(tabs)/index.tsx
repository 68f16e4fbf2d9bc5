import { Agenda } from '@/components/today/Agenda';
import { TodayHeader } from '@/components/today/TodayHeader';
import { Screen } from '@/components/ui/Screen';
import { useToday } from '@/core/clock';

export default function TodayRoute() {
  const today = useToday();
  return (
    <Screen>
      <TodayHeader today={today} />
      <Agenda key={today} today={today} />
    </Screen>
  );
}
