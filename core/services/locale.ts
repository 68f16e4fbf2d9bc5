export interface LocaleSettings {
  /** BCP 47, such as "en-GB". */
  languageTag: string;
  uses24HourClock: boolean;
  temperatureUnit: 'celsius' | 'fahrenheit';
  /** IANA identifier, such as "Europe/London". */
  timeZone: string;
}
