import { useMemo } from 'react';

import { type Choice, ChoiceChips } from '@/components/ui/ChoiceChips';
import { useNow } from '@/core/clock';
import { addDays, getStartInstant, parseLocalDateTime, toIsoDate } from '@/core/dates';
import type { Item } from '@/domains/item/schema';
import { isAllDay, type ItemTiming, moveStart } from '@/domains/item/timing';
import { useSchedule } from '@/domains/schedule/hooks';
import { findFirstOccurrence } from '@/domains/schedule/occurrences';

interface QuickDatesProps {
  item: Item;
  onChange: (timing: ItemTiming) => void;
}

/** Shortcuts for the start: today, tomorrow, and the next class of the item's course. */
export function QuickDates({ item, onChange }: QuickDatesProps) {
  const schedule = useSchedule();
  const now = useNow();
  const today = toIsoDate(now);
  const { courseId } = item;
  const nextClass = useMemo(
    () =>
      courseId === null
        ? null
        : findFirstOccurrence(
            schedule,
            today,
            (occurrence) => occurrence.course.id === courseId && getStartInstant(occurrence) > now,
          ),
    [schedule, today, courseId, now],
  );

  const { minute } = parseLocalDateTime(item.start);
  const timings = new Map([
    ['Today', moveStart(item, today, minute)],
    ['Tomorrow', moveStart(item, addDays(today, 1), minute)],
  ]);
  if (nextClass) {
    timings.set(
      'Next class',
      moveStart(item, nextClass.date, isAllDay(item) ? 0 : nextClass.startMinute),
    );
  }
  const choices: Choice<string>[] = [...timings.keys()].map((label) => ({ value: label, label }));
  const matchingLabels = [...timings.keys()].filter(
    (label) => timings.get(label)?.start === item.start,
  );

  return (
    <ChoiceChips
      label="Day"
      choices={choices}
      value={matchingLabels.at(-1) ?? null}
      onChange={(label) => onChange(timings.get(label) ?? item)}
    />
  );
}
