import { COURSE_ICONS } from '@/components/course/courseIcons';
import { ITEM_ICONS } from '@/components/item/itemIcons';
import { ListRow } from '@/components/ui/ListRow';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { useClock } from '@/core/clock';
import { useFormatter } from '@/core/locale';
import { joinDetails } from '@/core/text';
import { getEntryName, type GridEntry, isClass } from '@/domains/schedule/grid/entries';

import {
  describeEntry,
  formatEntryTime,
  getEntryDetail,
  getEntryStatus,
  listEntryTags,
} from './entryLabels';

interface EntryRowProps {
  entry: GridEntry;
  showsWeekday: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function EntryRow({ entry, showsWeekday, ...pressProps }: EntryRowProps) {
  const formatter = useFormatter();
  const status = useClock((now) => getEntryStatus(entry, now));
  const [tag] = listEntryTags(entry, status);
  return (
    <ListRow
      {...pressProps}
      icon={isClass(entry) ? COURSE_ICONS[entry.course.icon] : ITEM_ICONS[entry.item.kind]}
      iconColor={isClass(entry) ? entry.course.color : undefined}
      title={getEntryName(entry)}
      subtitle={joinDetails(
        showsWeekday && formatter.formatDate(entry.date, 'weekdayShort'),
        formatEntryTime(entry, formatter),
        getEntryDetail(entry),
      )}
      hasChevron={false}
      badge={tag && <StatusLabel {...tag} />}
      accessibilityLabel={describeEntry(entry, status, formatter)}
    />
  );
}
