import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useServices } from '@/core/services/context';
import type { Schedule } from '@/domains/schedule/schema';
import {
  applyTermSettings,
  getTermSettings,
  termSettingsSchema,
} from '@/domains/timetable/termEdits';

/** The name and term of `schedule` as a form. `draft` is null while the term is invalid. */
export function useTermForm(schedule: Schedule) {
  const { generateId } = useServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(termSettingsSchema),
    defaultValues: getTermSettings(schedule),
    mode: 'onChange',
  });
  const [termStart, weekCount, firstWeekday, isRealigned] = useWatch({
    control,
    name: ['termStart', 'weekCount', 'firstWeekday', 'isRealigned'],
  });

  // The name is left out, so that typing it does not rebuild a preview.
  const draft = useMemo(() => {
    const { name } = schedule.timetable;
    const settings = { name, termStart, weekCount, firstWeekday, isRealigned };
    if (!termSettingsSchema.safeParse(settings).success) return null;
    return applyTermSettings(schedule, settings, generateId);
  }, [schedule, termStart, weekCount, firstWeekday, isRealigned, generateId]);

  const [firstError] = Object.values(formState.errors);
  return {
    control,
    handleSubmit,
    draft,
    isDirty: formState.isDirty,
    submitError: formState.isSubmitted ? firstError?.message : null,
  };
}
