import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings } from '@/core/services/locale';

export function getLocaleSettings(): LocaleSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    uses24HourClock: calendar.uses24hourClock ?? true,
    temperatureUnit: locale.temperatureUnit ?? 'celsius',
    timeZone: calendar.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
