import { createElement as createIcon, Footprints, TriangleAlert } from 'lucide';

import type { MapEntry, MapLeg } from '@/domains/location/mapMessages';

import { formatStopNumbers, listEntries, type Cluster } from './clusters';
import { createButton, createElement } from './dom';
import type { Point } from './labelPlacement';

const MAX_PIN_COLOR_COUNT = 6;

export interface OverlayHandlers {
  onEntryPress(entry: MapEntry): void;
  onClusterPress(cluster: Cluster): void;
}

export interface LabelStyle {
  maxRowCount: number;
  /** One line per course, without its detail. */
  isCompact: boolean;
}

export function createPin(cluster: Cluster, handlers: OverlayHandlers): HTMLElement {
  const entries = listEntries(cluster);
  const colors = [...new Set(entries.map((entry) => entry.color))].slice(0, MAX_PIN_COLOR_COUNT);
  const sectors = colors.map(
    (color, index) => `${color} ${index / colors.length}turn ${(index + 1) / colors.length}turn`,
  );
  const pin = createButton(
    'pin',
    () => handlers.onClusterPress(cluster),
    createElement('span', '', formatStopNumbers(cluster)),
  );
  pin.style.background = `conic-gradient(${sectors.join()})`;
  pin.setAttribute('aria-label', `Pin for ${entries.map((entry) => entry.title).join(', ')}`);
  return pin;
}

/** Names the cluster's courses; past `maxRowCount`, the last row stands for the rest. */
export function createLabel(
  cluster: Cluster,
  { maxRowCount, isCompact }: LabelStyle,
  handlers: OverlayHandlers,
): HTMLElement {
  const entries = listEntries(cluster);
  const hiddenCount = entries.length - maxRowCount;
  const rows = entries
    .slice(0, maxRowCount)
    .map((entry, index) =>
      hiddenCount > 0 && index === maxRowCount - 1
        ? createRow({ ...entry, detail: `and ${hiddenCount} more` }, () =>
            handlers.onClusterPress(cluster),
          )
        : createRow(isCompact ? { ...entry, detail: '' } : entry, () =>
            handlers.onEntryPress(entry),
          ),
    );
  return createElement('div', isCompact ? 'label compact' : 'label', ...rows);
}

function createRow({ title, detail, color }: MapEntry, onPress: () => void): HTMLElement {
  const row = createButton(
    'entry',
    onPress,
    createElement('strong', '', title),
    createElement('small', '', detail),
  );
  row.style.borderLeftColor = color;
  return row;
}

export function createWalkChip({ text, isWarning }: MapLeg): HTMLElement {
  return isWarning
    ? createElement('div', 'walk warning', createIcon(TriangleAlert), text)
    : createElement('div', 'walk', createIcon(Footprints), text);
}

/** The line that ties a label to its pin. */
export function createLeader(from: Point, to: Point): HTMLElement {
  const leader = createElement('div', 'leader');
  leader.style.width = `${Math.hypot(to.x - from.x, to.y - from.y)}px`;
  leader.style.transform = `rotate(${Math.atan2(to.y - from.y, to.x - from.x)}rad)`;
  return leader;
}
