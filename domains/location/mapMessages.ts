import { z } from 'zod';

import type { Coordinates } from '@/core/services/deviceLocation';

/** One row of a pin's label. */
export interface MapEntry {
  courseId: string;
  title: string;
  detail: string;
  color: string;
}

/** One building. */
export interface MapPin extends Coordinates {
  /** The pin's positions in the day's route; empty outside a route. */
  stopNumbers: number[];
  entries: MapEntry[];
}

export interface MapLeg {
  from: Coordinates;
  to: Coordinates;
  text: string;
  isWarning: boolean;
}

export interface MapCamera {
  /** The page moves to `points` when this changes, and otherwise keeps the student's view. */
  key: string;
  /** Empty shows the whole world. */
  points: Coordinates[];
  maxZoom: number;
}

export interface MapTheme {
  /** Each becomes the CSS variable of the same name. */
  colors: Record<
    | 'land'
    | 'water'
    | 'line'
    | 'card'
    | 'pressed'
    | 'text'
    | 'mutedText'
    | 'accent'
    | 'onAccent'
    | 'warning'
    | 'warningTint',
    string
  >;
  fontScale: number;
}

export interface MapContent {
  pins: MapPin[];
  legs: MapLeg[];
  camera: MapCamera;
  /** Present in the location picker, where a tap reports a position. */
  picker?: {
    selection: Coordinates | null;
    /** The searched town, drawn as a point of reference. */
    landmark: (Coordinates & { name: string }) | null;
  };
}

/** The only message to the page: everything that it draws. */
export interface MapScene extends MapContent {
  theme: MapTheme;
}

export const mapPageMessageSchema = z.discriminatedUnion('type', [
  /** Sent once per load, so also after the page's process has died and restarted. */
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('coursesPressed'), courseIds: z.array(z.string()) }),
  z.object({ type: z.literal('positionPressed'), lat: z.number(), lng: z.number() }),
]);

export type MapPageMessage = z.infer<typeof mapPageMessageSchema>;
