import { useSave } from '@/components/schedule/useSave';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FormScreen } from '@/components/ui/FormScreen';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { OptionRow } from '@/components/ui/OptionRow';
import { Section } from '@/components/ui/Section';
import { useEditorForm } from '@/components/ui/useEditorForm';
import { saveItem } from '@/domains/item/edits';
import { type Item, ITEM_KINDS, itemSchema } from '@/domains/item/schema';
import { getDefaultEnd } from '@/domains/item/timing';
import { ITEM_KIND_LABELS } from '@/domains/item/wording';
import { useReminderScheduler } from '@/domains/reminder/hooks';

import { DeleteItemButton } from './DeleteItemButton';
import { ItemCourseRow } from './ItemCourseRow';
import { ItemTimeFields } from './ItemTimeFields';
import { NotificationHint } from './NotificationHint';
import { QuickDates } from './QuickDates';

const KIND_CHOICES = ITEM_KINDS.map((kind) => ({ value: kind, label: ITEM_KIND_LABELS[kind] }));
const TITLE_PLACEHOLDERS = { event: 'Study group', reminder: 'Hand in the essay' };

interface ItemEditorProps {
  initialItem: Item;
  isNew?: boolean;
}

export function ItemEditor({ initialItem, isNew }: ItemEditorProps) {
  const { saveEdit } = useSave();
  const scheduler = useReminderScheduler();

  function submitItem(item: Item): boolean {
    const message = `${ITEM_KIND_LABELS[item.kind]} ${isNew ? 'added' : 'saved'}`;
    const isSaved = saveEdit(item.timetableId, (schedule) => saveItem(schedule, item), { message });
    if (isSaved && item.kind === 'reminder' && !item.done) void scheduler.requestPermission();
    return isSaved;
  }

  const { control, values, update, errors, screenProps } = useEditorForm(
    itemSchema,
    initialItem,
    submitItem,
  );
  const isReminder = values.kind === 'reminder';

  /** A new reminder drops the end that was suggested for an event. */
  function changeKind(kind: Item['kind']) {
    const dropsEnd = isNew && kind === 'reminder' && values.end === getDefaultEnd(values.start);
    update(dropsEnd ? { kind, end: null } : { kind });
  }

  return (
    <FormScreen
      {...screenProps}
      title={`${isNew ? 'New' : 'Edit'} ${values.kind}`}
      error={(errors.start ?? errors.end)?.message}
      headerActions={
        !isNew && (
          <DeleteItemButton item={initialItem} onDeleted={() => screenProps.guard.leave()} />
        )
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder={TITLE_PLACEHOLDERS[values.kind]}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <ChoiceChips label="Type" choices={KIND_CHOICES} value={values.kind} onChange={changeKind} />
      {isReminder && !isNew && (
        <ListGroup>
          <OptionRow
            role="checkbox"
            title="Done"
            isChecked={values.done}
            onPress={() => update({ done: !values.done })}
          />
        </ListGroup>
      )}
      <ItemCourseRow courseId={values.courseId} onChange={(courseId) => update({ courseId })} />
      <Section title="When">
        <QuickDates item={values} onChange={update} />
        <ItemTimeFields
          item={values}
          startError={errors.start?.message}
          endError={errors.end?.message}
          onChange={update}
        />
        {isReminder && !values.done && <NotificationHint item={values} />}
      </Section>
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" multiline />
    </FormScreen>
  );
}
