import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { listAccessibilityProblems } from '../preview/accessibility';
import { launchBrowser } from '../preview/browser';
import { createPreviewPage } from '../preview/page';
import { startPreviewServer } from '../preview/server';
import { getVariant, QUICK_VARIANT_NAMES, type Variant, VARIANTS } from '../preview/variants';
import { writeContactSheets } from './contactSheet';
import {
  enterState,
  getStatesPath,
  listFeatures,
  listUnexpectedProblems,
  type ScreenState,
} from './state';

const OUTPUT_DIRECTORY = path.resolve('screenshots');

const { values: options } = parseArgs({
  options: {
    feature: { type: 'string' },
    name: { type: 'string', default: '' },
    variant: { type: 'string' },
    quick: { type: 'boolean' },
    url: { type: 'string' },
  },
});

function loadStates(feature: string): ScreenState[] {
  const { states } = createRequire(__filename)(getStatesPath(feature)) as { states: ScreenState[] };
  return states.filter((state) => new RegExp(options.name).test(state.name));
}

/** Writes the screenshot even if a step fails, and returns the state's problems. */
async function captureState(
  browser: Browser,
  baseUrl: string,
  state: ScreenState,
  variant: Variant,
  imagePath: string,
): Promise<string[]> {
  const preview = await createPreviewPage(browser, baseUrl, variant);
  const problems = await enterState(preview, state)
    .then(() => listAccessibilityProblems(preview.page))
    .catch((error: unknown) => [`failed: ${String(error)}`]);
  await preview.page.screenshot({ path: imagePath, timeout: 60_000 });
  await preview.page.context().close();
  return [...problems, ...listUnexpectedProblems(preview, state)];
}

async function captureFeature(
  browser: Browser,
  baseUrl: string,
  feature: string,
  variant: Variant,
) {
  const imagePaths: string[] = [];
  for (const state of loadStates(feature)) {
    const imagePath = path.join(OUTPUT_DIRECTORY, feature, variant.name, `${state.name}.png`);
    const problems = await captureState(browser, baseUrl, state, variant, imagePath);
    imagePaths.push(imagePath);
    console.log(`${problems.length > 0 ? '✗' : '✓'} ${feature}/${variant.name}/${state.name}`);
    for (const problem of problems) console.log(`    ${problem.slice(0, 1000)}`);
    if (problems.length > 0) process.exitCode = 1;
  }
  const pathPrefix = path.join(OUTPUT_DIRECTORY, 'sheets', `${feature}-${variant.name}`);
  for (const sheetPath of await writeContactSheets(browser, imagePaths, variant, pathPrefix)) {
    console.log(`Contact sheet: ${sheetPath}`);
  }
}

async function writeScreenshots() {
  const variantNames = options.quick ? QUICK_VARIANT_NAMES : options.variant?.split(',');
  const variants = variantNames?.map(getVariant) ?? VARIANTS;
  const server = options.url ? { url: options.url, close: null } : await startPreviewServer();
  const browser = await launchBrowser();
  try {
    for (const feature of options.feature?.split(',') ?? listFeatures()) {
      for (const variant of variants) await captureFeature(browser, server.url, feature, variant);
    }
  } finally {
    await browser.close();
    server.close?.();
  }
}

void writeScreenshots();
