/** Characters that Unicode does not decompose into a base letter and an accent. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEABLE = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

// Latin, Greek and Cyrillic accents, Hebrew points, and Arabic vowel marks with the tatweel. The
// marks of kana, Indic scripts and Thai change the letter, so they are not listed.
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]|\u0640/g;

/** The decomposed forms of й, ў and ї, which are letters of their own. */
const CYRILLIC_LETTERS = /[иу]\u0306|і\u0308/g;

const PRINTABLE_ASCII = /^[ -~]*$/;

/** Removes the differences of case, accent, width and spacing that a search ignores. */
export function foldText(text: string): string {
  const spaced = text.replace(/\s+/g, ' ');
  // On Hermes, each `normalize` call crosses into platform code.
  if (PRINTABLE_ASCII.test(spaced)) return spaced.toLowerCase();
  return spaced
    .normalize('NFKD')
    .toLowerCase()
    .replace(CYRILLIC_LETTERS, (letter) => letter.normalize('NFC'))
    .replace(ACCENTS, '')
    .replace(REPLACEABLE, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}
