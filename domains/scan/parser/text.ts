import { distance } from 'fastest-levenshtein';

// Explicit ranges, because Babel expands each `\p{L}` into kilobytes of bytecode.
export const CJK_RANGES = '\\u3040-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af';
export const ALPHABET_RANGES = 'A-Za-zÀ-ÖØ-öø-ɏ\\u0370-\\u052f\\u0900-\\u0963\\u1e00-\\u1eff';

const CJK_CHARACTER = new RegExp(`[${CJK_RANGES}]`);
const NON_LETTERS = new RegExp(`[^${ALPHABET_RANGES}${CJK_RANGES}]`, 'g');
const NON_ALPHANUMERICS = new RegExp(`[^0-9${ALPHABET_RANGES}${CJK_RANGES}]`, 'g');

export function hasCjk(text: string): boolean {
  return CJK_CHARACTER.test(text);
}

export function countLetters(text: string): number {
  return text.replace(NON_LETTERS, '').length;
}

/** Removes Latin accents, which recognition often loses. */
export function removeAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/** Keeps lowercase letters without accents and digits, for comparison. */
export function foldText(text: string): string {
  return removeAccents(text).toLowerCase().replace(NON_ALPHANUMERICS, '');
}

/** From 0 (nothing in common) to 1 (equal after `foldText`). */
export function getSimilarity(first: string, second: string): number {
  const [left, right] = [foldText(first), foldText(second)];
  return 1 - distance(left, right) / Math.max(left.length, right.length, 1);
}

/** The printed width of `text`, in units of one average Latin character. */
export function estimateWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    if (hasCjk(character)) width += 2;
    else width += /[ .,:;|il()]/.test(character) ? 0.55 : 1;
  }
  return width;
}
