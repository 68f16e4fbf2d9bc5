import { useState } from 'react';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { StepperRow } from '@/components/ui/StepperRow';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/core/dates';
import { MAX_MINUTES_BEFORE } from '@/domains/reminder/schema';
import { describeLeadTime, formatLeadTime } from '@/domains/reminder/wording';

const PRESETS = [0, 5, 10, 15, 30, MINUTES_PER_HOUR, MINUTES_PER_DAY];
const CHOICES = [
  ...PRESETS.map((value) => ({
    value,
    label: value === 0 ? 'At start' : formatLeadTime(value),
    accessibilityLabel: describeLeadTime(value),
  })),
  { value: 'custom' as const, label: 'Other' },
];

interface LeadTimeFieldProps {
  /** Minutes before the class. */
  value: number;
  onChange: (value: number) => void;
  error?: string;
}

function CustomLeadTime({ value, onChange, error }: LeadTimeFieldProps) {
  const dayCount = Math.floor(value / MINUTES_PER_DAY);
  const hourCount = Math.floor((value % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minuteCount = value % MINUTES_PER_HOUR;
  return (
    <ListGroup>
      <StepperRow
        label="Days"
        value={dayCount}
        min={0}
        max={MAX_MINUTES_BEFORE / MINUTES_PER_DAY}
        onChange={(count) => onChange(value + (count - dayCount) * MINUTES_PER_DAY)}
        error={error}
      />
      <StepperRow
        label="Hours"
        value={hourCount}
        min={0}
        max={23}
        onChange={(count) => onChange(value + (count - hourCount) * MINUTES_PER_HOUR)}
      />
      <StepperRow
        label="Minutes"
        value={minuteCount}
        min={0}
        max={59}
        step={5}
        onChange={(count) => onChange(value + count - minuteCount)}
      />
    </ListGroup>
  );
}

/** `props.value` is read once: a typed value needs its state inside the sheet. */
export function LeadTimeField(props: LeadTimeFieldProps) {
  const [value, setValue] = useState(props.value);
  const [isCustom, setIsCustom] = useState(!PRESETS.includes(value));

  function changeValue(newValue: number) {
    setValue(newValue);
    props.onChange(newValue);
  }

  function handleChoice(choice: number | 'custom') {
    setIsCustom(choice === 'custom');
    if (choice !== 'custom') changeValue(choice);
  }

  return (
    <Section title="Before class">
      <ChoiceChips
        label="Before class"
        choices={CHOICES}
        value={isCustom ? 'custom' : value}
        onChange={handleChoice}
      />
      {isCustom && <CustomLeadTime value={value} onChange={changeValue} error={props.error} />}
    </Section>
  );
}
