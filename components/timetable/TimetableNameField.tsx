import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TermSettings } from '@/domains/timetable/termEdits';

export function TimetableNameField({ control }: { control: Control<TermSettings> }) {
  return (
    <FormTextField
      control={control}
      name="name"
      label="Name"
      autoCapitalize="words"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
