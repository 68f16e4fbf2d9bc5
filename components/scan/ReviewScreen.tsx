import { router } from 'expo-router';
import ImageIcon from 'lucide-react-native/icons/image';
import { type Dispatch, type ReactNode, type SetStateAction, useMemo, useState } from 'react';

import { useSave } from '@/components/schedule/useSave';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { StackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useServices } from '@/core/services/context';
import type { PreparedImage } from '@/core/services/images';
import { addDrafts } from '@/domains/scan/addDrafts';
import { createBlankDraft } from '@/domains/scan/draftForm';
import type { ClassDraft, ScannedTable } from '@/domains/scan/drafts';
import { listReviewEntries } from '@/domains/scan/review';
import { describeAddition } from '@/domains/scan/wording';
import type { Schedule } from '@/domains/schedule/schema';

import { DraftSheets, type OpenDraftSheet } from './DraftSheets';
import { PictureSheet } from './PictureSheet';
import { ReviewList } from './ReviewList';
import { ReviewNotes } from './ReviewNotes';
import { ReviewSummary } from './ReviewSummary';

interface ReviewScreenProps {
  image: PreparedImage;
  table: ScannedTable;
  /** The timetable that the drafts go to. */
  schedule: Schedule;
  setDrafts: Dispatch<SetStateAction<ClassDraft[]>>;
  /** Null when `schedule` is stored, and Confirm writes to it. */
  onSetUpTimetable: (() => void) | null;
  destinationField: ReactNode;
}

export function ReviewScreen({ onSetUpTimetable, destinationField, ...props }: ReviewScreenProps) {
  const { image, table } = props;
  const { generateId } = useServices();
  const { saveEdit } = useSave();
  const [openSheet, setOpenSheet] = useState<OpenDraftSheet | null>(null);
  const [showsPicture, setShowsPicture] = useState(false);
  // Keeps the saved drafts from turning into "Already added" while the screen slides away.
  const [scheduleBeforeSave, setScheduleBeforeSave] = useState<Schedule | null>(null);
  const schedule = scheduleBeforeSave ?? props.schedule;
  const entries = useMemo(() => listReviewEntries(table.drafts, schedule), [table, schedule]);
  const hasUnsavedDrafts = entries.some(({ placement }) => placement.status !== 'existing');
  const guard = useLeaveGuard(hasUnsavedDrafts);

  function confirmDrafts() {
    if (guard.isLeaving) return;
    const incomplete = entries.find(({ placement }) => placement.status === 'incomplete');
    if (incomplete) return setOpenSheet({ kind: 'editor', draft: incomplete.draft });
    if (onSetUpTimetable) return onSetUpTimetable();

    const next = addDrafts(schedule, table.drafts, generateId);
    const options = { message: describeAddition(schedule, next), canUndo: true };
    if (!saveEdit(schedule.timetable.id, () => next, options)) return;
    setScheduleBeforeSave(schedule);
    guard.leave(() => router.dismissTo('/week'));
  }

  return (
    <Screen>
      <StackHeader title="Review" exit="close">
        <IconButton icon={ImageIcon} label="Show picture" onPress={() => setShowsPicture(true)} />
      </StackHeader>
      <ReviewList
        entries={entries}
        drafts={table.drafts}
        schedule={schedule}
        onOpenSheet={setOpenSheet}
        onAdd={() =>
          setOpenSheet({ kind: 'editor', draft: createBlankDraft(generateId(), schedule) })
        }
      >
        <ReviewSummary image={image} entries={entries} onPress={() => setShowsPicture(true)} />
        {destinationField}
        <ReviewNotes entries={entries} schedule={schedule} />
      </ReviewList>
      <ScreenFooter>
        {hasUnsavedDrafts ? (
          <Button label="Confirm" onPress={confirmDrafts} />
        ) : (
          <Button label="Done" variant="secondary" onPress={() => guard.leave()} />
        )}
      </ScreenFooter>
      {openSheet && <DraftSheets {...props} openSheet={openSheet} onOpenSheet={setOpenSheet} />}
      {showsPicture && <PictureSheet image={image} onClose={() => setShowsPicture(false)} />}
      {guard.prompt && (
        <ConfirmSheet
          title="Discard this scan?"
          message="None of these classes has been saved."
          confirmLabel="Discard"
          cancelLabel="Keep reviewing"
          isDestructive
          onConfirm={guard.prompt.discard}
          onClose={guard.prompt.cancel}
        />
      )}
    </Screen>
  );
}
