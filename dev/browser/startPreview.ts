import type { Services } from '@/core/services';

import { simulateFontScale, simulateInsets } from './display';
import { readPreviewOptions } from './options';
import { createBrowserServices } from './services';

/** Prepares the page as the query parameters ask, and returns the browser's stand-ins. */
export function startPreview(): Services {
  const options = readPreviewOptions();
  const [topInset = 0, bottomInset = 0] = options.insets;
  simulateInsets(topInset, bottomInset);
  if (options.fontScale !== 1) simulateFontScale(options.fontScale);

  const services = createBrowserServices(options);
  // For the console and browser tests, as in `termbell.notifier.listPending()`.
  Object.assign(window, { termbell: services });
  return services;
}
