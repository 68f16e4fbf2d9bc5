import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildTownList } from './buildMapData';
import { buildMapPage } from './buildMapPage';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/map');

const assets = { 'page.html': buildMapPage(), 'towns.tsv': buildTownList() };
for (const [fileName, content] of Object.entries(assets)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
  console.log(`${fileName}: ${Buffer.byteLength(content)} bytes`);
}
