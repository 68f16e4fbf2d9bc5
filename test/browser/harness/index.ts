import type { Browser } from 'playwright-core';

import { launchBrowser } from '@/scripts/preview/browser';
import { createPreviewPage, type PreviewPage, type PreviewQuery } from '@/scripts/preview/page';
import { getVariant } from '@/scripts/preview/variants';

let browser: Browser;
const openPreviews: PreviewPage[] = [];

beforeAll(async () => {
  browser = await launchBrowser();
});

afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  expect(openPreviews.splice(0).flatMap((preview) => preview.problems)).toEqual([]);
});

afterAll(() => browser.close());

/** A blank emulated phone. The caller checks its `problems`. */
export function createPreview(variantName = 'light-390') {
  return createPreviewPage(browser, process.env.PREVIEW_URL, getVariant(variantName));
}

/** Opens a fresh install. A console warning or a request to another host fails the test. */
export async function openApp(route = '/', query: PreviewQuery = {}, variantName?: string) {
  const preview = await createPreview(variantName);
  openPreviews.push(preview);
  await preview.open(route, query);
  return preview.page;
}
