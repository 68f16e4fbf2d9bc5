import { type StoreApi, useStore } from 'zustand';

import { createRequiredContext } from '@/core/requiredContext';

import type { Preferences } from './schema';

export const [PreferencesContext, usePreferencesStore] =
  createRequiredContext<StoreApi<Preferences>>('Preferences');

export function usePreferences(): Preferences {
  return useStore(usePreferencesStore());
}
