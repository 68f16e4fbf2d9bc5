import { useState } from 'react';

import { useServices } from '@/core/services/context';
import type { Coordinates } from '@/core/services/deviceLocation';

/** `imprecise`: a position was found, but too roughly to tell one building from another. */
export type LocatingStatus = 'idle' | 'locating' | 'denied' | 'unavailable' | 'imprecise';

const MAX_ACCURACY_M = 200;

/** Asks for the location permission if needed, and then for a precise position. */
export function useCurrentPosition() {
  const { location } = useServices();
  const [status, setStatus] = useState<LocatingStatus>('idle');

  async function findPosition(): Promise<Coordinates | null> {
    setStatus('locating');
    await location.requestPermission();
    const position = await location.getPosition('precise');
    if (position.status !== 'found') {
      setStatus(position.status);
      return null;
    }
    const isPrecise = (position.accuracyMeters ?? 0) <= MAX_ACCURACY_M;
    setStatus(isPrecise ? 'idle' : 'imprecise');
    return isPrecise ? position.coordinates : null;
  }

  return { status, findPosition };
}
