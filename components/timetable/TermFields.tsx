import { type Control, useController } from 'react-hook-form';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { DateRow } from '@/components/ui/DateTimeRows';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StepperRow } from '@/components/ui/StepperRow';
import { useToday } from '@/core/clock';
import { MAX_WEEK_COUNT } from '@/core/limits';
import { useFormatter } from '@/core/locale';
import { getTermRange, type Term } from '@/domains/schedule/term';
import { FIRST_WEEKDAYS } from '@/domains/timetable/schema';
import type { TermSettings } from '@/domains/timetable/termEdits';
import { describeTermProgress } from '@/domains/timetable/wording';

import { RealignmentBanner } from './RealignmentBanner';

interface TermFieldsProps {
  control: Control<TermSettings>;
  /** The term that the fields describe, or null while they are invalid. */
  term: Term | null;
  title?: string;
}

export function TermFields({ control, term, title = 'Term' }: TermFieldsProps) {
  const today = useToday();
  const { formatDate, formatWeekday } = useFormatter();
  const termStart = useController({ control, name: 'termStart' });
  const weekCount = useController({ control, name: 'weekCount' });
  const firstWeekday = useController({ control, name: 'firstWeekday' });

  return (
    <>
      <Section title={title}>
        <ListGroup>
          <DateRow
            label="First day"
            value={termStart.field.value}
            onChange={termStart.field.onChange}
            error={termStart.fieldState.error?.message}
          />
          <StepperRow
            label="Weeks"
            min={1}
            max={MAX_WEEK_COUNT}
            value={weekCount.field.value}
            onChange={weekCount.field.onChange}
            error={weekCount.fieldState.error?.message}
          />
          {term && (
            <ListRow
              title="Last day"
              subtitle={describeTermProgress(term, today)}
              value={formatDate(getTermRange(term).end, 'withYear')}
            />
          )}
        </ListGroup>
        {term && <RealignmentBanner control={control} />}
      </Section>
      <Section title="Week starts on">
        <ChoiceChips
          label="Week starts on"
          choices={FIRST_WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
          value={firstWeekday.field.value}
          onChange={firstWeekday.field.onChange}
        />
      </Section>
    </>
  );
}
