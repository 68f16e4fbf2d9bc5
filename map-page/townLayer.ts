import { LayerGroup, type Map as LeafletMap, type Marker } from 'leaflet';

import { createElement, createMarker, Z_INDEX } from './dom';
import { excludeOverlaps, type Rect } from './labelPlacement';
import { getWorldData } from './worldData';

const MAX_TOWN_COUNT = 24;
const WORLD_TOWN_COUNT = 80;
/** Generous, so that names are spaced out and need not be measured. */
const CHARACTER_WIDTH_PX = 8;
const ROW_HEIGHT_PX = 32;

/** Names the largest towns in view that fit between `obstacles`. */
export function createTownLayer(map: LeafletMap, obstacles: Rect[], fontScale: number): LayerGroup {
  const bounds = map.getBounds();
  const occupiedRects = [...obstacles];
  const markers: Marker[] = [];
  // Otherwise a small town would be named on a continent's map wherever there is room.
  const eligibleCount = WORLD_TOWN_COUNT * 3 ** (map.getZoom() - 1);
  for (const [name, lat, lng] of getWorldData().towns.slice(0, eligibleCount)) {
    if (!bounds.contains([lat, lng])) continue;
    const { x, y } = map.latLngToContainerPoint([lat, lng]);
    const width = (name.length + 2) * CHARACTER_WIDTH_PX * fontScale;
    const height = ROW_HEIGHT_PX * fontScale;
    const [rect] = excludeOverlaps([{ x, y: y - height / 2, width, height }], occupiedRects);
    if (!rect || x + width > map.getSize().x) continue;
    occupiedRects.push(rect);
    markers.push(createMarker([lat, lng], createElement('div', 'town', name), Z_INDEX.town));
    if (markers.length === MAX_TOWN_COUNT) break;
  }
  return new LayerGroup(markers);
}
