import { groupBy } from '@/core/collections';

import { findBestChain, sortBy, type Chain } from '../collections';
import type { Picture } from '../picture/picture';
import { orientLine, type Line, type Orientation } from '../picture/sheet';
import { getCenter, getOverlap } from '../span';
import { findWeekdayWords, type WeekdayWord } from './weekdayWords';

const MAX_WORDS_PER_LOCALE = 80;
const MAX_DAY_STEP = 3;
const SKIPPED_DAY_PENALTY = 0.25;
/** The score for spanning the whole picture, which ranks a table above a mini calendar. */
const EXTENT_BONUS = 2;
/** Two names, three unusual abbreviations or five single letters. */
const MIN_WEIGHT = 1.75;
const MAX_CANDIDATE_COUNT = 3;

export type WeekdayHeader = Line & { weekday: number; weight: number };

/** Aligned weekday names in calendar order, which may head a timetable. */
export interface HeaderCandidate {
  orientation: Orientation;
  headers: WeekdayHeader[];
  score: number;
}

export function countWeekdaySteps(fromWeekday: number, toWeekday: number): number {
  return (toWeekday - fromWeekday + 7) % 7;
}

function findHeaderChain(
  words: readonly WeekdayWord[],
  orientation: Orientation,
  pictureSize: number,
): Chain<WeekdayHeader> {
  const headers = sortBy(words, ({ weight }) => -weight)
    .slice(0, MAX_WORDS_PER_LOCALE)
    .map((word) => ({ ...word, ...orientLine(word, orientation) }));
  return findBestChain<WeekdayHeader>(
    sortBy(headers, ({ across }) => getCenter(across)),
    ({ weight }) => weight,
    (previous, header, first) => {
      const step = countWeekdaySteps(previous.weekday, header.weekday);
      if (step === 0 || step > MAX_DAY_STEP) return null;
      if (countWeekdaySteps(first.weekday, previous.weekday) + step >= 7) return null;
      const isAligned = getOverlap(previous.along, header.along) > 0;
      if (!isAligned || getOverlap(previous.across, header.across) > 1) return null;
      const gap = getCenter(header.across) - getCenter(previous.across);
      return (EXTENT_BONUS * gap) / pictureSize - SKIPPED_DAY_PENALTY * (step - 1);
    },
  );
}

/** Returns the most likely candidates first. Each uses the names of one language. */
export function findHeaderCandidates({ bitmap, lines }: Picture): HeaderCandidate[] {
  const wordsByLocale = groupBy(lines.flatMap(findWeekdayWords), ({ locale }) => locale);
  const sizes = [
    ['daysAsColumns', bitmap.width],
    ['daysAsRows', bitmap.height],
  ] as const;
  const chains = [...wordsByLocale.values()]
    .flatMap((words) =>
      sizes.map(([orientation, size]) => ({
        orientation,
        ...findHeaderChain(words, orientation, size),
      })),
    )
    .filter(({ items }) => items.reduce((total, { weight }) => total + weight, 0) >= MIN_WEIGHT);

  const candidates: HeaderCandidate[] = [];
  for (const { orientation, items, score } of sortBy(chains, (chain) => -chain.score)) {
    // Related languages read the same words; only the best reading is kept.
    const usedBoxes = candidates.flatMap(({ headers }) => headers.map(({ box }) => box));
    if (!items.some(({ box }) => usedBoxes.includes(box))) {
      candidates.push({ orientation, headers: items, score });
    }
  }
  return candidates.slice(0, MAX_CANDIDATE_COUNT);
}
