import DoorOpen from 'lucide-react-native/icons/door-open';
import User from 'lucide-react-native/icons/user';
import { type PropsWithChildren, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { TextField } from '@/components/ui/TextField';
import { useIsLargeText } from '@/components/ui/theme';
import { suggestIcon } from '@/domains/course/defaults';
import type { CourseDraft } from '@/domains/course/draft';
import type { CourseIconName } from '@/domains/course/iconNames';
import { SPACING } from '@/tokens/layout';

import { ColorPicker } from './ColorPicker';
import { IconPicker } from './IconPicker';

interface IdentityFieldsProps extends PropsWithChildren {
  control: Control<CourseDraft>;
  isNew: boolean;
}

/** Name, icon, room, instructor and colour. The children are notes under the name. */
export function IdentityFields({ control, isNew, children }: IdentityFieldsProps) {
  const isLargeText = useIsLargeText();
  const {
    field: { ref: nameRef, value: name, onChange: setName },
    fieldState,
  } = useController({ control, name: 'course.name' });
  const { field: icon } = useController({ control, name: 'course.icon' });
  const { field: color } = useController({ control, name: 'course.color' });
  const [isIconSuggested, setIsIconSuggested] = useState(isNew);
  const columnStyle = !isLargeText && styles.column;

  function handleNameChange(text: string) {
    setName(text);
    if (isIconSuggested) icon.onChange(suggestIcon(text));
  }

  function handleIconChange(pickedIcon: CourseIconName) {
    setIsIconSuggested(false);
    icon.onChange(pickedIcon);
  }

  return (
    <View style={styles.fields}>
      <TextField
        ref={nameRef}
        label="Name"
        placeholder="Course name"
        autoFocus={isNew}
        autoCapitalize="words"
        returnKeyType="done"
        value={name}
        onChangeText={handleNameChange}
        error={fieldState.error?.message}
        leading={<IconPicker value={icon.value} color={color.value} onChange={handleIconChange} />}
      />
      {children}
      <View style={[styles.fields, !isLargeText && styles.columns]}>
        <View style={columnStyle}>
          <FormTextField
            control={control}
            name="course.classroom"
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
            name="course.instructor"
            label="Instructor"
            placeholder="Instructor"
            isLabelHidden
            icon={User}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </View>
      </View>
      <ColorPicker value={color.value} onChange={color.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
