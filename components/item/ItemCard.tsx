import { useState } from 'react';

import { PhoneEventSheet } from '@/components/calendar/PhoneEventSheet';
import { useStatusLabel } from '@/components/schedule/statusLabels';
import { Card } from '@/components/ui/Card';
import type { StatusLabelProps } from '@/components/ui/StatusLabel';
import { useClock } from '@/core/clock';
import { toLocalDateTime } from '@/core/dates';
import { useFormatter } from '@/core/locale';
import type { ItemSegment } from '@/domains/item/segments';
import { getItemStatus } from '@/domains/item/status';
import { describeSegmentTime, ITEM_KIND_LABELS } from '@/domains/item/wording';

import { openItemEditor } from './itemLinks';
import { ItemRow, OVERDUE_LABEL } from './ItemRow';

function useSegmentStatus(segment: ItemSegment): StatusLabelProps | null {
  const timeStatus = useStatusLabel(segment);
  const status = useClock((now) => getItemStatus(segment.item, toLocalDateTime(now)));
  if (status === 'overdue') return OVERDUE_LABEL;
  return segment.isAllDay || segment.item.kind === 'reminder' ? null : timeStatus;
}

/** Today's part of an event or a reminder. */
export function ItemCard({ segment }: { segment: ItemSegment }) {
  const { item } = segment;
  const formatter = useFormatter();
  const status = useSegmentStatus(segment);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card isFlush>
      <ItemRow
        item={item}
        timeText={describeSegmentTime(segment, formatter)}
        kindText={ITEM_KIND_LABELS[item.kind]}
        status={status}
        onPress={() =>
          item.kind === 'phoneEvent' ? setIsSheetOpen(true) : openItemEditor(item.id)
        }
      />
      {isSheetOpen && <PhoneEventSheet item={item} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
