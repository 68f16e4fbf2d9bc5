import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import type { PropsWithChildren } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { WeekPreview } from '@/components/week/WeekPreview';
import { useToday } from '@/core/clock';
import { useFormatter } from '@/core/locale';
import { useServices } from '@/core/services/context';
import { formatCount, joinDetails } from '@/core/text';
import { copySchedule } from '@/domains/schedule/copy';
import type { Schedule } from '@/domains/schedule/schema';
import { getTermRange } from '@/domains/schedule/term';
import { renameTimetable } from '@/domains/timetable/termEdits';
import { describeTermProgress, summarizePeriods } from '@/domains/timetable/wording';

import { SetupScreen } from './SetupScreen';
import { useTermForm } from './useTermForm';

/** Timetable Setup for an imported schedule, whose term and periods stay as they are. */
export function FileSetup({ schedule, children }: PropsWithChildren<{ schedule: Schedule }>) {
  const { clock, generateId } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const form = useTermForm(schedule);

  return (
    <SetupScreen
      title="Import timetable"
      submitLabel="Add timetable"
      form={form}
      buildSchedule={({ name }) =>
        copySchedule(renameTimetable(schedule, name), generateId, clock.getNow())
      }
    >
      <Section title="From the file" footnote="You can change these later in Settings.">
        <ListGroup>
          <ListRow
            icon={CalendarRange}
            title={formatter.formatDateRange(getTermRange(schedule))}
            subtitle={joinDetails(
              formatCount(schedule.timetable.weekCount, 'week'),
              describeTermProgress(schedule, today),
            )}
          />
          <ListRow
            icon={Clock}
            title="Periods"
            subtitle={summarizePeriods(schedule.periods, formatter)}
          />
        </ListGroup>
      </Section>
      {children}
      <Section title={formatCount(schedule.courses.length, 'course')}>
        <WeekPreview schedule={schedule} />
      </Section>
    </SetupScreen>
  );
}
