import { useState } from 'react';

import { useUpdatePreferences } from '@/components/settings/useUpdatePreferences';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { formatCount } from '@/core/text';
import { usePreferences } from '@/domains/settings/hooks';

import { ExportCard } from './ExportCard';
import { type CalendarActions, useCalendarActions } from './useCalendarActions';

function PhoneEventsSwitch({ actions }: { actions: CalendarActions }) {
  const { showsPhoneEvents } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const isDenied = actions.state?.status === 'denied';

  async function setShowsPhoneEvents(isOn: boolean) {
    const isAllowed = isOn && (await actions.requestAccess()).status !== 'denied';
    updatePreferences({ showsPhoneEvents: isAllowed });
  }

  return (
    <ListGroup>
      <SwitchRow
        title="Show my calendar’s events"
        subtitle={
          isDenied ? 'Needs calendar access' : 'Beside your classes in Today and Week, read-only'
        }
        isOn={showsPhoneEvents && !isDenied}
        isDisabled={isDenied}
        onChange={(isOn) => void setShowsPhoneEvents(isOn)}
      />
    </ListGroup>
  );
}

function ReplaceEventsSheet({ actions }: { actions: CalendarActions }) {
  return (
    <Sheet
      title="Replace earlier events?"
      message={`Your Courses calendar has ${formatCount(actions.replaceableCount, 'event')} from a timetable that isn’t on this phone, such as one from before a restore.`}
      onClose={actions.cancelExport}
      footer={
        <>
          <Button label="Replace them" onPress={() => actions.exportEvents(true)} />
          <Button
            label="Keep them and export"
            variant="secondary"
            onPress={() => actions.exportEvents(false)}
          />
        </>
      }
    />
  );
}

export function CalendarSettings() {
  const actions = useCalendarActions();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  return (
    <>
      <Section title="Export classes">
        <ExportCard actions={actions} onRemove={() => setIsConfirmingRemoval(true)} />
      </Section>
      <Section title="Your own events">
        <PhoneEventsSwitch actions={actions} />
      </Section>
      {actions.replaceableCount > 0 && <ReplaceEventsSheet actions={actions} />}
      {isConfirmingRemoval && (
        <ConfirmSheet
          title="Remove exported events?"
          message="This timetable’s classes leave your Courses calendar. Your other events and the timetable stay."
          confirmLabel="Remove events"
          isDestructive
          onConfirm={actions.removeEvents}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
