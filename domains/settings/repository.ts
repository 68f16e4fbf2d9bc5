import type { KeyValueStorage } from '@/core/services/keyValueStorage';

import { DEFAULT_PREFERENCES, type Preferences, preferencesSchema } from './schema';

export const PREFERENCES_KEY = 'preferences';

export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  try {
    return preferencesSchema.parse(JSON.parse((await storage.getItem(PREFERENCES_KEY)) ?? '{}'));
  } catch {
    // Unreadable preferences must not keep the student from their timetable.
    return DEFAULT_PREFERENCES;
  }
}

export function writePreferences(
  storage: KeyValueStorage,
  preferences: Preferences,
): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
