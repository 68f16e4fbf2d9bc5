import path from 'node:path';

import { buildSync } from 'esbuild';
import type { Page } from 'playwright-core';

let auditScript: string | undefined;

/** Runs the checks in audit/ inside the page, and returns one line for each failure. */
export function listAccessibilityProblems(page: Page): Promise<string[]> {
  auditScript ??= buildSync({
    entryPoints: [path.join(__dirname, 'audit', 'index.ts')],
    bundle: true,
    write: false,
    globalName: 'audit',
  }).outputFiles[0]?.text;
  return page.evaluate(`(() => { ${auditScript ?? ''}; return audit.auditDocument(); })()`);
}
