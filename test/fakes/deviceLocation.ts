import type { Coordinates, PositionAccuracy, PositionResult } from '@/core/services/deviceLocation';
import type { PermissionState } from '@/core/services/permission';

import { createFakePermission } from './permission';

/** Has no fix until `setPosition` is called. */
export function createFakeLocation(permissionState: PermissionState) {
  const permission = createFakePermission(permissionState);
  let position: PositionResult = { status: 'unavailable' };

  return {
    ...permission,
    getPosition: async (_accuracy: PositionAccuracy): Promise<PositionResult> =>
      permission.isGranted() ? position : { status: 'denied' },

    setPosition(coordinates: Coordinates | null, accuracyMeters = 10) {
      position = coordinates
        ? { status: 'found', coordinates, accuracyMeters }
        : { status: 'unavailable' };
    },
  };
}
