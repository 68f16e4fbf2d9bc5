import { StepperRow } from '@/components/ui/StepperRow';
import {
  MAX_BREAK_DURATION,
  MAX_PERIOD_DURATION,
  MIN_PERIOD_DURATION,
} from '@/domains/timetable/schema';

const MINUTE_STEP = 5;

interface MinuteRowProps {
  value: number;
  onChange: (value: number) => void;
  error?: string;
}

export function DurationRow(props: MinuteRowProps) {
  return (
    <StepperRow
      {...props}
      label="Duration"
      subtitle="Minutes"
      min={MIN_PERIOD_DURATION}
      max={MAX_PERIOD_DURATION}
      step={MINUTE_STEP}
    />
  );
}

export function BreakRow(props: MinuteRowProps) {
  return (
    <StepperRow
      {...props}
      label="Break after"
      subtitle="Minutes"
      min={0}
      max={MAX_BREAK_DURATION}
      step={MINUTE_STEP}
    />
  );
}
