import type { SQLiteDatabase } from 'expo-sqlite';
import type { ComponentType } from 'react';

import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { DatePickerProps } from './datePicker';
import type { DeviceLocation } from './deviceLocation';
import type { ExternalLinks } from './externalLinks';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Images } from './images';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocaleSettings } from './locale';
import type { NetworkStatus } from './networkStatus';
import type { Notifier } from './notifier';
import type { SystemCalendar } from './systemCalendar';
import type { TextRecognizer } from './textRecognizer';
import type { WeatherSource } from './weatherSource';
import type { WebViewProps } from './webView';

/** Everything that the app needs from the phone. Each entry point hands in its own value. */
export interface Services {
  appVersion: string;
  openSqliteClient(): Promise<SQLiteDatabase>;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  generateId(): string;
  getLocaleSettings(): LocaleSettings;
  /** Themes what the system draws for the app: dialogs, menus and the window's background. */
  setNativeTheme(theme: 'system' | 'light' | 'dark'): void;
  haptics: Haptics;
  notifier: Notifier;
  calendar: SystemCalendar;
  files: Files;
  images: Images;
  textRecognizer: TextRecognizer;
  /** Null in a build that was given no weather address. */
  weatherSource: WeatherSource | null;
  network: NetworkStatus;
  location: DeviceLocation;
  links: ExternalLinks;
  DatePicker: ComponentType<DatePickerProps>;
  WebView: ComponentType<WebViewProps>;
}
