import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import type { Variant } from '../preview/variants';

const STATES_PER_SHEET = 5;
const GAP = 12;

function renderFigure(imagePath: string, width: number): string {
  const source = `data:image/png;base64,${readFileSync(imagePath, 'base64')}`;
  return `<div>${path.parse(imagePath).name}<img width="${width}" src="${source}"></div>`;
}

/** Writes the screenshots side by side to `<pathPrefix>-1.png` and so on; returns those paths. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  { width }: Variant,
  pathPrefix: string,
): Promise<string[]> {
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let start = 0; start < imagePaths.length; start += STATES_PER_SHEET) {
    const figures = imagePaths
      .slice(start, start + STATES_PER_SHEET)
      .map((imagePath) => renderFigure(imagePath, width));
    await page.setViewportSize({ width: figures.length * (width + GAP) + GAP, height: 100 });
    await page.setContent(`<style>
      body { display: flex; gap: ${GAP}px; margin: ${GAP}px; background: #555; }
      div { display: grid; color: white; font: 15px/24px sans-serif; }
    </style>${figures.join('')}`);
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.screenshot({ path: sheetPath, fullPage: true });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
