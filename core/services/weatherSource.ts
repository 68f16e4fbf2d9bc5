import type { Coordinates } from './deviceLocation';

export interface WeatherHour {
  /** The start of the hour, as an ISO 8601 instant. */
  time: string;
  tempC: number;
  /** Percent, 0 to 100. */
  precipProb: number;
  /** WMO weather code. */
  code: number;
}

export interface WeatherSource {
  /**
   * Rejects if the source is unreachable, refuses or sends an invalid reply, and when `signal`
   * aborts. It has no timeout of its own.
   */
  fetchHours(coordinates: Coordinates, signal: AbortSignal): Promise<WeatherHour[]>;
}
