import { z } from 'zod';

import { SAMPLE_NAMES } from '@/dev/sampleNames';

const SAVED_QUERY_KEY = 'preview:query';

const permissionName = z.enum(['notifications', 'calendar', 'location', 'camera']);

function createListSchema<Item extends z.ZodType<unknown, string>>(item: Item) {
  return z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(item))
    .default([]);
}

function createJsonSchema<Value extends z.ZodType>(value: Value) {
  return z
    .string()
    .transform((text): unknown => JSON.parse(text))
    .pipe(value);
}

const optionsSchema = z.object({
  sample: createListSchema(z.enum(SAMPLE_NAMES)),
  now: z.coerce.date().optional(),
  locale: z.string().optional(),
  hourCycle: z.enum(['12', '24']).optional(),
  fontScale: z.coerce.number().positive().default(1),
  insets: createListSchema(z.coerce.number<string>().nonnegative()),
  denied: createListSchema(permissionName),
  undetermined: createListSchema(permissionName),
  offline: z.stringbool().default(false),
  weather: z.enum(['fixed', 'none']).default('fixed'),
  fail: createListSchema(z.enum(['open', 'writes', 'share', 'weather', 'position', 'maps'])),
  appearance: createJsonSchema(z.record(z.string(), z.unknown())).optional(),
  storage: createJsonSchema(z.record(z.string(), z.unknown())).default({}),
});

export type PreviewOptions = z.output<typeof optionsSchema>;
export type PermissionName = z.output<typeof permissionName>;

function isReload(): boolean {
  const [entry] = performance.getEntriesByType('navigation');
  return entry instanceof PerformanceNavigationTiming && entry.type === 'reload';
}

/**
 * Reads the query parameters that docs/development.md lists. The router drops them from the
 * address, so the tab remembers them until it opens an address with new ones.
 */
export function readPreviewOptions(): PreviewOptions {
  const query = new URLSearchParams(location.search);
  if (Object.keys(optionsSchema.shape).some((name) => query.has(name)) && !isReload()) {
    sessionStorage.clear();
    sessionStorage.setItem(SAVED_QUERY_KEY, location.search);
  }
  const savedQuery = new URLSearchParams(sessionStorage.getItem(SAVED_QUERY_KEY) ?? '');
  return optionsSchema.parse(Object.fromEntries(savedQuery));
}
