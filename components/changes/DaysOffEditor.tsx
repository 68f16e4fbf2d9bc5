import { Banner } from '@/components/ui/Banner';
import { DateRow } from '@/components/ui/DateTimeRows';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useEditorForm } from '@/components/ui/useEditorForm';
import { useToday } from '@/core/clock';
import { addDays, countDaysBetween, DAYS_PER_WEEK, type IsoDate } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import { useServices } from '@/core/services/context';
import { formatCount } from '@/core/text';
import { completeLastWeek, removeChange, saveChange } from '@/domains/schedule/changeEdits';
import { useSchedule } from '@/domains/schedule/hooks';
import { listOccurrences } from '@/domains/schedule/occurrences';
import { type DaysOff, daysOffSchema } from '@/domains/schedule/schema';
import { getTermRange } from '@/domains/schedule/term';

import { useChangeActions } from './useChangeActions';

function countWholeWeeks({ date, endDate }: DaysOff): number {
  return Math.floor((countDaysBetween(date, endDate) + 1) / DAYS_PER_WEEK);
}

function DaysOffEffect({ daysOff }: { daysOff: DaysOff }) {
  const schedule = useSchedule();
  const { formatDate } = useFormatter();
  const range = { start: daysOff.date, end: daysOff.endDate };
  const classCount = listOccurrences(removeChange(schedule, daysOff.id), range).length;
  const termEnd = formatDate(getTermRange(saveChange(schedule, daysOff)).end, 'withYear');
  return (
    <Banner
      title={`${formatCount(classCount, 'class falls', 'classes fall')} on these days`}
      message={
        daysOff.skipsWeeks
          ? `Week numbers pause for ${formatCount(countWholeWeeks(daysOff), 'week')}, and the term ends on ${termEnd}.`
          : 'No class reminder rings on a day off.'
      }
    />
  );
}

export function DaysOffEditor({ stored }: { stored: DaysOff | null }) {
  const schedule = useSchedule();
  const today = useToday();
  const { generateId } = useServices();
  const { save } = useChangeActions();
  const { control, values, update, errors, screenProps } = useEditorForm(
    daysOffSchema,
    stored ?? {
      id: generateId(),
      timetableId: schedule.timetable.id,
      kind: 'daysOff',
      name: '',
      date: today,
      endDate: today,
      skipsWeeks: false,
    },
    (daysOff) => save(completeLastWeek(schedule, daysOff)),
  );

  function setFirstDay(date: IsoDate) {
    update({
      date,
      endDate: addDays(date, Math.max(0, countDaysBetween(values.date, values.endDate))),
    });
  }

  function setLastDay(endDate: IsoDate) {
    const weekCount = countWholeWeeks(completeLastWeek(schedule, { ...values, endDate }));
    update({ endDate, skipsWeeks: values.skipsWeeks && weekCount > 0 });
  }

  function setSkipsWeeks(skipsWeeks: boolean) {
    const needsExtending = skipsWeeks && countWholeWeeks(values) < 1;
    update({
      skipsWeeks,
      endDate: needsExtending ? addDays(values.date, DAYS_PER_WEEK - 1) : values.endDate,
    });
  }

  return (
    <FormScreen title="Days off" {...screenProps}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Reading week"
        autoFocus={!stored}
      />
      <ListGroup>
        <DateRow
          label="First day"
          value={values.date}
          onChange={setFirstDay}
          error={errors.date?.message}
        />
        <DateRow
          label="Last day"
          value={values.endDate}
          onChange={setLastDay}
          error={errors.endDate?.message}
        />
        <SwitchRow
          title="Doesn’t count as a teaching week"
          subtitle="For a whole week off: week numbers pause and go on afterwards"
          isOn={values.skipsWeeks}
          onChange={setSkipsWeeks}
        />
      </ListGroup>
      {values.endDate >= values.date && (
        <DaysOffEffect daysOff={completeLastWeek(schedule, values)} />
      )}
    </FormScreen>
  );
}
