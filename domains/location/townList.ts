import { foldText } from '@/core/foldText';
import type { Coordinates } from '@/core/services/deviceLocation';

export interface Town extends Coordinates {
  name: string;
  /** The country, after the state where the name alone is ambiguous: "MA, United States". */
  region: string;
}

const MAX_RESULT_COUNT = 8;
/** Bounds the work for a query such as "s, nowhere". */
const MAX_CANDIDATE_COUNT = 400;

/** Makes "St. John's", "saint johns" and "St John’s" equal. */
export function createSearchKey(text: string): string {
  return foldText(text)
    .replace(/['`ʻ.]/g, '')
    .replace(/[\s\-–/()]+/g, ' ')
    .replace(/\bsaint /g, 'st ')
    .trim();
}

/**
 * Writes one tab-separated line per town, in the given order, which is the order of results.
 * Each line starts with its search key, so that a search scans the text with `indexOf` and
 * nothing has to be parsed or indexed when the list is loaded.
 */
export function serializeTownList(towns: Town[]): string {
  const lines = towns.map(({ name, region, lat, lng }) =>
    [createSearchKey(name), name, region, lat, lng].join('\t'),
  );
  return `\n${lines.join('\n')}\n`;
}

/**
 * Lists towns whose name equals the query, then starts with it, then has a word that does.
 * Text after a comma narrows the region: "Cambridge, MA".
 */
export function searchTowns(townList: string, query: string): Town[] {
  const [nameKey = '', regionKey = ''] = query.split(',').map(createSearchKey);
  if (nameKey === '') return [];

  const towns: Town[] = [];
  const visitedLineStarts = new Set<number>();
  for (const needle of [`\n${nameKey}\t`, `\n${nameKey}`, ` ${nameKey}`]) {
    let matchIndex = townList.indexOf(needle);
    while (matchIndex !== -1) {
      const lineStart = townList.lastIndexOf('\n', matchIndex) + 1;
      const lineEnd = townList.indexOf('\n', lineStart);
      const isInKey = matchIndex < townList.indexOf('\t', lineStart);
      if (isInKey && !visitedLineStarts.has(lineStart)) {
        visitedLineStarts.add(lineStart);
        const town = parseLine(townList.slice(lineStart, lineEnd));
        if (` ${createSearchKey(town.region)}`.includes(` ${regionKey}`)) towns.push(town);
        if (towns.length === MAX_RESULT_COUNT) return towns;
        if (visitedLineStarts.size === MAX_CANDIDATE_COUNT) return towns;
      }
      matchIndex = townList.indexOf(needle, lineEnd);
    }
  }
  return towns;
}

function parseLine(line: string): Town {
  const [, name = '', region = '', lat, lng] = line.split('\t');
  return { name, region, lat: Number(lat), lng: Number(lng) };
}
