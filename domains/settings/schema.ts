import { z } from 'zod';

import { TEXT_SCRIPTS } from '@/core/services/textRecognizer';

export const DAY_MODES = [3, 5, 7] as const;

/** Each field falls back to its default on its own, so one bad value resets nothing else. */
export const preferencesSchema = z.object({
  dayMode: z.literal(DAY_MODES).catch(5),
  timeAxis: z.boolean().catch(false),
  verticalScroll: z.boolean().catch(false),
  statusEmphasis: z.boolean().catch(true),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  showsWeather: z.boolean().catch(true),
  showsPhoneEvents: z.boolean().catch(false),
  /** Null follows the phone's language. */
  scanScript: z.enum(TEXT_SCRIPTS).nullable().catch(null),
});

export type Preferences = z.output<typeof preferencesSchema>;
export type DayMode = Preferences['dayMode'];

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
