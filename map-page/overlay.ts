import { LayerGroup, Polyline, type Map as LeafletMap } from 'leaflet';

import type { MapScene } from '@/domains/location/mapMessages';

import { clusterPins, type Cluster } from './clusters';
import { createMarker, measureElement, Z_INDEX } from './dom';
import {
  centerRect,
  doRectsOverlap,
  excludeOverlaps,
  getCenter,
  getNearestPoint,
  listLabelCandidates,
  listWalkCandidates,
  placeLabels,
  type Point,
  type Rect,
  type Segment,
} from './labelPlacement';
import {
  createLabel,
  createLeader,
  createPin,
  createWalkChip,
  type LabelStyle,
  type OverlayHandlers,
} from './overlayElements';

interface DetailLevel extends LabelStyle {
  clusterRadius: number;
}

/** Tried in order until every label fits: smaller labels, then shorter ones, then fewer pins. */
const DETAIL_LEVELS: DetailLevel[] = [
  { clusterRadius: 34, maxRowCount: 5, isCompact: false },
  { clusterRadius: 34, maxRowCount: 6, isCompact: true },
  { clusterRadius: 34, maxRowCount: 3, isCompact: true },
  { clusterRadius: 34, maxRowCount: 1, isCompact: true },
  { clusterRadius: 70, maxRowCount: 1, isCompact: true },
  { clusterRadius: 120, maxRowCount: 1, isCompact: true },
  { clusterRadius: 200, maxRowCount: 1, isCompact: true },
  { clusterRadius: Infinity, maxRowCount: 1, isCompact: true },
];

const EDGE_INSET = 8;
/** The share of the viewport that labels can cover and still be placed. */
const MAX_LABEL_COVERAGE = 0.6;
const MIN_LABEL_AREA = 100 * 32;

interface PlacedElement {
  element: HTMLElement;
  rect: Rect;
}

interface PlacedCluster {
  pin: PlacedElement;
  label: PlacedElement;
}

interface Walk {
  segment: Segment;
  element: HTMLElement;
}

interface OverlayContext {
  bounds: Rect;
  obstacles: Rect[];
  walks: Walk[];
  handlers: OverlayHandlers;
}

/** Lays out the pins, labels and route for the current view. Also returns the areas they cover. */
export function createOverlay(
  map: LeafletMap,
  scene: MapScene,
  obstacles: Rect[],
  handlers: OverlayHandlers,
): { layer: LayerGroup; rects: Rect[] } {
  const { x: width, y: height } = map.getSize();
  const viewport = { x: 0, y: 0, width, height };
  const bounds = centerRect(getCenter(viewport), {
    width: width - 2 * EDGE_INSET,
    height: height - 2 * EDGE_INSET,
  });
  const visiblePins = scene.pins
    .map((pin) => ({ pin, point: map.latLngToContainerPoint(pin) }))
    .filter(({ point }) => doRectsOverlap(centerRect(point, { width: 24, height: 24 }), viewport));
  const walks = scene.legs.map((leg): Walk => ({
    segment: [map.latLngToContainerPoint(leg.from), map.latLngToContainerPoint(leg.to)],
    element: createWalkChip(leg),
  }));
  const context = { bounds, obstacles, walks, handlers };

  const layer = new LayerGroup(
    scene.legs.map(
      ({ from, to }) =>
        new Polyline([from, to], { className: 'route', dashArray: '0 8', interactive: false }),
    ),
  );
  const addElement = (element: HTMLElement, { x, y }: Point, zIndex: number) =>
    layer.addLayer(createMarker(map.containerPointToLatLng([x, y]), element, zIndex));

  for (const level of DETAIL_LEVELS) {
    const layout = layOut(clusterPins(visiblePins, level.clusterRadius), level, context);
    if (!layout) continue;
    for (const { pin, label } of layout.clusters) {
      const center = getCenter(pin.rect);
      addElement(createLeader(center, getNearestPoint(label.rect, center)), center, Z_INDEX.leader);
      addElement(label.element, label.rect, Z_INDEX.label);
      addElement(pin.element, center, Z_INDEX.pin);
    }
    for (const { element, rect } of layout.chips) addElement(element, rect, Z_INDEX.walk);
    const placed = [...layout.clusters.flatMap(({ pin, label }) => [pin, label]), ...layout.chips];
    return { layer, rects: placed.map(({ rect }) => rect) };
  }
  return { layer, rects: [] };
}

function layOut(
  clusters: Cluster[],
  level: DetailLevel,
  { bounds, obstacles, walks, handlers }: OverlayContext,
): { clusters: PlacedCluster[]; chips: PlacedElement[] } | null {
  // Skips building and measuring hundreds of labels that cannot fit.
  const maxLabelCount = (bounds.width * bounds.height * MAX_LABEL_COVERAGE) / MIN_LABEL_AREA;
  if (clusters.length > Math.max(1, maxLabelCount)) return null;

  const pins = clusters.map((cluster) => {
    const element = createPin(cluster, handlers);
    return { cluster, element, rect: centerRect(cluster.point, measureElement(element)) };
  });
  const occupiedRects = [...obstacles, ...pins.map(({ rect }) => rect)];
  const surroundings = {
    bounds,
    route: walks.map(({ segment }) => segment),
    markers: occupiedRects,
  };
  const parts = pins.map((pin) => {
    const label = createLabel(pin.cluster, level, handlers);
    return {
      pin,
      label,
      candidates: listLabelCandidates(pin.rect, measureElement(label), surroundings),
    };
  });

  // A chip has few positions, so chips go first. One whose leg is too short to hold it is left out.
  const chips: PlacedElement[] = [];
  for (const { segment, element } of walks) {
    const candidates = listWalkCandidates(segment, measureElement(element), bounds);
    const [rect] = excludeOverlaps(candidates, occupiedRects);
    if (!rect) continue;
    chips.push({ element, rect });
    occupiedRects.push(rect);
  }

  const candidateLists = parts.map(({ candidates }) => candidates);
  // In a viewport too small for even one label, an overlap is better than no pin.
  const labelRects =
    placeLabels(candidateLists, occupiedRects) ??
    (level === DETAIL_LEVELS.at(-1) ? placeLabels(candidateLists, []) : null);
  if (!labelRects) return null;
  const placedClusters = parts.flatMap(({ pin, label }, index) => {
    const rect = labelRects[index];
    return rect ? [{ pin, label: { element: label, rect } }] : [];
  });
  return { clusters: placedClusters, chips };
}
