/** The world is a square of this many units on each side, in the Web Mercator projection. */
export const WORLD_SIZE = 2 ** 16;

/** The data that the build script embeds in the page. */
export interface WorldData {
  /** Country outlines: alternating x and y, each relative to the previous point. */
  rings: number[][];
  /** Largest first. */
  towns: [name: string, lat: number, lng: number][];
}

let worldData: WorldData | undefined;

/** Parses on first use, which the campus view never reaches. */
export function getWorldData(): WorldData {
  worldData ??= JSON.parse(document.getElementById('world-data')?.textContent ?? '') as WorldData;
  return worldData;
}
