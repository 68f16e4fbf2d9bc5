import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useSave } from '@/components/schedule/useSave';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/Section';
import type { Course } from '@/domains/course/schema';
import { setCoursePlace } from '@/domains/location/edits';
import type { Place } from '@/domains/location/schema';
import type { StopSection } from '@/domains/location/stopSections';
import type { Schedule } from '@/domains/schedule/schema';
import { SPACING } from '@/tokens/layout';

import { LocationPicker } from './LocationPicker';
import { StopCard } from './StopCard';

/** The map's stops as a list, for screen readers and large text, and for adding locations. */
export function StopList({ sections }: { sections: StopSection[] }) {
  const { saveEdit } = useSave();
  const [editedCourse, setEditedCourse] = useState<Course | null>(null);

  function savePlace({ id, timetableId }: Course, place: Place | null) {
    const edit = (schedule: Schedule) => setCoursePlace(schedule, id, place);
    if (saveEdit(timetableId, edit, { message: 'Location added' })) setEditedCourse(null);
  }

  return (
    <>
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[useScreenContentStyle(), styles.list]}
        renderSectionHeader={({ section: { title } }) =>
          title === null ? null : (
            <View style={styles.title}>
              <SectionTitle>{title}</SectionTitle>
            </View>
          )
        }
        renderItem={({ item }) => <StopCard row={item} onAddLocation={setEditedCourse} />}
      />
      {editedCourse && (
        <LocationPicker
          title={editedCourse.name}
          value={null}
          onChoose={(place) => savePlace(editedCourse, place)}
          onClose={() => setEditedCourse(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A virtualized list measures its cells and would not count a gap between them.
  list: { gap: 0 },
  title: { paddingVertical: SPACING.sm },
});
