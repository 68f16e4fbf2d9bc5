import DoorOpen from 'lucide-react-native/icons/door-open';
import User from 'lucide-react-native/icons/user';
import { type Control, useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SessionCard } from '@/components/course/SessionCard';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useIsLargeText } from '@/components/ui/theme';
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
  const isLargeText = useIsLargeText();
  const columnStyle = !isLargeText && styles.column;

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
        <View style={[styles.fields, !isLargeText && styles.columns]}>
          <View style={columnStyle}>
            <FormTextField
              control={control}
              name="classroom"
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
              name="instructor"
              label="Instructor"
              placeholder="Instructor"
              isLabelHidden
              icon={User}
              autoCapitalize="words"
              autoCorrect={false}
            />
          </View>
        </View>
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
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
