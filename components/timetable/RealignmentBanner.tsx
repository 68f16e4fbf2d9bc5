import { type Control, useController, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { addDays, getWeekday, getWeekStart } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import type { TermSettings } from '@/domains/timetable/termEdits';

/** Says how the weeks run when the term does not start on the first weekday. */
export function RealignmentBanner({ control }: { control: Control<TermSettings> }) {
  const { formatDate, formatWeekday } = useFormatter();
  const [termStart, firstWeekday] = useWatch({ control, name: ['termStart', 'firstWeekday'] });
  const { field } = useController({ control, name: 'isRealigned' });
  const weekStart = getWeekStart(termStart, firstWeekday);
  if (weekStart === termStart) return null;

  const [current, alternative] = field.value ? [weekStart, termStart] : [termStart, weekStart];
  const firstDay = formatWeekday(getWeekday(current));
  const lastDay = formatWeekday(getWeekday(addDays(current, -1)));
  return (
    <Banner
      tone={field.value ? 'success' : 'accent'}
      title={`Weeks run ${firstDay} to ${lastDay}`}
      message={
        field.value
          ? `Week 1 has no classes before ${formatDate(termStart)}.`
          : `The week number changes every ${firstDay}, the day your term starts.`
      }
      action={{
        label: `Count from ${formatDate(alternative)} instead`,
        onPress: () => field.onChange(!field.value),
      }}
    />
  );
}
