import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { removeById } from '@/core/collections';
import { MAX_REMINDERS_PER_COURSE } from '@/core/limits';
import { useServices } from '@/core/services/context';
import { joinDetails } from '@/core/text';
import {
  createSetting,
  type ReminderSetting,
  sortSettings,
  upsertSetting,
} from '@/domains/reminder/edits';
import { useReminderScheduler } from '@/domains/reminder/hooks';
import { describeLeadTime } from '@/domains/reminder/wording';

import { ReminderSheet } from './ReminderSheet';
import { STYLE_ROWS } from './reminderStyles';

export interface ReminderListProps {
  value: readonly ReminderSetting[];
  onChange: (value: ReminderSetting[]) => void;
}

/** The reminders of one course or the default ones, to add to, edit and remove. */
export function ReminderList({ value, onChange }: ReminderListProps) {
  const { generateId } = useServices();
  const scheduler = useReminderScheduler();
  const [editedSetting, setEditedSetting] = useState<ReminderSetting | null>(null);

  function handleSave(setting: ReminderSetting) {
    setEditedSetting(null);
    onChange(upsertSetting(value, setting));
    if (setting.enabled) void scheduler.requestPermission();
  }

  return (
    <>
      <ListGroup>
        {sortSettings(value).map((setting) => {
          const title = describeLeadTime(setting.minutesBefore);
          const styleRow = STYLE_ROWS[setting.style];
          return (
            <ListRow
              key={setting.id}
              icon={setting.enabled ? styleRow.icon : BellOff}
              title={title}
              subtitle={joinDetails(styleRow.title, !setting.enabled && 'Off')}
              onPress={() => setEditedSetting(setting)}
              accessory={
                <IconButton
                  icon={Trash2}
                  label={`Remove reminder, ${title}`}
                  variant="plain"
                  tone="muted"
                  onPress={() => onChange(removeById(value, setting.id))}
                />
              }
            />
          );
        })}
        {value.length < MAX_REMINDERS_PER_COURSE && (
          <Button
            variant="link"
            icon={Plus}
            label="Add a reminder"
            onPress={() => setEditedSetting(createSetting(generateId(), value))}
          />
        )}
      </ListGroup>
      {editedSetting && (
        <ReminderSheet
          initialSetting={editedSetting}
          isNew={!value.some(({ id }) => id === editedSetting.id)}
          onSave={handleSave}
          onClose={() => setEditedSetting(null)}
        />
      )}
    </>
  );
}
