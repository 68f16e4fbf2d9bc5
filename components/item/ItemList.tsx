import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/Section';
import { useToday } from '@/core/clock';
import { useFormatter } from '@/core/locale';
import type { Item } from '@/domains/item/schema';
import { describeItemTime } from '@/domains/item/wording';
import { useSchedule } from '@/domains/schedule/hooks';
import { SPACING } from '@/tokens/layout';

import { ITEM_ICONS } from './itemIcons';
import { openItemEditor, openNewItemEditor } from './itemLinks';
import { ItemRow } from './ItemRow';
import { useItemGroups } from './useItemGroups';

const ListedItem = memo(function ListedItem({ item }: { item: Item }) {
  const timeText = describeItemTime(item, useToday(), useFormatter());
  return (
    <Card isFlush style={styles.card}>
      <ItemRow item={item} timeText={timeText} onPress={() => openItemEditor(item.id)} />
    </Card>
  );
});

function NoItems() {
  return (
    <EmptyState
      icon={ListChecks}
      title="No events or reminders"
      message="Exams, meetings and deadlines show beside your classes in Today and Week."
    >
      <Button
        label="Add an event"
        icon={CalendarPlus}
        onPress={() => openNewItemEditor({ kind: 'event' })}
      />
      <Button
        label="Add a reminder"
        icon={ITEM_ICONS.reminder}
        variant="secondary"
        onPress={() => openNewItemEditor({ kind: 'reminder' })}
      />
    </EmptyState>
  );
}

/** Every event and reminder of the active timetable. */
export function ItemList() {
  const contentStyle = useScreenContentStyle();
  const { overdue, upcoming, finished } = useItemGroups(useSchedule().items);
  const sections = [
    { key: 'Overdue', data: overdue },
    { key: 'Coming up', data: upcoming },
    { key: 'Past and done', data: finished },
  ].filter(({ data }) => data.length > 0);

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[contentStyle, styles.content]}
      renderSectionHeader={({ section }) => (
        <View style={section !== sections[0] && styles.laterHeader}>
          <SectionTitle>{section.key}</SectionTitle>
        </View>
      )}
      renderItem={({ item }) => <ListedItem item={item} />}
      ListEmptyComponent={NoItems}
    />
  );
}

const styles = StyleSheet.create({
  // Each row brings its own spacing, since the list leaves `gap` out of its scroll offsets.
  content: { gap: 0 },
  laterHeader: { paddingTop: SPACING.xl },
  card: { marginTop: SPACING.sm },
});
