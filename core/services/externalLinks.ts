import type { Coordinates } from './deviceLocation';

/** `unavailable`: no installed app accepted the link. */
export type OpenLinkResult = 'opened' | 'unavailable';

export interface ExternalLinks {
  /** Opens the system maps app at `coordinates`. `label` is plain text. */
  openMaps(coordinates: Coordinates, label: string): Promise<OpenLinkResult>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<OpenLinkResult>;
}
