import type { MapEntry, MapPin } from '@/domains/location/mapMessages';

import type { Point } from './labelPlacement';

export interface ProjectedPin {
  pin: MapPin;
  point: Point;
}

/** Pins that are drawn as one at the current zoom, at the position of the first. */
export interface Cluster {
  point: Point;
  pins: MapPin[];
}

/** Merges each pin into the first cluster within `radius` pixels of it. */
export function clusterPins(projectedPins: ProjectedPin[], radius: number): Cluster[] {
  const clusters: Cluster[] = [];
  for (const { pin, point } of projectedPins) {
    const cluster = clusters.find(
      (candidate) => Math.hypot(candidate.point.x - point.x, candidate.point.y - point.y) < radius,
    );
    if (cluster) cluster.pins.push(pin);
    else clusters.push({ point, pins: [pin] });
  }
  return clusters;
}

export function listEntries(cluster: Cluster): MapEntry[] {
  return cluster.pins.flatMap((pin) => pin.entries);
}

/** "2", "1·3", or "1+" when more would not fit in a pin. */
export function formatStopNumbers(cluster: Cluster): string {
  const numbers = cluster.pins.flatMap((pin) => pin.stopNumbers).sort((a, b) => a - b);
  return numbers.length > 2 ? `${numbers[0]}+` : numbers.join('·');
}
