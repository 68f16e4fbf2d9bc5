import type { PermissionGate } from './permission';

/** WGS 84, in degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

/** `approximate` may be minutes old and kilometres off; `precise` is a fresh fix. */
export type PositionAccuracy = 'approximate' | 'precise';

/** `unavailable`: location services are off, or no fix arrived before the adapter's timeout. */
export type PositionResult =
  | {
      status: 'found';
      coordinates: Coordinates;
      /** Kilometres even for `precise` if the student allows only an approximate location. */
      accuracyMeters: number | null;
    }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface DeviceLocation extends PermissionGate {
  /** Never prompts, and always settles. */
  getPosition(accuracy: PositionAccuracy): Promise<PositionResult>;
}
