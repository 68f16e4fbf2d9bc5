import type { Page } from 'playwright-core';

/** Presses the first button whose name contains or matches `name`. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}
