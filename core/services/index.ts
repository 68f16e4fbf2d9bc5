import type { SQLiteDatabase } from 'expo-sqlite';
import type { ComponentType } from 'react';

import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { DatePickerProps } from './datePicker';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocaleSettings } from './locale';

/** Everything that the app needs from the phone. Each entry point hands in its own value. */
export interface Services {
  openSqliteClient(): Promise<SQLiteDatabase>;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  lifecycle: AppLifecycle;
  generateId(): string;
  getLocaleSettings(): LocaleSettings;
  haptics: Haptics;
  DatePicker: ComponentType<DatePickerProps>;
}
