/** Returns 0 for an empty list. */
export function getQuantile(values: readonly number[], quantile: number): number {
  const sorted = Float64Array.from(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(sorted.length * quantile))] ?? 0;
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The share of `items` that satisfy `predicate`, or 0 for an empty list. */
export function getShare<T>(items: readonly T[], predicate: (item: T) => boolean): number {
  return items.filter(predicate).length / Math.max(items.length, 1);
}

export function sortBy<T>(items: readonly T[], getKey: (item: T) => number): T[] {
  return [...items].sort((first, second) => getKey(first) - getKey(second));
}

/** Returns the first item with the highest score. */
export function findBest<T>(items: readonly T[], getScore: (item: T) => number): T | undefined {
  let best: T | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) [best, bestScore] = [item, score];
  }
  return best;
}

export function listAdjacentPairs<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index] as T, item]);
}

export type Run<T> = [T, ...T[]];

export function getLast<T>(run: Run<T>): T {
  return run[run.length - 1] as T;
}

/** Splits `items` into runs of neighbors. An item joins the current run if `isJoined` holds. */
export function groupRuns<T>(
  items: readonly T[],
  isJoined: (previous: T, item: T, run: Run<T>) => boolean,
): Run<T>[] {
  const runs: Run<T>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && isJoined(getLast(run), item, run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

export interface Chain<T> {
  items: T[];
  score: number;
}

/**
 * Finds the subsequence of `items` with the highest total of item scores and link scores.
 * `getLinkScore` returns null where `item` cannot follow `previous` in a chain that begins at `first`.
 */
export function findBestChain<T>(
  items: readonly T[],
  getItemScore: (item: T) => number,
  getLinkScore: (previous: T, item: T, first: T) => number | null,
): Chain<T> {
  const chains: (Chain<T> & { first: T; last: T })[] = [];
  for (const item of items) {
    let prefix: Chain<T> = { items: [], score: 0 };
    for (const chain of chains) {
      const linkScore = getLinkScore(chain.last, item, chain.first);
      if (linkScore !== null && chain.score + linkScore > prefix.score) {
        prefix = { items: chain.items, score: chain.score + linkScore };
      }
    }
    chains.push({
      items: [...prefix.items, item],
      score: prefix.score + getItemScore(item),
      first: prefix.items[0] ?? item,
      last: item,
    });
  }
  return findBest(chains, (chain) => chain.score) ?? { items: [], score: 0 };
}
