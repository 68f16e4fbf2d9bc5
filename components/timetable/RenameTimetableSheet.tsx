import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useSave } from '@/components/schedule/useSave';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { type Timetable, timetableSchema } from '@/domains/timetable/schema';
import { renameTimetable } from '@/domains/timetable/termEdits';

const nameSchema = timetableSchema.pick({ name: true });

interface RenameTimetableSheetProps {
  timetable: Timetable;
  onClose: () => void;
}

export function RenameTimetableSheet({ timetable, onClose }: RenameTimetableSheetProps) {
  const { saveEdit } = useSave();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: timetable.name },
  });
  const saveName = handleSubmit(({ name }) => {
    if (saveEdit(timetable.id, (schedule) => renameTimetable(schedule, name))) onClose();
  });

  return (
    <FormSheet title="Rename timetable" isDirty={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void saveName()}
      />
      <Button label="Save" onPress={() => void saveName()} />
    </FormSheet>
  );
}
