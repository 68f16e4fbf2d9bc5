import * as Location from 'expo-location';

import type { DeviceLocation, PositionAccuracy } from '@/core/services/deviceLocation';

import { createPermissionGate } from './permission';

/** The library has no timeout of its own, and can wait for a fix forever. */
const POSITION_TIMEOUT_MS = 15_000;
const LAST_KNOWN_MAX_AGE_MS = 60 * 60 * 1000;

const permissionGate = createPermissionGate(
  Location.getForegroundPermissionsAsync,
  Location.requestForegroundPermissionsAsync,
);

async function readPosition(accuracy: PositionAccuracy) {
  if (accuracy === 'approximate') {
    const lastKnown = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_MAX_AGE_MS });
    if (lastKnown) return lastKnown;
  }
  return Location.getCurrentPositionAsync({
    accuracy: accuracy === 'precise' ? Location.Accuracy.High : Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
}

function rejectAfterTimeout<Value>(promise: Promise<Value>, timeoutMs: number) {
  return new Promise<Value>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const deviceLocation: DeviceLocation = {
  ...permissionGate,

  async getPosition(accuracy) {
    try {
      if ((await permissionGate.getPermission()) !== 'granted') return { status: 'denied' };
      const { coords } = await rejectAfterTimeout(readPosition(accuracy), POSITION_TIMEOUT_MS);
      return {
        status: 'found',
        coordinates: { lat: coords.latitude, lng: coords.longitude },
        accuracyMeters: coords.accuracy,
      };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
