import { useToast } from '@/components/ui/Toast';
import { useServices } from '@/core/services/context';
import { formatCoordinates } from '@/domains/location/geography';
import type { Place } from '@/domains/location/schema';

/** The returned function opens the system maps app. `label` names a place that has no name. */
export function useNavigate(): (place: Place, label: string) => Promise<void> {
  const { links } = useServices();
  const { showToast } = useToast();

  return async ({ lat, lng, placeName }, label) => {
    const result = await links.openMaps({ lat, lng }, placeName ?? label);
    if (result === 'opened') return;
    const message = `No maps app opened. The coordinates are ${formatCoordinates({ lat, lng })}.`;
    showToast({ message, isError: true });
  };
}
