import { type PropsWithChildren, useState } from 'react';

import { Section } from '@/components/ui/Section';
import { WeekPreview } from '@/components/week/WeekPreview';
import { useServices } from '@/core/services/context';
import { useTimetables } from '@/domains/schedule/hooks';
import type { Schedule } from '@/domains/schedule/schema';
import { createSchedule } from '@/domains/timetable/createSchedule';
import { buildPeriods } from '@/domains/timetable/periodEdits';
import type { PeriodTimes } from '@/domains/timetable/schema';
import { getDefaultTemplate, PERIOD_TEMPLATES } from '@/domains/timetable/templates';
import { applyTermSettings } from '@/domains/timetable/termEdits';

import { SetupScreen } from './SetupScreen';
import { TemplateField } from './TemplateField';
import { TermFields } from './TermFields';
import { useTermForm } from './useTermForm';

export interface ScanSource {
  /** The periods read from the picture, if any. */
  periods: readonly PeriodTimes[] | null;
  /** The initial length of the term. */
  weekCount: number;
  /** Why a schedule that has only a term and periods cannot hold the scanned courses. */
  findIssue(empty: Schedule): string | null;
  /** Returns to the review. */
  onBack: () => void;
  /** Adds the scanned courses to a schedule that has only a term and periods. */
  fillSchedule(empty: Schedule): Schedule;
}

/** Timetable Setup that asks for the term and a period template. */
export function TemplateSetup({ scan, children }: PropsWithChildren<{ scan?: ScanSource }>) {
  const { clock, generateId, getLocaleSettings } = useServices();
  const timetables = useTimetables();
  const [blank] = useState(() => {
    const schedule = createSchedule(generateId(), clock.getNow(), timetables);
    if (!scan) return schedule;
    return { ...schedule, timetable: { ...schedule.timetable, weekCount: scan.weekCount } };
  });
  const form = useTermForm(blank);

  const scannedTemplate = scan?.periods
    ? { name: 'From your picture', origin: 'As read by the scan', periods: scan.periods }
    : null;
  const [initialTemplate] = useState(
    () => scannedTemplate ?? getDefaultTemplate(getLocaleSettings().languageTag),
  );
  const [template, setTemplate] = useState(initialTemplate);

  function addPeriods(schedule: Schedule): Schedule {
    return {
      ...schedule,
      periods: buildPeriods(template.periods, schedule.timetable.id, generateId),
    };
  }

  function addRows(schedule: Schedule): Schedule {
    return scan ? scan.fillSchedule(addPeriods(schedule)) : addPeriods(schedule);
  }

  return (
    <SetupScreen
      title="New timetable"
      submitLabel="Create timetable"
      form={form}
      hasOtherChanges={template.name !== initialTemplate.name}
      issue={form.draft && scan?.findIssue(addPeriods(form.draft))}
      onBack={scan?.onBack}
      buildSchedule={(settings) => addRows(applyTermSettings(blank, settings, generateId))}
    >
      <TermFields
        control={form.control}
        term={form.draft}
        title={scan && 'When does your term start?'}
      />
      <TemplateField
        templates={scannedTemplate ? [scannedTemplate, ...PERIOD_TEMPLATES] : PERIOD_TEMPLATES}
        value={template}
        onChange={setTemplate}
      />
      {children}
      {scan && form.draft && (
        <Section title="Preview">
          <WeekPreview schedule={addRows(form.draft)} />
        </Section>
      )}
    </SetupScreen>
  );
}
