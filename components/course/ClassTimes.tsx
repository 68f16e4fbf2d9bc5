import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useIsLargeText } from '@/components/ui/theme';
import { useFormatter } from '@/core/locale';
import { joinDetails } from '@/core/text';
import type { Session } from '@/domains/course/schema';
import type { CourseSummary } from '@/domains/course/search';
import { getSessionTimes } from '@/domains/course/sessionTimes';
import { describeWeeks } from '@/domains/course/weeks';
import { describePeriods } from '@/domains/course/wording';
import { formatPlace } from '@/domains/location/geography';
import { getPlace } from '@/domains/location/schema';

function joinLines(...lines: (string | null | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

function ClassTimeRow({ session, summary }: { session: Session; summary: CourseSummary }) {
  const { course, schedule } = summary;
  const { formatWeekday, formatTimeRange } = useFormatter();
  const joinParts = useIsLargeText() ? joinLines : joinDetails;
  const times = formatTimeRange(getSessionTimes(session, schedule.periods));
  const periods = session.customStart === null && describePeriods(session);
  const weeks = describeWeeks(session.weeks, schedule.timetable.weekCount);
  const place = getPlace(session);
  const details = joinParts(
    session.classroom ?? course.classroom,
    session.instructor,
    place && formatPlace(place),
  );
  return (
    <ListRow
      title={joinParts(formatWeekday(session.weekday), times)}
      subtitle={joinLines(joinParts(periods, weeks), details)}
    />
  );
}

export function ClassTimes({ summary }: { summary: CourseSummary }) {
  if (summary.sessions.length === 0) return null;
  return (
    <Section title="Class times">
      <ListGroup>
        {summary.sessions.map((session) => (
          <ClassTimeRow key={session.id} session={session} summary={summary} />
        ))}
      </ListGroup>
    </Section>
  );
}
