import { distance } from 'fastest-levenshtein';

import type { RecognizedLine } from '@/core/services/textRecognizer';

import { sliceLine } from '../picture/sheet';
import { ALPHABET_RANGES, CJK_RANGES, foldText, hasCjk } from '../text';
import weekdayNames from './weekdayNames.json';

/** How strongly each kind of spelling suggests a weekday. */
const WEIGHTS = { long: 1, short: 0.9, misspelled: 0.8, prefix: 0.7, cjkLetter: 0.9, letter: 0.4 };
const MIN_MISSPELLED_LENGTH = 5;
const MAX_OTHER_WORD_COUNT = 2;
const MAX_CJK_NAME_LENGTH = 3;
const WORD = new RegExp(`[${CJK_RANGES}]+|[${ALPHABET_RANGES}]+`, 'g');

interface Meaning {
  locale: string;
  weekday: number;
  weight: number;
}

export type WeekdayWord = Meaning & RecognizedLine;

interface Dictionary {
  meaningsByName: Map<string, Meaning[]>;
  longNames: { name: string; meaning: Meaning }[];
}

function buildDictionary(): Dictionary {
  const result: Dictionary = { meaningsByName: new Map(), longNames: [] };
  for (const { locale, long, short, narrow } of weekdayNames) {
    const add = (name: string, index: number, weight: number) => {
      const meanings = result.meaningsByName.get(name) ?? [];
      if (meanings.some((other) => other.locale === locale && other.weekday === index + 1)) return;
      const letterWeight = hasCjk(name) ? WEIGHTS.cjkLetter : WEIGHTS.letter;
      meanings.push({
        locale,
        weekday: index + 1,
        weight: name.length > 1 ? weight : letterWeight,
      });
      result.meaningsByName.set(name, meanings);
    };
    const [longNames, shortNames, narrowNames] = [long, short, narrow].map((names) =>
      names.split('|').map(foldText),
    );
    longNames?.forEach((name, index) => add(name, index, WEIGHTS.long));
    shortNames?.forEach((name, index) => add(name, index, WEIGHTS.short));
    narrowNames?.forEach((name, index) => add(name, index, WEIGHTS.prefix));
    longNames?.forEach((name, index) => {
      const meaning = { locale, weekday: index + 1, weight: WEIGHTS.misspelled };
      result.longNames.push({ name, meaning });
      // The prefix of a Chinese name, 星期, is the same for every day.
      if (locale.startsWith('zh')) return;
      for (let length = 2; length < name.length; length++) {
        add(name.slice(0, length), index, WEIGHTS.prefix);
      }
    });
  }
  return result;
}

let cachedDictionary: Dictionary | undefined;

function findMeanings(word: string): Meaning[] {
  const { meaningsByName, longNames } = (cachedDictionary ??= buildDictionary());
  const folded = foldText(word);
  const meanings = meaningsByName.get(folded);
  if (meanings || folded.length < MIN_MISSPELLED_LENGTH) return meanings ?? [];
  const maxDistance = folded.length >= 8 ? 2 : 1;
  return longNames
    .filter(
      ({ name }) =>
        Math.abs(name.length - folded.length) <= 1 &&
        (name[0] === folded[0] || name[1] === folded[1]) &&
        distance(name, folded) <= maxDistance,
    )
    .map(({ meaning }) => meaning);
}

/** Splits a run of CJK characters into weekday names, or leaves it whole if it is anything else. */
function splitCjkRun(run: string): string[] {
  const names: string[] = [];
  for (let index = 0; index < run.length;) {
    let name = run.slice(index, index + MAX_CJK_NAME_LENGTH);
    while (name !== '' && findMeanings(name).length === 0) name = name.slice(0, -1);
    if (name === '') return [run];
    names.push(name);
    index += name.length;
  }
  return names;
}

function listWords(text: string): { word: string; index: number }[] {
  return [...text.matchAll(WORD)].flatMap((match) => {
    const isDateUnit = /^[月日월일]$/.test(match[0]) && /\d/.test(text.charAt(match.index - 1));
    if (isDateUnit) return [];
    // Recognition drops spaces, as in "MonTueWed".
    const words = hasCjk(match[0])
      ? splitCjkRun(match[0])
      : match[0].replace(/([a-z]|DAY)([A-Z])/g, '$1 $2').split(' ');
    return words.map((word, wordIndex) => ({
      word,
      index: match.index + words.slice(0, wordIndex).join('').length,
    }));
  });
}

/** Lists every reading of the words in `line` as a weekday, in any language. */
export function findWeekdayWords(line: RecognizedLine): WeekdayWord[] {
  // Vietnamese names have two words, or a word and a digit.
  const lineMeanings = /[ \d]/.test(line.text) ? findMeanings(line.text) : [];
  if (lineMeanings.some(({ locale }) => locale === 'vi')) {
    return lineMeanings.map((meaning) => ({ ...line, ...meaning }));
  }
  const words = listWords(line.text).map((word) => ({
    ...word,
    meanings: findMeanings(word.word),
  }));
  // A single letter beside other text is an initial or part of a room code.
  const hasOnlyLetters = words.every(({ word }) => word.length === 1) && !/\d{3}/.test(line.text);
  const matches = words.filter(
    ({ word, meanings }) =>
      meanings.length > 0 && (word.length > 1 || hasCjk(word) || hasOnlyLetters),
  );
  if (words.length - matches.length > Math.max(MAX_OTHER_WORD_COUNT, matches.length)) return [];
  return matches.flatMap(({ word, index, meanings }) => {
    const part = matches.length === 1 ? line : sliceLine(line, index, index + word.length);
    return meanings.map((meaning) => ({ ...part, ...meaning }));
  });
}
