import type { Map as LeafletMap } from 'leaflet';

import type { Coordinates } from '@/core/services/deviceLocation';

import { getElement } from './dom';
import { getScale } from './scale';

/** Above this zoom the bundled coastline is kilometres off, so a metric grid replaces it. */
export const MAX_WORLD_ZOOM = 10;

export function isCampusView(map: LeafletMap): boolean {
  return map.getZoom() > MAX_WORLD_ZOOM;
}

/** Updates the grid, the scale bar and the legend. The grid's lines are fixed to `gridOrigin`. */
export function drawGround(map: LeafletMap, gridOrigin: Coordinates): void {
  const center = map.getSize().divideBy(2);
  const metresPerPixel = map.distance(
    map.containerPointToLatLng(center),
    map.containerPointToLatLng(center.add([1, 0])),
  );
  const { text, sizePx } = getScale(metresPerPixel);
  const origin = map.latLngToContainerPoint(gridOrigin);

  const container = map.getContainer();
  container.classList.toggle('campus', isCampusView(map));
  container.style.backgroundSize = `${sizePx}px ${sizePx}px`;
  container.style.backgroundPosition = `${origin.x % sizePx}px ${origin.y % sizePx}px`;

  const scaleBar = getElement('scale');
  scaleBar.textContent = text;
  scaleBar.style.width = `${sizePx}px`;
  getElement('legend').textContent = isCampusView(map)
    ? `↑ N · squares are ${text}`
    : 'Natural Earth · GeoNames (CC BY 4.0)';
}
