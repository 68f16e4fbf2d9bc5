import { formatDistance } from '@/domains/location/geography';

const MAX_SQUARE_SIZE_PX = 125;

export interface Scale {
  text: string;
  sizePx: number;
}

/** The longest round distance (1, 2 or 5 times a power of ten) that fits in a grid square. */
export function getScale(metresPerPixel: number): Scale {
  const maxDistanceM = metresPerPixel * MAX_SQUARE_SIZE_PX;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const factor = [5, 2].find((candidate) => candidate * magnitude <= maxDistanceM) ?? 1;
  const distanceM = factor * magnitude;
  return { text: formatDistance(distanceM), sizePx: distanceM / metresPerPixel };
}
