import { type PropsWithChildren, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { suggestIcon } from '@/domains/course/defaults';
import type { CourseDraft } from '@/domains/course/draft';
import type { CourseIconName } from '@/domains/course/iconNames';
import { SPACING } from '@/tokens/layout';

import { ColorPicker } from './ColorPicker';
import { IconPicker } from './IconPicker';
import { RoomAndInstructorFields } from './RoomAndInstructorFields';

interface IdentityFieldsProps extends PropsWithChildren {
  control: Control<CourseDraft>;
  isNew: boolean;
}

/** Name, icon, room, instructor and colour. The children are notes under the name. */
export function IdentityFields({ control, isNew, children }: IdentityFieldsProps) {
  const {
    field: { ref: nameRef, value: name, onChange: setName },
    fieldState,
  } = useController({ control, name: 'course.name' });
  const { field: icon } = useController({ control, name: 'course.icon' });
  const { field: color } = useController({ control, name: 'course.color' });
  const [isIconSuggested, setIsIconSuggested] = useState(isNew);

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
      <RoomAndInstructorFields
        control={control}
        classroomPath="course.classroom"
        instructorPath="course.instructor"
      />
      <ColorPicker value={color.value} onChange={color.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
});
