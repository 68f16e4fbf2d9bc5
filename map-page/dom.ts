import { DivIcon, Marker, type LatLngExpression } from 'leaflet';

import type { Rect, Size } from './labelPlacement';

/** Strings among `children` become text nodes, so a name is never parsed as HTML. */
export function createElement(
  tagName: keyof HTMLElementTagNameMap,
  className: string,
  ...children: (Node | string)[]
): HTMLElement {
  const element = document.createElement(tagName);
  element.className = className;
  element.append(...children);
  return element;
}

export function createButton(
  className: string,
  onPress: () => void,
  ...children: (Node | string)[]
): HTMLElement {
  const button = createElement('button', className, ...children);
  button.addEventListener('click', onPress);
  return button;
}

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no element with id "${id}"`);
  return element;
}

/** The rectangles of the legend, the scale bar and the controls. */
export function listFixedObstacles(): Rect[] {
  return Array.from(document.querySelectorAll('.obstacle'), (element) =>
    element.getBoundingClientRect(),
  );
}

export const Z_INDEX = {
  town: 0,
  leader: 10_000,
  walk: 20_000,
  label: 30_000,
  pin: 40_000,
  selection: 50_000,
};

/** Keeps `element` at `position` while the map moves. */
export function createMarker(position: LatLngExpression, element: Element, zIndex: number): Marker {
  const icon = new DivIcon({
    className: '',
    html: createElement('div', 'anchor', element),
    iconSize: [0, 0],
  });
  return new Marker(position, { icon, keyboard: false, zIndexOffset: zIndex });
}

export function measureElement(element: HTMLElement): Size {
  const anchor = document.body.appendChild(createElement('div', 'anchor', element));
  element.querySelectorAll<HTMLElement>('.label:not(.compact) strong').forEach(shrinkToText);
  const { width, height } = element.getBoundingClientRect();
  anchor.remove();
  return { width, height };
}

/** CSS leaves a box at its maximum width once its text wraps. */
function shrinkToText(element: HTMLElement): void {
  const range = document.createRange();
  range.selectNodeContents(element);
  element.style.maxWidth = `${Math.ceil(range.getBoundingClientRect().width) + 1}px`;
}
