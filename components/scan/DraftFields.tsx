import { type Control, useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RoomAndInstructorFields } from '@/components/course/RoomAndInstructorFields';
import { SessionCard } from '@/components/course/SessionCard';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { DraftFormValues } from '@/domains/scan/draftForm';
import type { Schedule } from '@/domains/schedule/schema';
import { SPACING } from '@/tokens/layout';

interface DraftFieldsProps {
  control: Control<DraftFormValues>;
  schedule: Schedule;
  courseDraftCount: number;
}

export function DraftFields({ control, schedule, courseDraftCount }: DraftFieldsProps) {
  const { field: session } = useController({ control, name: 'session' });
  const { field: renamesCourse } = useController({ control, name: 'renamesCourse' });
  const { dirtyFields } = useFormState({ control, name: 'name' });

  return (
    <>
      <View style={styles.fields}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Course name"
          autoCapitalize="words"
        />
        {dirtyFields.name && courseDraftCount > 1 && (
          <ListGroup>
            <SwitchRow
              title={`Rename all ${courseDraftCount} class times`}
              isOn={renamesCourse.value}
              onChange={renamesCourse.onChange}
            />
          </ListGroup>
        )}
        <RoomAndInstructorFields
          control={control}
          classroomPath="classroom"
          instructorPath="instructor"
        />
      </View>
      <Section title="When">
        <SessionCard
          schedule={schedule}
          session={session.value}
          number={1}
          overlaps={[]}
          onChange={session.onChange}
          onRemove={null}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
});
