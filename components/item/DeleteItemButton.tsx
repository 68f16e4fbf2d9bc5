import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useSave } from '@/components/schedule/useSave';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { deleteItem } from '@/domains/item/edits';
import type { Item } from '@/domains/item/schema';
import { ITEM_KIND_LABELS } from '@/domains/item/wording';

export function DeleteItemButton({ item, onDeleted }: { item: Item; onDeleted: () => void }) {
  const { saveEdit } = useSave();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    const options = {
      message: `${ITEM_KIND_LABELS[item.kind]} deleted`,
      canUndo: true,
      isDeletion: true,
    };
    if (saveEdit(item.timetableId, (schedule) => deleteItem(schedule, item.id), options))
      onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Trash2}
        label={`Delete ${item.kind}`}
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete this ${item.kind}?`}
          message={`“${item.title}” will be removed from your timetable.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
