export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

export type Segment = [Point, Point];

/** The least distance between a label and anything else, in pixels. */
const MARGIN = 4;
/** Distances from a pin to its label, in pixels: too short for another label to lie between. */
const LABEL_GAPS = [6, 20, 38];
const MARKER_CLEARANCE = 20;
/** The extra distance from its pin that a label accepts to avoid a flaw, in pixels. */
const PENALTY = 35;
const WALK_FRACTIONS = [0.5, 0.42, 0.58, 0.33, 0.67, 0.25, 0.75];
const COST_LIMITS = [10, 25, 45, Infinity];
/** Bounds the backtracking, whose worst case is exponential. */
const MAX_STEP_COUNT = 300;

export function centerRect({ x, y }: Point, { width, height }: Size): Rect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function doRectsOverlap(first: Rect, second: Rect, margin = MARGIN): boolean {
  return (
    first.x < second.x + second.width + margin &&
    second.x < first.x + first.width + margin &&
    first.y < second.y + second.height + margin &&
    second.y < first.y + first.height + margin
  );
}

export function getNearestPoint(rect: Rect, { x, y }: Point): Point {
  return {
    x: clamp(x, rect.x, rect.x + rect.width),
    y: clamp(y, rect.y, rect.y + rect.height),
  };
}

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

function moveInside(rect: Rect, bounds: Rect): Rect {
  return {
    ...rect,
    x: clamp(rect.x, bounds.x, bounds.x + bounds.width - rect.width),
    y: clamp(rect.y, bounds.y, bounds.y + bounds.height - rect.height),
  };
}

function doesSegmentCrossRect([from, to]: Segment, rect: Rect): boolean {
  const center = getCenter(rect);
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const boundingBox = centerRect(
    { x: from.x + deltaX / 2, y: from.y + deltaY / 2 },
    { width: Math.abs(deltaX), height: Math.abs(deltaY) },
  );
  // The segment's normal is the only separating axis besides those of the bounding box.
  const centerDistance = Math.abs(deltaX * (center.y - from.y) - deltaY * (center.x - from.x));
  const rectRadius = (Math.abs(deltaX) * rect.height + Math.abs(deltaY) * rect.width) / 2;
  return doRectsOverlap(boundingBox, rect) && centerDistance < rectRadius;
}

/** A position for a label. The cost is its distance from the pin, plus penalties. */
export interface Candidate {
  rect: Rect;
  cost: number;
}

export interface Surroundings {
  bounds: Rect;
  route: Segment[];
  /** Every marker in view. A label next to another's marker could be read as that one's. */
  markers: Rect[];
}

/** Positions around `pin`: the nearest first, unless they cover the route or touch a marker. */
export function listLabelCandidates(
  pin: Rect,
  size: Size,
  { bounds, route, markers }: Surroundings,
): Candidate[] {
  const center = getCenter(pin);
  const candidates = LABEL_GAPS.flatMap((gap) => {
    const reachX = (pin.width + size.width) / 2 + gap;
    const reachY = (pin.height + size.height) / 2 + gap;
    const slideX = Math.max(0, size.width / 2 - pin.width / 2);
    const slideY = Math.max(0, size.height / 2 - pin.height / 2);
    const offsets = [0, 1, -1].flatMap((slide) => [
      { x: slide * slideX, y: -reachY },
      { x: slide * slideX, y: reachY },
      { x: reachX, y: slide * slideY },
      { x: -reachX, y: slide * slideY },
    ]);
    const corners = [1, -1].flatMap((side) => [
      { x: side * (reachX - pin.width / 2), y: -reachY },
      { x: side * (reachX - pin.width / 2), y: reachY },
    ]);
    return [...offsets, ...corners].map((offset) => {
      const rect = moveInside(
        centerRect({ x: center.x + offset.x, y: center.y + offset.y }, size),
        bounds,
      );
      const coversRoute = route.some((segment) => doesSegmentCrossRect(segment, rect));
      const isAmbiguous = markers.some(
        (marker) => marker !== pin && doRectsOverlap(marker, rect, MARKER_CLEARANCE),
      );
      return { rect, cost: gap + (coversRoute ? PENALTY : 0) + (isAmbiguous ? PENALTY : 0) };
    });
  });
  return candidates.sort((first, second) => first.cost - second.cost);
}

/** Positions on `segment`, from its middle outwards, and then beside it. */
export function listWalkCandidates([from, to]: Segment, size: Size, bounds: Rect): Rect[] {
  const offsets = [
    { x: 0, y: 0 },
    { x: 0, y: -size.height * 0.75 },
    { x: 0, y: size.height * 0.75 },
    { x: size.width / 2, y: 0 },
    { x: -size.width / 2, y: 0 },
    { x: size.width * 0.8, y: 0 },
    { x: -size.width * 0.8, y: 0 },
  ];
  const points = WALK_FRACTIONS.map((fraction) => ({
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  })).filter((point) => doRectsOverlap({ ...point, width: 0, height: 0 }, bounds));
  return offsets.flatMap((offset) =>
    points.map(({ x, y }) =>
      moveInside(centerRect({ x: x + offset.x, y: y + offset.y }, size), bounds),
    ),
  );
}

/**
 * Chooses one candidate from each list so that none overlaps another or an obstacle, and the worst
 * cost is low. Returns null when it finds no such choice.
 */
export function placeLabels(candidateLists: Candidate[][], obstacles: Rect[]): Rect[] | null {
  for (const costLimit of COST_LIMITS) {
    const rectLists = candidateLists.map((candidates) =>
      excludeOverlaps(
        candidates.filter(({ cost }) => cost <= costLimit).map(({ rect }) => rect),
        obstacles,
      ),
    );
    const rects = chooseDisjointRects(rectLists);
    if (rects) return rects;
  }
  return null;
}

function chooseDisjointRects(rectLists: Rect[][]): Rect[] | null {
  let stepCount = 0;

  function search(remainingLists: Rect[][]): Rect[] | null {
    const [candidates, ...laterLists] = remainingLists;
    if (!candidates) return [];
    if (laterLists.some((list) => list.length === 0)) return null;
    for (const candidate of candidates) {
      if (++stepCount > MAX_STEP_COUNT) return null;
      const laterRects = search(laterLists.map((list) => excludeOverlaps(list, [candidate])));
      if (laterRects) return [candidate, ...laterRects];
    }
    return null;
  }

  return search(rectLists);
}

export function excludeOverlaps(candidates: Rect[], obstacles: Rect[]): Rect[] {
  return candidates.filter((rect) => !obstacles.some((obstacle) => doRectsOverlap(rect, obstacle)));
}
