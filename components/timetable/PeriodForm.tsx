import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TimeRow } from '@/components/ui/DateTimeRows';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/core/locale';
import type { Schedule } from '@/domains/schedule/schema';
import { listBlockingCourses, removePeriod } from '@/domains/timetable/periodEdits';
import type { Period } from '@/domains/timetable/schema';
import { describeBlockingCourses, formatPeriodTimes } from '@/domains/timetable/wording';
import { SPACING } from '@/tokens/layout';

import { FieldsWithFeedback } from './FieldsWithFeedback';
import { BreakRow, DurationRow } from './MinuteRows';
import { PeriodDraftFeedback } from './PeriodDraftFeedback';
import { usePeriodDraft } from './usePeriodDraft';

interface PeriodFormProps {
  schedule: Schedule;
  /** One of the schedule's periods, or a new one. */
  period: Period;
  onDirtyChange: (isDirty: boolean) => void;
  onSave: (periods: Period[]) => void;
  /** Absent when the period cannot be removed. */
  onRemove?: (periods: Period[]) => void;
}

/** The content of the sheet that edits or adds a period. */
export function PeriodForm({ schedule, period, onDirtyChange, onSave, onRemove }: PeriodFormProps) {
  const formatter = useFormatter();
  const draft = usePeriodDraft(schedule.periods, period);
  const [removalRefusal, setRemovalRefusal] = useState<string | null>(null);
  useEffect(() => onDirtyChange(draft.isDirty), [draft.isDirty, onDirtyChange]);

  function handleRemove() {
    const remaining = removePeriod(schedule.periods, period.id);
    const courses = listBlockingCourses(schedule, remaining);
    if (courses.length === 0) onRemove?.(remaining);
    else setRemovalRefusal(`${describeBlockingCourses(courses)} this period`);
  }

  return (
    <>
      <Section footnote={`Period ${draft.index} runs ${formatPeriodTimes(draft, formatter)}.`}>
        <FieldsWithFeedback feedback={<PeriodDraftFeedback draft={draft} />}>
          <TimeRow label="Start" value={draft.start} onChange={draft.setStart} />
          <DurationRow
            value={draft.durationMin}
            onChange={draft.setDuration}
            error={draft.fieldErrors.durationMin?.[0]}
          />
          <BreakRow
            value={draft.breakAfterMin}
            onChange={draft.setBreak}
            error={draft.fieldErrors.breakAfterMin?.[0]}
          />
        </FieldsWithFeedback>
      </Section>
      {removalRefusal && (
        <Banner
          tone="danger"
          title={removalRefusal}
          message="Move those classes to other periods before you remove it."
        />
      )}
      <View style={styles.buttons}>
        <Button
          label="Save"
          isDisabled={!draft.isValid}
          onPress={() => onSave(draft.editedPeriods)}
        />
        {onRemove && (
          <Button label="Remove period" variant="destructiveLink" onPress={handleRemove} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.xs } });
