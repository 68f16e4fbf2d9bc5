import CloudSun from 'lucide-react-native/icons/cloud-sun';
import X from 'lucide-react-native/icons/x';

import { useUpdatePreferences } from '@/components/settings/useUpdatePreferences';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useToast } from '@/components/ui/Toast';
import { useServices } from '@/core/services/context';

interface LocationRequestCardProps {
  isDenied: boolean;
  onRequest: () => void;
}

/** Takes the strip's position while neither a course nor the phone gives a location. */
export function LocationRequestCard({ isDenied, onRequest }: LocationRequestCardProps) {
  const { links } = useServices();
  const updatePreferences = useUpdatePreferences();
  const { showToast } = useToast();

  function turnWeatherOff() {
    updatePreferences({ showsWeather: false });
    showToast({ message: 'Weather is off. You can turn it on in Settings.' });
  }

  return (
    <Card isFlush>
      <ListRow
        icon={CloudSun}
        title={isDenied ? 'Allow location access' : 'Use my location'}
        subtitle="To see the weather here"
        onPress={isDenied ? () => void links.openAppSettings() : onRequest}
        accessory={
          <IconButton
            icon={X}
            label="Turn off weather"
            variant="plain"
            tone="muted"
            onPress={turnWeatherOff}
          />
        }
      />
    </Card>
  );
}
