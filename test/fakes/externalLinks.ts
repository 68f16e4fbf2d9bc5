import type { Coordinates } from '@/core/services/deviceLocation';
import type { OpenLinkResult } from '@/core/services/externalLinks';

type OpenedLink =
  { target: 'maps'; coordinates: Coordinates; label: string } | { target: 'settings' };

export function createFakeLinks() {
  const opened: OpenedLink[] = [];
  let result: OpenLinkResult = 'opened';

  async function openLink(link: OpenedLink) {
    if (result === 'opened') opened.push(link);
    return result;
  }

  return {
    openMaps: ({ lat, lng }: Coordinates, label: string) =>
      openLink({ target: 'maps', coordinates: { lat, lng }, label }),
    openAppSettings: () => openLink({ target: 'settings' }),

    opened,
    setResult(newResult: OpenLinkResult) {
      result = newResult;
    },
  };
}
