import DoorOpen from 'lucide-react-native/icons/door-open';
import User from 'lucide-react-native/icons/user';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { useIsLargeText } from '@/components/ui/theme';
import { SPACING } from '@/tokens/layout';

interface RoomAndInstructorFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  classroomPath: FieldPath<Values>;
  instructorPath: FieldPath<Values>;
}

/** Side by side, or stacked with large text. */
export function RoomAndInstructorFields<Values extends FieldValues>({
  control,
  classroomPath,
  instructorPath,
}: RoomAndInstructorFieldsProps<Values>) {
  const isLargeText = useIsLargeText();
  const columnStyle = !isLargeText && styles.column;

  return (
    <View style={[styles.fields, !isLargeText && styles.columns]}>
      <View style={columnStyle}>
        <FormTextField
          control={control}
          name={classroomPath}
          label="Room"
          placeholder="Room"
          isLabelHidden
          icon={DoorOpen}
          autoCorrect={false}
        />
      </View>
      <View style={columnStyle}>
        <FormTextField
          control={control}
          name={instructorPath}
          label="Instructor"
          placeholder="Instructor"
          isLabelHidden
          icon={User}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
