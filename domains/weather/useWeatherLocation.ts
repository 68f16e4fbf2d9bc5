import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/core/services/context';
import type { Coordinates } from '@/core/services/deviceLocation';
import type { PermissionState } from '@/core/services/permission';
import { listCourseBuildings } from '@/domains/location/buildings';
import { useSchedule } from '@/domains/schedule/hooks';
import type { Occurrence } from '@/domains/schedule/occurrences';

interface DeviceReading {
  permission: PermissionState;
  coordinates: Coordinates | null;
}

export interface WeatherLocation {
  coordinates: Coordinates | null;
  /** The state of the permission, when granting it is the only way to a location. */
  missingPermission: Exclude<PermissionState, 'granted'> | null;
  requestPermission: () => Promise<void>;
}

/**
 * The next class's location, or else the phone's. When the phone gives none, any course's location
 * stands in. The permission prompt is left to the student's own tap.
 */
export function useWeatherLocation(nextClass: Occurrence | null): WeatherLocation {
  const { location, lifecycle } = useServices();
  const schedule = useSchedule();
  const [device, setDevice] = useState<DeviceReading | null>(null);
  const classPlace = nextClass?.place ?? null;
  const needsDevice = classPlace === null;

  const readDevice = useCallback(async (): Promise<DeviceReading> => {
    const permission = await location.getPermission();
    const position = permission === 'granted' ? await location.getPosition('approximate') : null;
    return { permission, coordinates: position?.status === 'found' ? position.coordinates : null };
  }, [location]);

  useEffect(() => {
    if (!needsDevice) return;
    const refreshDevice = () => void readDevice().then(setDevice);
    refreshDevice();
    return lifecycle.onForeground(refreshDevice);
  }, [needsDevice, readDevice, lifecycle]);

  async function requestPermission() {
    await location.requestPermission();
    setDevice(await readDevice());
  }

  if (classPlace || !device) {
    return { coordinates: classPlace, missingPermission: null, requestPermission };
  }
  const coordinates = device.coordinates ?? listCourseBuildings(schedule)[0]?.place ?? null;
  const missingPermission =
    coordinates || device.permission === 'granted' ? null : device.permission;
  return { coordinates, missingPermission, requestPermission };
}
