import { StyleSheet } from 'react-native';

import { useSave } from '@/components/schedule/useSave';
import { CheckMark } from '@/components/ui/CheckMark';
import { Touchable } from '@/components/ui/Touchable';
import { setItemDone } from '@/domains/item/edits';
import type { AgendaItem } from '@/domains/item/segments';
import { useSchedule } from '@/domains/schedule/hooks';
import { SIZES } from '@/tokens/layout';

export function DoneCheckbox({ item }: { item: AgendaItem }) {
  const { timetable } = useSchedule();
  const { saveEdit } = useSave();

  function toggleDone() {
    // A ticked row can move far down its list, so the toast offers the way back.
    const options = item.done ? {} : { message: 'Marked as done', canUndo: true };
    saveEdit(timetable.id, (schedule) => setItemDone(schedule, item.id, !item.done), options);
  }

  return (
    <Touchable
      role="checkbox"
      label={`${item.title} done`}
      aria-checked={item.done}
      onPress={toggleDone}
      style={styles.target}
    >
      <CheckMark isChecked={item.done} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
