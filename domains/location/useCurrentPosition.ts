import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/core/services/context';
import type { Coordinates } from '@/core/services/deviceLocation';

/** `imprecise`: a position was found, but too roughly to tell one building from another. */
export type LocatingStatus = 'idle' | 'locating' | 'denied' | 'unavailable' | 'imprecise';

const MAX_ACCURACY_M = 200;

/** `findPosition` asks for the permission if needed. A fix that arrives after unmounting is dropped. */
export function useCurrentPosition(onFound: (position: Coordinates) => void) {
  const { location } = useServices();
  const [status, setStatus] = useState<LocatingStatus>('idle');
  const handleFound = useEffectEvent(onFound);

  useEffect(() => {
    if (status !== 'locating') return;
    let isCancelled = false;
    void location
      .requestPermission()
      .then(() => location.getPosition('precise'))
      .then((position) => {
        if (isCancelled) return;
        if (position.status !== 'found') {
          setStatus(position.status);
        } else if ((position.accuracyMeters ?? 0) > MAX_ACCURACY_M) {
          setStatus('imprecise');
        } else {
          setStatus('idle');
          handleFound(position.coordinates);
        }
      });
    return () => {
      isCancelled = true;
    };
  }, [status, location]);

  return { status, findPosition: () => setStatus('locating') };
}
