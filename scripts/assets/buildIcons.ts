import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import {
  BACKGROUND,
  COLOR_MARK,
  roundCorners,
  scaleFromCenter,
  SILHOUETTE_MARK,
  toSvg,
} from './iconArt';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/icons');

/** Android launchers may crop all but a centred circle of 66/108 of an adaptive icon. */
const ADAPTIVE_SCALE = 0.66;
/** Android crops the splash image to a circle, which must contain the tile's corners. */
const SPLASH_SCALE = 0.78;

const ICONS = [
  { name: 'icon', size: 1024, art: BACKGROUND + COLOR_MARK },
  { name: 'adaptive-foreground', size: 432, art: scaleFromCenter(COLOR_MARK, ADAPTIVE_SCALE) },
  { name: 'adaptive-monochrome', size: 432, art: scaleFromCenter(SILHOUETTE_MARK, ADAPTIVE_SCALE) },
  { name: 'notification', size: 96, art: scaleFromCenter(SILHOUETTE_MARK, 1.3) },
  {
    name: 'splash',
    size: 640,
    art: scaleFromCenter(roundCorners(BACKGROUND + COLOR_MARK), SPLASH_SCALE),
  },
];

for (const { name, size, art } of ICONS) {
  const image = new Resvg(toSvg(art, size), { font: { loadSystemFonts: false } }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), image.asPng());
}
