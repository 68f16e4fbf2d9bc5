import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/core/locale';
import { joinDetails } from '@/core/text';
import type { CourseSummary } from '@/domains/course/search';
import { getSessionTimes } from '@/domains/course/sessionTimes';
import { describeWeeks } from '@/domains/course/weeks';
import { describePeriods } from '@/domains/course/wording';
import { formatPlace } from '@/domains/location/geography';
import { getPlace } from '@/domains/location/schema';

export function ClassTimes({
  summary: { course, sessions, schedule },
}: {
  summary: CourseSummary;
}) {
  const { formatWeekday, formatTimeRange } = useFormatter();
  if (sessions.length === 0) return null;
  return (
    <Section title="Class times">
      <ListGroup>
        {sessions.map((session) => {
          const times = formatTimeRange(getSessionTimes(session, schedule.periods));
          const place = getPlace(session);
          const pattern = joinDetails(
            session.customStart === null && describePeriods(session),
            describeWeeks(session.weeks, schedule.timetable.weekCount),
          );
          const details = joinDetails(
            session.classroom ?? course.classroom,
            session.instructor,
            place && formatPlace(place),
          );
          return (
            <ListRow
              key={session.id}
              title={joinDetails(formatWeekday(session.weekday), times)}
              subtitle={[pattern, details].filter(Boolean).join('\n')}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
