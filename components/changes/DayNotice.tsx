import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import { Banner } from '@/components/ui/Banner';
import type { IsoDate } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { getClassDay } from '@/domains/schedule/classDays';
import { useSchedule } from '@/domains/schedule/hooks';

/** Names the days off or the make-up day that `date` belongs to. */
export function DayNotice({ date }: { date: IsoDate }) {
  const { daysOff, makeUpDay } = getClassDay(useSchedule(), date);
  const { formatDate } = useFormatter();

  if (makeUpDay) {
    const message = `This day has the classes of ${formatDate(makeUpDay.sourceDate, 'long')}.`;
    return <Banner tone="warning" icon={CalendarSync} title="Make-up day" message={message} />;
  }
  if (!daysOff) return null;
  const message =
    daysOff.endDate === date
      ? 'This is a day off.'
      : `The last day off is ${formatDate(daysOff.endDate, 'long')}.`;
  return <Banner tone="success" icon={TreePalm} title={daysOff.name} message={message} />;
}
