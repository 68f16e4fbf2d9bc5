import { COURSE_ICONS } from '@/components/course/courseIcons';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { indexById } from '@/core/collections';
import { useFormatter } from '@/core/locale';
import { formatCount, joinDetails } from '@/core/text';
import { getSessionTimes } from '@/domains/course/sessionTimes';
import { describeWeeks } from '@/domains/course/weeks';
import type { Schedule } from '@/domains/schedule/schema';
import { listSessionsWithoutWeeks } from '@/domains/timetable/termEdits';

const MAX_LISTED_SESSIONS = 20;

interface ShrinkTermSheetProps {
  schedule: Schedule;
  weekCount: number;
  onConfirm: () => void;
  onClose: () => void;
}

/** Names the sessions that a term of `weekCount` weeks would delete, and asks. */
export function ShrinkTermSheet({ schedule, weekCount, ...handlers }: ShrinkTermSheetProps) {
  const { formatWeekday, formatTimeRange } = useFormatter();
  const coursesById = indexById(schedule.courses);
  const sessions = listSessionsWithoutWeeks(schedule, weekCount);
  const unlistedCount = sessions.length - MAX_LISTED_SESSIONS;

  return (
    <ConfirmSheet
      {...handlers}
      title={`Remove ${formatCount(sessions.length, 'class time')}?`}
      message={`A term of ${formatCount(weekCount, 'week')} leaves no week for:`}
      confirmLabel="Remove and save"
      isDestructive
    >
      <ListGroup>
        {sessions.slice(0, MAX_LISTED_SESSIONS).map((session) => {
          const course = coursesById.get(session.courseId);
          const times = formatTimeRange(getSessionTimes(session, schedule.periods));
          return (
            course && (
              <ListRow
                key={session.id}
                icon={COURSE_ICONS[course.icon]}
                iconColor={course.color}
                title={course.name}
                subtitle={joinDetails(
                  `${formatWeekday(session.weekday, 'short')} ${times}`,
                  describeWeeks(session.weeks, schedule.timetable.weekCount),
                )}
              />
            )
          );
        })}
        {unlistedCount > 0 && <ListRow title={formatCount(unlistedCount, 'more class time')} />}
      </ListGroup>
    </ConfirmSheet>
  );
}
