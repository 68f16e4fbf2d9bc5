import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';

import { OccurrenceActionsSheet } from '@/components/changes/OccurrenceActionsSheet';
import { VARIANT_LABELS } from '@/components/schedule/statusLabels';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/core/locale';
import { joinDetails } from '@/core/text';
import type { Occurrence } from '@/domains/schedule/occurrences';

/** A class on the date that the student tapped, which may be far from the next one. */
export function SelectedClassRow({ occurrence }: { occurrence: Occurrence }) {
  const { formatDate, formatTimeRange } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={CalendarClock}
        title={formatDate(occurrence.date, 'long')}
        subtitle={joinDetails(
          VARIANT_LABELS[occurrence.variant]?.label,
          formatTimeRange(occurrence),
          occurrence.classroom,
        )}
        value="Change"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OccurrenceActionsSheet occurrence={occurrence} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
