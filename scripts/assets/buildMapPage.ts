import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { buildWorldData } from './buildMapData';

const SOURCE_DIRECTORY = path.join(__dirname, '../../map-page');

function bundleFile(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(SOURCE_DIRECTORY, fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16', 'chrome90'],
    // Leaflet's style sheet has images for controls that the page does not use.
    loader: { '.woff2': 'dataurl', '.png': 'empty' },
  });
  return outputFiles.map((file) => file.text).join('');
}

function getHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

/** Returns the page with its script, style, font and data inlined: it may load nothing. */
export function buildMapPage(): string {
  const script = bundleFile('main.ts');
  const style = bundleFile('style.css');
  const data = JSON.stringify(buildWorldData()).replaceAll('<', '\\u003c');
  const policy = [
    "default-src 'none'",
    `script-src ${getHashSource(script)}`,
    `style-src ${getHashSource(style)}`,
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

  return readFileSync(path.join(SOURCE_DIRECTORY, 'index.html'), 'utf8')
    .replace('{{policy}}', () => policy)
    .replace('<!-- {{style}} -->', () => `<style>${style}</style>`)
    .replace(
      '<!-- {{data}} -->',
      () => `<script id="world-data" type="application/json">${data}</script>`,
    )
    .replace('<!-- {{script}} -->', () => `<script>${script}</script>`);
}
