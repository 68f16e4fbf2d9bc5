import { findClockTimes } from '../clockTimes';
import { countLetters } from '../text';

const MAX_PERIOD_NUMBER = 30;
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII'];
const CHINESE_DIGITS = '一二三四五六七八九';

const PERIOD_WORDS =
  /period[oe]?|lesson|lecture|hour|hora|slot|block|class|stunde|std|uur|tiet|tiết|jam(?: ke)?|ders|aula|ora|第|大?[节節]|時限目?|時間目|[时時]限|限目?|교시|講時?|校時|^[a-z](?=[ .-]?\d)/gi;
const NUMBER_OR_RANGE = /^(\d{1,2})(?:st|nd|rd|th|[ºª°])?(?: ?[-~,、/.] ?(\d{1,2}))?$/i;

/** The label of one period, or of a group of periods such as "1-2". */
export interface PeriodNumber {
  first: number;
  last: number;
  /** The label has a word such as "Period", so it cannot be a bare hour. */
  isExplicit: boolean;
}

function convertChineseNumerals(text: string): string {
  const readDigit = (digit = '') => (digit ? CHINESE_DIGITS.indexOf(digit) + 1 : 0);
  return text
    .replace(/十([一二三四五六七八九])?/g, (_, unit?: string) => `${10 + readDigit(unit)},`)
    .replace(/[一二三四五六七八九]/g, (digit) => `${readDigit(digit)},`)
    .replace(/,(?!\d)/g, '');
}

export function parsePeriodNumber(text: string): PeriodNumber | null {
  const withoutWords = text.replace(PERIOD_WORDS, '');
  const numeral = convertChineseNumerals(withoutWords).replace(
    /^[ .:()[\]|-]+|[ .:()[\]|-]+$/g,
    '',
  );
  const romanValue = ROMAN_NUMERALS.indexOf(numeral.replace(/l/g, 'I')) + 1;
  const match = NUMBER_OR_RANGE.exec(romanValue > 0 ? String(romanValue) : numeral);
  if (!match) return null;
  const [first, last] = [Number(match[1]), Number(match[2] ?? match[1])];
  if (last > MAX_PERIOD_NUMBER || last < first || last - first > 3) return null;
  return { first, last, isExplicit: withoutWords !== text || romanValue > 1 };
}

export function removeClockTimes(text: string): string {
  return findClockTimes(text).reduceRight(
    (rest, { startIndex, endIndex }) => `${rest.slice(0, startIndex)} ${rest.slice(endIndex)}`,
    text,
  );
}

/** Whether `text` is only a period number, times, or both. */
export function isAxisLabel(text: string): boolean {
  const rest = removeClockTimes(text);
  return parsePeriodNumber(rest) !== null || (rest !== text && countLetters(rest) <= 2);
}
