import { Platform } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { formatCount } from '@/core/text';
import { useTimetables } from '@/domains/schedule/hooks';

const DESTINATION_HINT =
  Platform.OS === 'ios'
    ? 'Choose Save to Files, then iCloud Drive or your own drive.'
    : 'Choose Google Drive or your own drive.';

/** Says what to pick in the share sheet before it opens. */
export function BackupSheet({
  onConfirm,
  onClose,
}: {
  onConfirm: () => void;
  onClose: () => void;
}) {
  const timetableCount = useTimetables().length;
  const opening = timetableCount === 1 ? 'next' : 'once for each timetable';
  return (
    <ConfirmSheet
      title={`Back up ${formatCount(timetableCount, 'timetable')}`}
      message={`The share sheet opens ${opening}. ${DESTINATION_HINT}`}
      confirmLabel="Continue"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
