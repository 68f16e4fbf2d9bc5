const MINOR_WORDS = new Set(
  'a an and for in of on the to with & - – und der die das für zur de des du et la le en y e и в'.split(
    ' ',
  ),
);
const VOWELS = 'aeiouyàáâãäåæèéêëìíîïòóôõöøùúûüаеёиоуыэюя';
const SYLLABLE = new RegExp(`[${VOWELS}]+[^${VOWELS}]+(?=[${VOWELS}])`, 'gi');
/** Up to the first consonant after a vowel, for a word whose first syllable is too long. */
const WORD_ONSET = new RegExp(`^[^${VOWELS}]*[${VOWELS}]+[^${VOWELS}]`, 'i');
const PREFIX = /^(astro|bio|electro|geo|intro|macro|micro|neuro|photo|thermo)/i;
const LETTERS_ONLY = /^[a-zà-öø-ɏа-яё]+$/i;
/** A level or a code, such as "II" or "101", tells two courses apart and is kept whole. */
const LEVEL = /^[IVX]+$|\d/;

const MIN_STEM_LENGTH = 3;
const MIN_OMITTED_LENGTH = 3;
const MAX_WHOLE_WORD_LENGTH = 5;
const MAX_WHOLE_NAME_LENGTH = 8;
const MAX_INITIAL_COUNT = 5;

/** The words of `name` without articles, conjunctions and prepositions. */
export function listMajorWords(name: string): string[] {
  const words = name.split(/[\s,:;]+/).filter(Boolean);
  // A capital letter on its own is a level, as in "Physics A".
  const majorWords = words.filter(
    (word) => /^[A-Z]$/.test(word) || !MINOR_WORDS.has(word.toLowerCase()),
  );
  return majorWords.length > 0 ? majorWords : words;
}

/** The ways to shorten `word` at the end of a syllable, shortest first: "Prob" and "Probab". */
export function listWordStems(word: string): string[] {
  if (!LETTERS_ONLY.test(word)) return [];
  const prefix = PREFIX.exec(word)?.[0] ?? '';
  const rest = word.slice(prefix.length);
  const syllableStems = [...rest.matchAll(SYLLABLE)]
    .map((match) => rest.slice(0, match.index + match[0].length).replace(/(.)\1$/, '$1'))
    .filter(({ length }) => length >= MIN_STEM_LENGTH)
    .map((stem) => prefix + stem);
  const isUseful = ({ length }: string) =>
    length >= MIN_STEM_LENGTH && word.length - length >= MIN_OMITTED_LENGTH;
  const stems = [prefix, ...syllableStems].filter(isUseful);
  return stems.length > 0 ? stems : [WORD_ONSET.exec(word)?.[0] ?? ''].filter(isUseful);
}

/** "DSA" for "Data Structures and Algorithms", and "OC II" for "Organic Chemistry II". */
export function getInitials(name: string): string {
  const words = listMajorWords(name);
  const initials = words
    .filter((word) => !LEVEL.test(word))
    .map((word) => /[a-zà-öø-ɏа-яё]/i.exec(word)?.[0].toUpperCase() ?? '')
    .slice(0, MAX_INITIAL_COUNT)
    .join('');
  if (!initials) return name;
  return [initials, ...words.filter((word) => LEVEL.test(word)).slice(0, 1)].join(' ');
}

/** The short name of a course that has none of its own: "Lin Alg", "Span II" or "DSA". */
export function abbreviateName(name: string): string {
  const trimmedName = name.trim();
  if (trimmedName.length <= MAX_WHOLE_NAME_LENGTH) return trimmedName;
  const words = listMajorWords(trimmedName);
  if (words.filter((word) => !LEVEL.test(word)).length > 2) return getInitials(trimmedName);
  return words
    .map((word) => (word.length > MAX_WHOLE_WORD_LENGTH ? (listWordStems(word)[0] ?? word) : word))
    .join(' ');
}
