import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TimeRow } from '@/components/ui/DateTimeRows';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/core/locale';
import { formatDuration } from '@/core/text';
import type { Schedule } from '@/domains/schedule/schema';
import { listBlockingCourses, removePeriod } from '@/domains/timetable/periodEdits';
import type { Period } from '@/domains/timetable/schema';
import { describeBlockingCourses, formatPeriodTimes } from '@/domains/timetable/wording';
import { SPACING } from '@/tokens/layout';

import { BreakRow, DurationRow } from './MinuteRows';
import { usePeriodDraft } from './usePeriodDraft';

interface PeriodFormProps {
  schedule: Schedule;
  /** One of the schedule's periods, or a new one. */
  period: Period;
  onSave: (periods: Period[]) => void;
  /** Absent when the period cannot be removed. */
  onRemove?: (periods: Period[]) => void;
}

/** The content of the sheet that edits or adds a period. */
export function PeriodForm({ schedule, period, onSave, onRemove }: PeriodFormProps) {
  const formatter = useFormatter();
  const draft = usePeriodDraft(schedule.periods, period);
  const { issue, shift, fieldErrors } = draft;
  const [removalRefusal, setRemovalRefusal] = useState<string | null>(null);
  const overlapsNext = issue?.kind === 'overlap' && issue.index === draft.index;
  const moveAction = { label: 'Move later periods too', onPress: draft.moveLaterPeriods };

  function handleRemove() {
    const remaining = removePeriod(schedule.periods, period.id);
    const courses = listBlockingCourses(schedule, remaining);
    if (courses.length === 0) onRemove?.(remaining);
    else setRemovalRefusal(`${describeBlockingCourses(courses)} this period`);
  }

  return (
    <>
      <Section footnote={`Period ${draft.index} runs ${formatPeriodTimes(draft, formatter)}.`}>
        <ListGroup>
          <TimeRow label="Start" value={draft.start} onChange={draft.setStart} />
          <DurationRow
            value={draft.durationMin}
            onChange={draft.setDuration}
            error={fieldErrors.durationMin?.[0]}
          />
          <BreakRow
            value={draft.breakAfterMin}
            onChange={draft.setBreak}
            error={fieldErrors.breakAfterMin?.[0]}
          />
        </ListGroup>
      </Section>
      {issue && (
        <Banner
          tone="danger"
          title={issue.message}
          action={overlapsNext ? moveAction : undefined}
        />
      )}
      {draft.isValid && shift !== 0 && (
        <Banner
          title={`The next periods start ${formatDuration(Math.abs(shift))} ${shift > 0 ? 'later' : 'earlier'}`}
          message="Their classes move with them."
        />
      )}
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
