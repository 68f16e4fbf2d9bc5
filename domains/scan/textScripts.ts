import type { TextScript } from '@/core/services/textRecognizer';

const SCRIPTS_BY_LANGUAGE: Record<string, TextScript> = {
  zh: 'chinese',
  yue: 'chinese',
  ja: 'japanese',
  ko: 'korean',
  hi: 'devanagari',
  mr: 'devanagari',
  ne: 'devanagari',
  sa: 'devanagari',
};

export function getDefaultScript(languageTag: string): TextScript {
  const [language = ''] = languageTag.split('-');
  return SCRIPTS_BY_LANGUAGE[language] ?? 'latin';
}
