import type { Services } from '@/core/services';
import type { LocaleSettings } from '@/core/services/locale';
import type { PermissionState } from '@/core/services/permission';

import { createFakeLifecycle } from './appLifecycle';
import { createFakeClock } from './clock';
import { createFakeDatePicker } from './datePicker';
import { createFakeLocation } from './deviceLocation';
import { createFakeLinks } from './externalLinks';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeImages } from './images';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeNetwork } from './networkStatus';
import { createFakeNotifier } from './notifier';
import { createSqliteClient, type FakeSqliteClient } from './sqliteClient';
import { createFakeCalendar } from './systemCalendar';
import { createFakeTextRecognizer } from './textRecognizer';
import type { FakeWeatherSource } from './weatherSource';
import { createFakeWebView } from './webView';

export { createFakeWeatherSource } from './weatherSource';

export interface FakeServicesOptions {
  /** Monday 2026-09-07 at 07:00, local time, by default. */
  now?: Date;
  /** Whose limits apply; iOS by default. A screen test passes `Platform.OS`. */
  platform?: 'ios' | 'android';
  /** The state of every permission. By default a prompt is needed, and the student allows it. */
  permission?: PermissionState;
  locale?: Partial<LocaleSettings>;
  /** None by default, as in a build without a weather address. */
  weatherSource?: FakeWeatherSource | null;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** One phone. Render the app again with the same value to restart it with its data. */
export function createFakeServices({
  now = new Date(2026, 8, 7, 7, 0),
  platform = 'ios',
  permission = 'undetermined',
  locale,
  weatherSource = null,
}: FakeServicesOptions = {}) {
  const clock = createFakeClock(now);
  let sqliteClient: Promise<FakeSqliteClient> | undefined;
  let idCount = 0;

  const services = {
    appVersion: '1.0.0',
    openSqliteClient: () => (sqliteClient ??= createSqliteClient()),
    keyValueStorage: createFakeKeyValueStorage(),
    clock,
    lifecycle: createFakeLifecycle(),
    generateId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    getLocaleSettings: (): LocaleSettings => ({
      languageTag: 'en-GB',
      uses24HourClock: true,
      temperatureUnit: 'celsius',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      ...locale,
    }),
    setNativeTheme: (): void => undefined,
    haptics: createFakeHaptics(),
    notifier: createFakeNotifier(clock, platform, permission),
    calendar: createFakeCalendar(permission),
    files: createFakeFiles(),
    images: createFakeImages(),
    textRecognizer: createFakeTextRecognizer(),
    weatherSource,
    network: createFakeNetwork(),
    location: createFakeLocation(permission),
    links: createFakeLinks(),
    ...createFakeDatePicker(platform),
    ...createFakeWebView(),
  };
  return services satisfies Services;
}
