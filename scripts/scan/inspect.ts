// Usage: npm run --silent scan:inspect -- DIRECTORY...
// Prints one JSON array with the drafts and periods that the parser reads from each directory.
import { parseTimetableImage } from '@/domains/scan/parser';

import { loadScanInput } from './loadScanInput';

async function inspectDirectories(directories: string[]): Promise<void> {
  if (directories.length === 0) throw new Error('Usage: npm run scan:inspect -- DIRECTORY...');
  const entries = [];
  for (const directory of directories) {
    const result = parseTimetableImage(await loadScanInput(directory));
    const { drafts, periods } = result.kind === 'table' ? result : { drafts: [], periods: [] };
    entries.push({ drafts, periods });
  }
  console.log(JSON.stringify(entries, null, 2));
}

inspectDirectories(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
