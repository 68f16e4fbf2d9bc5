import type { FieldErrors } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { DateRow, TimeRow } from '@/components/ui/DateTimeRows';
import { ListGroup } from '@/components/ui/ListGroup';
import { TextField } from '@/components/ui/TextField';
import { type ClockTime, MINUTES_PER_DAY, parseClockTime, toClockTime } from '@/core/dates';
import { formatList } from '@/core/text';
import { hasOverlap } from '@/domains/course/sessionTimes';
import { getClassDay } from '@/domains/schedule/classDays';
import { useSchedule } from '@/domains/schedule/hooks';
import { listOccurrences, type Occurrence } from '@/domains/schedule/occurrences';
import type { ClassSlot } from '@/domains/schedule/schema';

interface ClassSlotFieldsProps {
  slot: ClassSlot;
  errors: FieldErrors<ClassSlot>;
  onChange: (fields: Partial<ClassSlot>) => void;
  usualClassroom: string | null;
  isRoomFocused?: boolean;
  /** Recognises the class being edited, which cannot overlap itself. */
  isEditedClass: (occurrence: Occurrence) => boolean;
}

/** The date, times and room of one class, with a warning about what it would clash with. */
export function ClassSlotFields(props: ClassSlotFieldsProps) {
  const { slot, errors, onChange, usualClassroom, isRoomFocused, isEditedClass } = props;
  const schedule = useSchedule();
  const times = { startMinute: parseClockTime(slot.start), endMinute: parseClockTime(slot.end) };
  const { daysOff } = getClassDay(schedule, slot.date);
  const overlappedNames = listOccurrences(schedule, { start: slot.date, end: slot.date })
    .filter((occurrence) => !isEditedClass(occurrence) && hasOverlap(occurrence, times))
    .map(({ course }) => course.name);

  function moveStart(start: ClockTime) {
    const duration = Math.max(0, times.endMinute - times.startMinute);
    onChange({
      start,
      end: toClockTime(Math.min(MINUTES_PER_DAY, parseClockTime(start) + duration)),
    });
  }

  return (
    <>
      <ListGroup>
        <DateRow
          label="Date"
          value={slot.date}
          onChange={(date) => onChange({ date })}
          error={errors.date?.message}
        />
        <TimeRow label="Starts" value={slot.start} onChange={moveStart} />
        <TimeRow
          label="Ends"
          isEndTime
          value={slot.end}
          onChange={(end) => onChange({ end })}
          error={errors.end?.message}
        />
      </ListGroup>
      {daysOff && <Banner tone="warning" title={`That is a day off: ${daysOff.name}`} />}
      {overlappedNames.length > 0 && (
        <Banner tone="warning" title={`Overlaps ${formatList(overlappedNames)}`} />
      )}
      <TextField
        label="Room"
        placeholder={usualClassroom ? `${usualClassroom}, as usual` : 'Optional'}
        autoFocus={isRoomFocused}
        value={slot.classroom ?? ''}
        onChangeText={(classroom) => onChange({ classroom })}
        error={errors.classroom?.message}
      />
    </>
  );
}
