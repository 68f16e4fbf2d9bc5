import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/core/text';
import { findLastWeek } from '@/domains/scan/newTimetable';
import type { ReviewEntry } from '@/domains/scan/review';
import type { Schedule } from '@/domains/schedule/schema';

interface ReviewNotesProps {
  entries: readonly ReviewEntry[];
  schedule: Schedule;
}

/** Where the picture and the destination differ, and what Confirm does about it. */
export function ReviewNotes({ entries, schedule }: ReviewNotesProps) {
  const { name, weekCount } = schedule.timetable;
  const newClasses = entries.flatMap(({ draft, placement }) =>
    placement.status === 'new' ? { draft, slot: placement.slot } : [],
  );
  const lastWeek = findLastWeek(newClasses.map(({ draft }) => draft));
  const ownTimesCount = newClasses.filter(({ slot }) => slot.customStart !== null).length;
  const isAllExisting =
    entries.length > 0 && entries.every(({ placement }) => placement.status === 'existing');

  return (
    <>
      {isAllExisting && (
        <Banner
          tone="success"
          title="Nothing new to add"
          message={`All of these classes are already in ${name}.`}
        />
      )}
      {lastWeek > weekCount && (
        <Banner
          tone="warning"
          title={`Weeks after week ${weekCount} will be left out`}
          message={`The picture runs until week ${lastWeek}, but ${name} ends earlier. A new timetable keeps them all.`}
        />
      )}
      {ownTimesCount > 0 && (
        <Banner
          title={`The periods don’t fit ${formatCount(ownTimesCount, 'class time')}`}
          message="The picture’s own start and end times will be used."
        />
      )}
    </>
  );
}
