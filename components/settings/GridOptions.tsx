import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePreferences } from '@/domains/settings/hooks';
import { DAY_MODES } from '@/domains/settings/schema';

import { useUpdatePreferences } from './useUpdatePreferences';

const DAY_MODE_CHOICES = DAY_MODES.map((value) => ({ value, label: `${value} days` }));

/** The Week grid's settings, for Appearance and for Week's own sheet. */
export function GridOptions() {
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <Section title="Days in Week">
        <ChoiceChips
          label="Days in Week"
          choices={DAY_MODE_CHOICES}
          value={preferences.dayMode}
          onChange={(dayMode) => updatePreferences({ dayMode })}
        />
      </Section>
      <ListGroup>
        <SwitchRow
          title="Time axis"
          subtitle="Hours down the side instead of periods"
          isOn={preferences.timeAxis}
          onChange={(timeAxis) => updatePreferences({ timeAxis })}
        />
        <SwitchRow
          title="Vertical scrolling"
          subtitle="Taller rows instead of fitting the screen"
          isOn={preferences.verticalScroll}
          onChange={(verticalScroll) => updatePreferences({ verticalScroll })}
        />
        <SwitchRow
          title="Status emphasis"
          subtitle="Mark classes that are done or on now"
          isOn={preferences.statusEmphasis}
          onChange={(statusEmphasis) => updatePreferences({ statusEmphasis })}
        />
      </ListGroup>
    </>
  );
}
