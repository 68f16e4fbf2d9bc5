import { type PropsWithChildren, useState } from 'react';

import { useSave } from '@/components/schedule/useSave';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useScheduleStore } from '@/domains/schedule/hooks';
import type { Schedule } from '@/domains/schedule/schema';
import type { TermSettings } from '@/domains/timetable/termEdits';

import { TimetableNameField } from './TimetableNameField';
import { useOpenWeek } from './useOpenWeek';
import type { useTermForm } from './useTermForm';

interface SetupScreenProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  form: ReturnType<typeof useTermForm>;
  /** Whether a field outside `form` has changed. */
  hasOtherChanges?: boolean;
  /** Blocks saving, and is shown above the button. */
  issue?: string | null;
  /** Returns to an earlier step of the same route, in place of leaving it. */
  onBack?: () => void;
  buildSchedule: (settings: TermSettings) => Schedule;
}

/** What every kind of Timetable Setup shares: the name, the choice of active timetable, and saving. */
export function SetupScreen(props: SetupScreenProps) {
  const { title, submitLabel, form, hasOtherChanges = false, buildSchedule, children } = props;
  const store = useScheduleStore();
  const { reportWrite } = useSave();
  const guard = useLeaveGuard(form.isDirty || hasOtherChanges, props.onBack);
  // Read once, since saving replaces the active timetable while this screen is still visible.
  const [current] = useState(() => store.getState().schedule?.timetable);
  const [keepsCurrentActive, setKeepsCurrentActive] = useState(false);
  const openWeek = useOpenWeek();

  function saveTimetable(settings: TermSettings) {
    if (props.issue) return;
    const schedule = buildSchedule(settings);
    const result = store.addSchedules(
      [schedule],
      keepsCurrentActive ? null : schedule.timetable.id,
    );
    const message = keepsCurrentActive ? `Added ${settings.name} to your timetables` : undefined;
    if (reportWrite(result, { message })) guard.leave(openWeek);
  }

  return (
    <FormScreen
      title={title}
      submitLabel={submitLabel}
      guard={guard}
      error={form.submitError ?? props.issue}
      onSubmit={form.handleSubmit(saveTimetable)}
    >
      <TimetableNameField control={form.control} />
      {current && (
        <ListGroup>
          <SwitchRow
            title="Keep my current timetable active"
            subtitle={
              keepsCurrentActive
                ? `Reminders for ${current.name} continue.`
                : `Otherwise, saving pauses the reminders for ${current.name}.`
            }
            isOn={keepsCurrentActive}
            onChange={setKeepsCurrentActive}
          />
        </ListGroup>
      )}
      {children}
    </FormScreen>
  );
}
