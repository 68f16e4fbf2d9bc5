import Check from 'lucide-react-native/icons/check';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { Dispatch, SetStateAction } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useToast } from '@/components/ui/Toast';
import { upsertById } from '@/core/collections';
import { useFormatter } from '@/core/locale';
import type { PreparedImage } from '@/core/services/images';
import { formatCount } from '@/core/text';
import { applyFormValues } from '@/domains/scan/draftForm';
import { type ClassDraft, getCourseKey, type ScannedTable } from '@/domains/scan/drafts';
import { describeDraftTime, getDisplayName } from '@/domains/scan/wording';
import type { Schedule } from '@/domains/schedule/schema';

import { DraftEditorSheet } from './DraftEditorSheet';
import { MergeSheet } from './MergeSheet';

export interface OpenDraftSheet {
  kind: 'actions' | 'editor' | 'merge';
  draft: ClassDraft;
}

interface DraftSheetsProps {
  openSheet: OpenDraftSheet;
  image: PreparedImage;
  table: ScannedTable;
  schedule: Schedule;
  setDrafts: Dispatch<SetStateAction<ClassDraft[]>>;
  onOpenSheet: (sheet: OpenDraftSheet | null) => void;
}

/** The menu, the editor or the merge list of one draft. */
export function DraftSheets(props: DraftSheetsProps) {
  const { openSheet, image, table, schedule, setDrafts, onOpenSheet } = props;
  const { kind, draft } = openSheet;
  const formatter = useFormatter();
  const { showToast } = useToast();
  const courseDrafts = table.drafts.filter((other) => getCourseKey(other) === getCourseKey(draft));
  const closeSheet = () => onOpenSheet(null);

  function saveDrafts(drafts: ClassDraft[]) {
    closeSheet();
    setDrafts(drafts);
  }

  /** Undo restores only the drafts that `drafts` replaced, so that later edits to others stay. */
  function saveWithUndo(drafts: ClassDraft[], message: string) {
    const replaced = table.drafts.filter((previous) => !drafts.includes(previous));
    const undo = () => setDrafts((current) => upsertById(current, replaced));
    saveDrafts(drafts);
    showToast({ message, action: { label: 'Undo', onPress: undo } });
  }

  function dropDrafts(dropped: ClassDraft[]) {
    const remaining = table.drafts.filter((other) => !dropped.includes(other));
    saveWithUndo(remaining, `Dropped ${formatCount(dropped.length, 'class time')}`);
  }

  if (kind === 'editor') {
    return (
      <DraftEditorSheet
        draft={draft}
        image={image}
        schedule={schedule}
        courseDraftCount={courseDrafts.length}
        onSave={(values) => saveDrafts(applyFormValues(table, draft, values, schedule))}
        onDrop={table.drafts.includes(draft) ? () => dropDrafts([draft]) : null}
        onClose={closeSheet}
      />
    );
  }
  if (kind === 'merge') {
    return (
      <MergeSheet
        draft={draft}
        drafts={table.drafts}
        storedCourses={schedule.courses}
        onMerge={saveWithUndo}
        onClose={closeSheet}
      />
    );
  }

  const actions: SheetAction[] = [
    { icon: Pencil, title: 'Edit', onPress: () => onOpenSheet({ kind: 'editor', draft }) },
    { icon: Merge, title: 'Merge', onPress: () => onOpenSheet({ kind: 'merge', draft }) },
    { icon: Trash, title: 'Drop', isDestructive: true, onPress: () => dropDrafts([draft]) },
  ];
  if (draft.isFlagged) {
    const checked = upsertById(table.drafts, [{ ...draft, isFlagged: false }]);
    actions.unshift({ icon: Check, title: 'Looks right', onPress: () => saveDrafts(checked) });
  }
  if (courseDrafts.length > 1) {
    const onPress = () => dropDrafts(courseDrafts);
    actions.push({ icon: Trash, title: 'Drop the whole course', isDestructive: true, onPress });
  }
  return (
    <ActionSheet
      title={getDisplayName(draft)}
      message={describeDraftTime(draft, formatter)}
      actions={actions}
      onClose={closeSheet}
    />
  );
}
