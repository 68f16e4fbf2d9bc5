import { useEffect, useState } from 'react';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TimeRow } from '@/components/ui/DateTimeRows';
import { StepperRow } from '@/components/ui/StepperRow';
import { MAX_ROW_COUNTS } from '@/core/limits';
import {
  generatePeriodTimes,
  inferPeriodPattern,
  type PeriodPattern,
  periodPatternSchema,
} from '@/domains/timetable/periodPattern';
import { findPeriodIssue, type PeriodTimes } from '@/domains/timetable/schema';

import { FieldsWithFeedback } from './FieldsWithFeedback';
import { BreakRow, DurationRow } from './MinuteRows';
import { PeriodPreview } from './PeriodPreview';

interface GeneratePeriodsFormProps {
  /** The periods that the form starts from. */
  periods: readonly PeriodTimes[];
  /** Why the caller cannot take the generated periods, if it cannot. */
  findRefusal?: (periods: PeriodTimes[]) => string | null;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (periods: PeriodTimes[]) => void;
}

/** The content of a sheet that fills the day with equal periods. */
export function GeneratePeriodsForm(props: GeneratePeriodsFormProps) {
  const { periods, findRefusal, onDirtyChange, onSubmit } = props;
  const [pattern, setPattern] = useState(() => inferPeriodPattern(periods));
  const isDirty = !shallow(pattern, inferPeriodPattern(periods));
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const { error } = periodPatternSchema.safeParse(pattern);
  const errors = error ? z.flattenError(error).fieldErrors : {};
  const generated = error ? null : generatePeriodTimes(pattern);
  const refusal = generated && (findPeriodIssue(generated)?.message ?? findRefusal?.(generated));
  const validPeriods = refusal ? null : generated;
  const feedback = refusal ? (
    <Banner tone="danger" title={refusal} />
  ) : (
    generated && <PeriodPreview periods={generated} />
  );

  function bindField<Name extends keyof PeriodPattern>(name: Name) {
    return {
      value: pattern[name],
      onChange: (value: PeriodPattern[Name]) => setPattern({ ...pattern, [name]: value }),
      error: errors[name]?.[0],
    };
  }

  return (
    <>
      <FieldsWithFeedback feedback={feedback}>
        <TimeRow label="First start" {...bindField('start')} />
        <StepperRow label="Periods" min={1} max={MAX_ROW_COUNTS.periods} {...bindField('count')} />
        <DurationRow {...bindField('durationMin')} />
        <BreakRow {...bindField('breakAfterMin')} />
      </FieldsWithFeedback>
      <Button
        label="Use these periods"
        isDisabled={!validPeriods}
        onPress={() => validPeriods && onSubmit(validPeriods)}
      />
    </>
  );
}
