import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { OptionRow } from '@/components/ui/OptionRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ReminderSetting } from '@/domains/reminder/edits';
import { REMINDER_STYLES, reminderSchema } from '@/domains/reminder/schema';

import { LeadTimeField } from './LeadTimeField';
import { STYLE_ROWS } from './reminderStyles';

interface ReminderSheetProps {
  initialSetting: ReminderSetting;
  isNew: boolean;
  onSave: (setting: ReminderSetting) => void;
  onClose: () => void;
}

/** Adds or edits one class reminder. */
export function ReminderSheet({ initialSetting, isNew, onSave, onClose }: ReminderSheetProps) {
  const [setting, setSetting] = useState(initialSetting);
  const updateSetting = (fields: Partial<ReminderSetting>) => setSetting({ ...setting, ...fields });
  const error = reminderSchema.shape.minutesBefore.safeParse(setting.minutesBefore).error?.issues[0]
    ?.message;

  return (
    <Sheet
      title={isNew ? 'New reminder' : 'Edit reminder'}
      onClose={onClose}
      footer={
        <Button
          label={isNew ? 'Add' : 'Update'}
          isDisabled={error !== undefined}
          onPress={() => onSave(setting)}
        />
      }
    >
      <LeadTimeField
        value={setting.minutesBefore}
        onChange={(minutesBefore) => updateSetting({ minutesBefore })}
        error={error}
      />
      <Section title="Style">
        <ListGroup>
          {REMINDER_STYLES.map((style) => (
            <OptionRow
              key={style}
              {...STYLE_ROWS[style]}
              isChecked={style === setting.style}
              onPress={() => updateSetting({ style })}
            />
          ))}
        </ListGroup>
      </Section>
      {!isNew && (
        <ListGroup>
          <SwitchRow
            title="Use this reminder"
            isOn={setting.enabled}
            onChange={(enabled) => updateSetting({ enabled })}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
