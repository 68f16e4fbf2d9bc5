import ClockAlert from 'lucide-react-native/icons/clock-alert';

import { ListRow } from '@/components/ui/ListRow';
import { StatusLabel, type StatusLabelProps } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/core/text';
import type { AgendaItem } from '@/domains/item/segments';
import { useSchedule } from '@/domains/schedule/hooks';

import { DoneCheckbox } from './DoneCheckbox';
import { ITEM_ICONS } from './itemIcons';

export const OVERDUE_LABEL: StatusLabelProps = {
  icon: ClockAlert,
  label: 'Overdue',
  tone: 'danger',
};

interface ItemRowProps {
  item: AgendaItem;
  /** When the item is. */
  timeText: string;
  /** Follows `timeText` when the item has no course. */
  kindText?: string;
  hidesCourseName?: boolean;
  status?: StatusLabelProps | null;
  onPress: () => void;
}

/** An item in its course's colour. A reminder has a checkbox. */
export function ItemRow({
  item,
  timeText,
  kindText,
  hidesCourseName,
  status,
  onPress,
}: ItemRowProps) {
  const course = useSchedule().courses.find(({ id }) => id === item.courseId);
  const subtitle = joinDetails(timeText, !hidesCourseName && (course?.name ?? kindText));
  const isReminder = item.kind === 'reminder';
  const statusLabel = status && <StatusLabel {...status} />;
  const noteLines = (
    <>
      {item.note && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {item.note}
        </Text>
      )}
      {isReminder && statusLabel}
    </>
  );
  return (
    <ListRow
      icon={ITEM_ICONS[item.kind]}
      iconColor={course?.color}
      title={item.title}
      subtitle={subtitle}
      // Beside the checkbox, the title's line has no room for the status.
      status={!isReminder && statusLabel}
      note={noteLines}
      accessibilityLabel={joinDetails(item.title, subtitle, status?.label, item.note)}
      hasChevron={false}
      onPress={onPress}
      accessory={isReminder && <DoneCheckbox item={item} />}
    />
  );
}
