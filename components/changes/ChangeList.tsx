import { router } from 'expo-router';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Trash from 'lucide-react-native/icons/trash';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { COURSE_ICONS } from '@/components/course/courseIcons';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { Section, SectionTitle } from '@/components/ui/Section';
import { useToday } from '@/core/clock';
import { useFormatter } from '@/core/locale';
import { type ChangeSummary, listChangeSummaries } from '@/domains/schedule/describeChanges';
import { useSchedule } from '@/domains/schedule/hooks';
import { SPACING } from '@/tokens/layout';

import { openChangeEditor } from './changeLinks';
import { useChangeActions } from './useChangeActions';

function NewChangeRows() {
  const { courses } = useSchedule();
  return (
    <Section
      title="Add"
      footnote="To cancel or move one class, press and hold it in Today or Week."
    >
      <ListGroup>
        <ListRow
          icon={TreePalm}
          title="Days off"
          subtitle="A holiday or a break"
          onPress={() => router.push('/changes/days-off')}
        />
        <ListRow
          icon={CalendarSync}
          title="Make-up day"
          subtitle="A day with another day’s classes"
          onPress={() => router.push('/changes/make-up')}
        />
        {courses.length > 0 && (
          <ListRow
            icon={CirclePlus}
            title="Extra class"
            subtitle="A one-off class of a course"
            onPress={() => router.push('/changes/extra')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

function ChangeCard({ summary: { change, course, title, details } }: { summary: ChangeSummary }) {
  const { remove } = useChangeActions();
  const dayIcon = change.kind === 'daysOff' ? TreePalm : CalendarSync;
  return (
    <Card isFlush>
      <ListRow
        icon={course ? COURSE_ICONS[course.icon] : dayIcon}
        iconColor={course?.color}
        title={title}
        subtitle={details}
        onPress={() => openChangeEditor(change)}
        accessory={
          <IconButton
            icon={Trash}
            variant="plain"
            tone="muted"
            label={`Remove ${title}, ${details}`}
            onPress={() => remove(change)}
          />
        }
      />
    </Card>
  );
}

export function ChangeList() {
  const schedule = useSchedule();
  const formatter = useFormatter();
  const today = useToday();
  const contentStyle = useScreenContentStyle();

  const sections = useMemo(() => {
    const summaries = listChangeSummaries(schedule, formatter);
    return [
      { key: 'Coming up', data: summaries.filter(({ lastDate }) => lastDate >= today) },
      { key: 'Earlier', data: summaries.filter(({ lastDate }) => lastDate < today).reverse() },
    ].filter(({ data }) => data.length > 0);
  }, [schedule, formatter, today]);

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ change }) => change.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[contentStyle, styles.content]}
      ListHeaderComponent={NewChangeRows}
      ListHeaderComponentStyle={styles.header}
      renderSectionHeader={({ section }) => <SectionTitle>{section.key}</SectionTitle>}
      renderItem={({ item }) => <ChangeCard summary={item} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  header: { marginBottom: SPACING.md },
});
