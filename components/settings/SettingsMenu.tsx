import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Palette from 'lucide-react-native/icons/palette';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share2 from 'lucide-react-native/icons/share-2';

import { CalendarSettingsRow } from '@/components/calendar/CalendarSettingsRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { WeatherSettingsRow } from '@/components/weather/WeatherSettingsRow';
import { useFormatter } from '@/core/locale';
import { formatCount, joinDetails } from '@/core/text';
import { useSchedule, useTimetables } from '@/domains/schedule/hooks';
import { getTermRange } from '@/domains/schedule/term';

function formatRowCount(rows: readonly unknown[]): string {
  return rows.length === 0 ? 'None' : String(rows.length);
}

export function SettingsMenu() {
  const schedule = useSchedule();
  const timetables = useTimetables();
  const { formatDateRange } = useFormatter();
  const { timetable } = schedule;

  return (
    <>
      <Section title="This timetable">
        <ListGroup>
          <ListRow
            icon={CalendarRange}
            title={timetable.name}
            subtitle={joinDetails(
              formatDateRange(getTermRange(schedule)),
              formatCount(timetable.weekCount, 'week'),
            )}
            onPress={() =>
              router.push({ pathname: '/timetable/[id]', params: { id: timetable.id } })
            }
          />
          <ListRow
            icon={BookOpen}
            title="Courses"
            value={formatRowCount(schedule.courses)}
            onPress={() => router.push('/settings/courses')}
          />
          <ListRow
            icon={Clock}
            title="Periods"
            value={formatRowCount(schedule.periods)}
            onPress={() => router.push('/settings/periods')}
          />
          <ListRow
            icon={CalendarClock}
            title="Schedule changes"
            value={formatRowCount(schedule.changes)}
            onPress={() => router.push('/changes')}
          />
          <ListRow
            icon={ListChecks}
            title="Events and reminders"
            value={formatRowCount(schedule.items)}
            onPress={() => router.push('/settings/items')}
          />
          <ListRow
            icon={Bell}
            title="Class reminders"
            onPress={() => router.push('/settings/reminders')}
          />
          <CalendarSettingsRow />
        </ListGroup>
      </Section>
      <Section title="Your timetables">
        <ListGroup>
          <ListRow
            icon={Layers}
            title="Timetables"
            value={formatRowCount(timetables)}
            onPress={() => router.push('/settings/timetables')}
          />
          <ListRow icon={ScanLine} title="Scan timetable" onPress={() => router.push('/scan')} />
          <ListRow
            icon={Share2}
            title="Share, import and back up"
            onPress={() => router.push('/settings/data')}
          />
        </ListGroup>
      </Section>
      <Section title="App">
        <ListGroup>
          <ListRow
            icon={Palette}
            title="Appearance"
            onPress={() => router.push('/settings/appearance')}
          />
          <WeatherSettingsRow />
          <ListRow
            icon={Info}
            title="About Termbell"
            onPress={() => router.push('/settings/about')}
          />
        </ListGroup>
      </Section>
    </>
  );
}
