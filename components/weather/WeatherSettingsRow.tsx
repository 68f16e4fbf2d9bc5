import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSun from 'lucide-react-native/icons/cloud-sun';

import { useUpdatePreferences } from '@/components/settings/useUpdatePreferences';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/core/services/context';
import { usePreferences } from '@/domains/settings/hooks';

export function WeatherSettingsRow() {
  const { weatherSource } = useServices();
  const { showsWeather } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  if (!weatherSource) {
    return (
      <ListRow
        icon={CloudOff}
        title="Weather"
        subtitle="Not available: this version of Termbell has no weather service"
      />
    );
  }
  return (
    <SwitchRow
      icon={CloudSun}
      title="Weather"
      subtitle="Sends your next class’s location, or yours, to the nearest kilometre"
      isOn={showsWeather}
      onChange={(isOn) => updatePreferences({ showsWeather: isOn })}
    />
  );
}
