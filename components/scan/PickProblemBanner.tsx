import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/core/services/context';

import type { PickProblem } from './useScan';

const SOURCE_NAMES = { camera: 'the camera', library: 'your photos', file: 'that file' };

export function PickProblemBanner({ source, status }: PickProblem) {
  const { links } = useServices();
  if (status === 'unavailable') {
    return (
      <Banner
        tone="warning"
        title={`Couldn’t open ${SOURCE_NAMES[source]}`}
        message="Try again, or choose a picture another way."
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title={`Termbell can’t use ${SOURCE_NAMES[source]}`}
      message="Allow it in your phone’s settings, or choose a file instead."
      action={{ label: 'Open settings', onPress: () => void links.openAppSettings() }}
    />
  );
}
