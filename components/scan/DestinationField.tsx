import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Section } from '@/components/ui/Section';

interface DestinationFieldProps {
  activeName: string;
  isNewTimetable: boolean;
  onChange: (isNewTimetable: boolean) => void;
}

export function DestinationField({ activeName, isNewTimetable, onChange }: DestinationFieldProps) {
  const choices = [
    { value: false, label: activeName },
    { value: true, label: 'A new timetable' },
  ];
  return (
    <Section title="Add to">
      <ChoiceChips label="Add to" choices={choices} value={isNewTimetable} onChange={onChange} />
    </Section>
  );
}
