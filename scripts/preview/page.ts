import type { Browser, Page } from 'playwright-core';

import type { Variant } from './variants';

/** The preview's query parameters. Objects are sent as JSON. */
export type PreviewQuery = Record<string, string | number | boolean | object>;

export interface PreviewPage {
  page: Page;
  /** Console warnings, uncaught errors and requests to other hosts, as they occur. */
  problems: string[];
  /** Loads `route` and waits until the app has drawn it. */
  open: (route: string, query?: PreviewQuery) => Promise<void>;
}

/** A Wednesday in week 2 of the typical sample, during a class. */
const DEFAULT_NOW = '2027-01-13T10:30';
const LOAD_TIMEOUT_MS = 180_000;
const ACTION_TIMEOUT_MS = 15_000;

/** Resolves when the document has not changed for 400 ms, or after 5 s of constant change. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((resolve) => {
      let idleTimer = setTimeout(resolve, 400);
      setTimeout(resolve, 5000);
      new MutationObserver(() => {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(resolve, 400);
      }).observe(document.body, { attributes: true, childList: true, subtree: true });
    });
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
  });
}

function collectProblems(page: Page, baseUrl: string): string[] {
  const problems: string[] = [];
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) problems.push(`console: ${message.text()}`);
  });
  page.on('pageerror', (error) => problems.push(`uncaught: ${error.stack ?? error.message}`));
  page.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && new URL(url).host !== new URL(baseUrl).host) {
      problems.push(`request to another host: ${url}`);
    }
  });
  return problems;
}

/** Rejects with Metro's message if it cannot build the bundle; otherwise never settles. */
function watchBundleErrors(page: Page): Promise<never> {
  return new Promise((_resolve, reject) => {
    page.on('response', (response) => {
      if (response.ok() || !response.url().includes('.bundle')) return;
      // Chromium withholds the body of a script that it refuses to run.
      fetch(response.url())
        .then((retry) => retry.text())
        .then((text) => {
          reject(new Error(`The bundle did not build: ${text.slice(0, 1500)}`));
        }, reject);
    });
  });
}

/** Creates an emulated phone with empty storage. Close it with `page.context().close()`. */
export async function createPreviewPage(
  browser: Browser,
  baseUrl: string,
  variant: Variant,
): Promise<PreviewPage> {
  const { width, height, colorScheme, fontScale, insets } = variant;
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    colorScheme,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  // Answering Metro's sockets here keeps an edit to the source from reloading the page.
  await context.routeWebSocket(/./, () => undefined);
  const page = await context.newPage();

  async function loadUrl(url: URL) {
    await page.goto(url.href);
    await page.waitForFunction(() => document.body.innerText.trim(), null, { timeout: 60_000 });
    await waitUntilIdle(page);
  }

  async function openRoute(route: string, query: PreviewQuery = {}) {
    const url = new URL(route, baseUrl);
    const parameters: PreviewQuery = { now: DEFAULT_NOW, fontScale, insets, ...query };
    for (const [name, value] of Object.entries(parameters)) {
      url.searchParams.set(name, typeof value === 'string' ? value : JSON.stringify(value));
    }
    await Promise.race([watchBundleErrors(page), loadUrl(url)]);
  }

  return { page, problems: collectProblems(page, baseUrl), open: openRoute };
}
