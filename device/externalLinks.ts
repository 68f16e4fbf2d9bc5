import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { Coordinates } from '@/core/services/deviceLocation';
import type { ExternalLinks, OpenLinkResult } from '@/core/services/externalLinks';

function buildMapsUrl({ lat, lng }: Coordinates, label: string) {
  // Fixed notation, because a value near zero would otherwise print with an exponent.
  const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // Apple's link for directions has no parameter for a label.
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${position}`;
  const encodedLabel = encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return `geo:0,0?q=${position}(${encodedLabel})`;
}

/** `canOpenURL` is no use as a check: on Android it is false for any scheme not in the manifest. */
async function attemptOpen(open: () => Promise<unknown>): Promise<OpenLinkResult> {
  try {
    await open();
    return 'opened';
  } catch {
    return 'unavailable';
  }
}

export const externalLinks: ExternalLinks = {
  openMaps: (coordinates, label) =>
    attemptOpen(() => Linking.openURL(buildMapsUrl(coordinates, label))),
  openAppSettings: () => attemptOpen(Linking.openSettings),
};
