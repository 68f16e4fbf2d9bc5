import { useState } from 'react';

import { useSave } from '@/components/schedule/useSave';
import { Banner } from '@/components/ui/Banner';
import { DateRow } from '@/components/ui/DateTimeRows';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useEditorForm } from '@/components/ui/useEditorForm';
import { useToday } from '@/core/clock';
import { addDays, type IsoDate } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { useServices } from '@/core/services/context';
import { formatList } from '@/core/text';
import { moveClassDay, removeChange, saveChange } from '@/domains/schedule/changeEdits';
import { hasOwnClasses } from '@/domains/schedule/classDays';
import { useSchedule } from '@/domains/schedule/hooks';
import { listOccurrences } from '@/domains/schedule/occurrences';
import { type MakeUpDay, makeUpDaySchema, type Schedule } from '@/domains/schedule/schema';
import { getWeekNumber } from '@/domains/schedule/term';

function listCourseNames(schedule: Schedule, date: IsoDate): string[] {
  const occurrences = listOccurrences(schedule, { start: date, end: date });
  return [...new Set(occurrences.map(({ course }) => course.name))];
}

interface MakeUpEffectProps {
  date: IsoDate;
  before: Schedule;
  after: Schedule;
}

function MakeUpEffect({ date, before, after }: MakeUpEffectProps) {
  const { formatDate } = useFormatter();
  const names = listCourseNames(after, date);
  const replacedNames = listCourseNames(before, date);
  return (
    <Banner
      title={`${formatDate(date)} will have ${formatList(names) || 'no classes'}`}
      message={replacedNames.length > 0 ? `That replaces ${formatList(replacedNames)}.` : null}
    />
  );
}

export function MakeUpDayEditor({ stored }: { stored: MakeUpDay | null }) {
  const schedule = useSchedule();
  const today = useToday();
  const { formatDate } = useFormatter();
  const { generateId } = useServices();
  const { saveEdit } = useSave();
  const baseSchedule = stored ? removeChange(schedule, stored.id) : schedule;
  const [takesSourceOff, setTakesSourceOff] = useState(
    !stored || !hasOwnClasses(schedule, stored.sourceDate),
  );

  function applyMakeUpDay(current: Schedule, makeUpDay: MakeUpDay): Schedule {
    const base = removeChange(current, makeUpDay.id);
    return takesSourceOff && hasOwnClasses(base, makeUpDay.sourceDate)
      ? moveClassDay(base, makeUpDay, generateId())
      : saveChange(base, makeUpDay);
  }

  const { values, update, errors, screenProps } = useEditorForm(
    makeUpDaySchema.refine(({ sourceDate }) => getWeekNumber(schedule, sourceDate) !== null, {
      path: ['sourceDate'],
      error: 'Choose a day in a teaching week',
    }),
    stored ?? {
      id: generateId(),
      timetableId: schedule.timetable.id,
      kind: 'makeUpDay',
      date: addDays(today, 1),
      sourceDate: today,
    },
    (makeUpDay) => saveEdit(makeUpDay.timetableId, (current) => applyMakeUpDay(current, makeUpDay)),
  );

  return (
    <FormScreen title="Make-up day" {...screenProps}>
      <Text tone="muted">
        One day takes the classes of another, with that day’s odd or even week.
      </Text>
      <ListGroup>
        <DateRow
          label="Make-up day"
          value={values.date}
          onChange={(date) => update({ date })}
          error={errors.date?.message}
        />
        <DateRow
          label="Classes of"
          value={values.sourceDate}
          onChange={(sourceDate) => update({ sourceDate })}
          error={errors.sourceDate?.message}
        />
        {hasOwnClasses(baseSchedule, values.sourceDate) && (
          <SwitchRow
            title={`Take ${formatDate(values.sourceDate)} off`}
            subtitle="Otherwise the classes are on both days"
            isOn={takesSourceOff}
            onChange={setTakesSourceOff}
          />
        )}
      </ListGroup>
      <MakeUpEffect
        date={values.date}
        before={baseSchedule}
        after={applyMakeUpDay(schedule, values)}
      />
    </FormScreen>
  );
}
