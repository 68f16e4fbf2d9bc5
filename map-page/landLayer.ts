import { Bounds, GridLayer, Point, type Coords } from 'leaflet';

import type { MapTheme } from '@/domains/location/mapMessages';

import { MAX_WORLD_ZOOM } from './ground';
import { getWorldData, WORLD_SIZE } from './worldData';

const TILE_SIZE = 256;

interface Outline {
  path: Path2D;
  bounds: Bounds;
}

let outlines: Outline[] | undefined;

function decodeOutline(ring: number[]): Outline {
  const path = new Path2D();
  const points: Point[] = [];
  let x = 0;
  let y = 0;
  for (let index = 0; index < ring.length; index += 2) {
    x += ring[index] ?? 0;
    y += ring[index + 1] ?? 0;
    path.lineTo(x, y);
    points.push(new Point(x, y));
  }
  return { path, bounds: new Bounds(points) };
}

/** Draws map tiles from the embedded country outlines. */
export class LandLayer extends GridLayer {
  constructor(private readonly colors: MapTheme['colors']) {
    super({ maxZoom: MAX_WORLD_ZOOM, tileSize: TILE_SIZE });
  }

  protected override createTile({ x, y, z: zoom }: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    const pixelRatio = Math.min(2, window.devicePixelRatio);
    canvas.width = canvas.height = TILE_SIZE * pixelRatio;
    const context = canvas.getContext('2d');
    if (!context) return canvas;

    const tileSpan = WORLD_SIZE / 2 ** zoom;
    const scale = canvas.width / tileSpan;
    context.fillStyle = this.colors.land;
    context.strokeStyle = this.colors.line;
    context.lineWidth = (1.25 * pixelRatio) / scale;
    context.lineJoin = 'round';

    outlines ??= getWorldData().rings.map(decodeOutline);
    // An outline that crosses the antimeridian extends past the edge of the world.
    for (const worldOffset of [0, -WORLD_SIZE, WORLD_SIZE]) {
      const left = x * tileSpan + worldOffset;
      const top = y * tileSpan;
      const tileBounds = new Bounds([left, top], [left + tileSpan, top + tileSpan]);
      context.setTransform(scale, 0, 0, scale, -left * scale, -top * scale);
      for (const { path, bounds } of outlines) {
        if (!bounds.intersects(tileBounds)) continue;
        context.fill(path);
        context.stroke(path);
      }
    }
    return canvas;
  }
}
