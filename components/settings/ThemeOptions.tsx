import { type Choice, ChoiceChips } from '@/components/ui/ChoiceChips';
import { Section } from '@/components/ui/Section';
import { usePreferences } from '@/domains/settings/hooks';
import type { Preferences } from '@/domains/settings/schema';

import { useUpdatePreferences } from './useUpdatePreferences';

const THEME_CHOICES: Choice<Preferences['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function ThemeOptions() {
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Section title="Theme">
      <ChoiceChips
        label="Theme"
        choices={THEME_CHOICES}
        value={preferences.theme}
        onChange={(theme) => updatePreferences({ theme })}
      />
    </Section>
  );
}
