import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { StatusLabel, type StatusLabelProps } from '@/components/ui/StatusLabel';
import { useIsLargeText } from '@/components/ui/theme';
import { useFormatter } from '@/core/locale';
import { formatList } from '@/core/text';
import { getCourseKey } from '@/domains/scan/drafts';
import type { ReviewEntry } from '@/domains/scan/review';
import { describeDraftDetails, describeDraftTime, getDisplayName } from '@/domains/scan/wording';

import type { OpenDraftSheet } from './DraftSheets';

function listStatuses({ draft, placement }: ReviewEntry): StatusLabelProps[] {
  if (placement.status === 'incomplete') {
    return [{ icon: CircleAlert, tone: 'danger', label: placement.message }];
  }
  if (placement.status === 'existing') {
    const { course } = placement;
    const hasSameName = getCourseKey(course) === getCourseKey(draft);
    const label = hasSameName ? 'Already added' : `Already added as ${course.name}`;
    return [{ icon: CircleCheck, tone: 'success', label }];
  }
  const statuses: StatusLabelProps[] = [];
  if (draft.isFlagged)
    statuses.push({ icon: TriangleAlert, tone: 'warning', label: 'May be misread' });
  const names = placement.overlappedCourses.map(({ name }) => name);
  if (names.length > 0) statuses.push({ icon: Layers, label: `Overlaps ${formatList(names)}` });
  return statuses;
}

interface DraftRowProps {
  entry: ReviewEntry;
  onOpenSheet: (sheet: OpenDraftSheet) => void;
}

export function DraftRow({ entry, onOpenSheet }: DraftRowProps) {
  const { draft } = entry;
  const isLargeText = useIsLargeText();
  const time = describeDraftTime(draft, useFormatter());
  const details = describeDraftDetails(draft);
  const statuses = listStatuses(entry);
  const label = `${getDisplayName(draft)}, ${time}`;

  return (
    <ListRow
      // Large text would otherwise wrap in the middle of the time range.
      title={isLargeText ? time.replace(' · ', '\n') : time}
      subtitle={details}
      note={statuses.map((status) => (
        <StatusLabel key={status.label} {...status} />
      ))}
      accessibilityLabel={[label, details, ...statuses.map((status) => status.label)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onOpenSheet({ kind: 'editor', draft })}
      accessory={
        <IconButton
          icon={Ellipsis}
          variant="plain"
          tone="muted"
          label={`Options for ${label}`}
          onPress={() => onOpenSheet({ kind: 'actions', draft })}
        />
      }
    />
  );
}
