// Writes the weekday names that the scan parser recognizes, from the CLDR data in Node's Intl.
// A generated table gives every phone the same names, whatever locale data it ships.
import { writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'domains/scan/parser/weekdays/weekdayNames.json';

/** Common languages in the scripts that the text recognizer reads. */
const LOCALES =
  'en de fr es pt it nl pl cs sk sl hr hu ro tr sv da nb fi et lv lt ca id ms fil vi sw hi mr ne zh zh-Hant ja ko';

const MONDAY = Date.UTC(2024, 0, 1);
const DAY_MS = 86_400_000;

function listNames(locale: string, weekday: 'long' | 'short' | 'narrow'): string {
  const format = new Intl.DateTimeFormat(locale, { weekday, timeZone: 'UTC' });
  return Array.from({ length: 7 }, (_, index) => format.format(MONDAY + index * DAY_MS)).join('|');
}

const table = LOCALES.split(' ').map((locale) => ({
  locale,
  long: listNames(locale, 'long'),
  short: listNames(locale, 'short'),
  narrow: listNames(locale, 'narrow'),
}));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(table, null, 2)}\n`);
