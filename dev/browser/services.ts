import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { Services } from '@/core/services';
import type { Clock } from '@/core/services/clock';
import type { KeyValueStorage } from '@/core/services/keyValueStorage';
import type { LocaleSettings } from '@/core/services/locale';
import type { PermissionState } from '@/core/services/permission';
import { createFixedWeatherSource } from '@/dev/fixedWeatherSource';
import { PREFERENCES_KEY } from '@/domains/settings/repository';
import { version } from '@/package.json';
import { createFakeClock } from '@/test/fakes/clock';
import { createFakeLocation } from '@/test/fakes/deviceLocation';
import { createFakeLinks } from '@/test/fakes/externalLinks';
import { createFakeNetwork } from '@/test/fakes/networkStatus';
import { createFakeNotifier } from '@/test/fakes/notifier';
import { createFakeCalendar } from '@/test/fakes/systemCalendar';

import { openSqliteClient } from './database';
import { DatePicker } from './DatePicker';
import { createFiles } from './files';
import { createImages } from './images';
import { createLifecycle } from './lifecycle';
import type { PermissionName, PreviewOptions } from './options';
import { textRecognizer } from './textRecognizer';
import { WebView } from './WebView';

/** A short walk from the buildings in the sample timetables. */
const POSITION = { lat: 55.9245, lng: -3.1765 };

function createRunningClock(startTime: Date) {
  const offsetMs = startTime.getTime() - Date.now();
  const clock = createFakeClock(startTime);
  setInterval(() => {
    clock.setNow(new Date(Date.now() + offsetMs));
  }, 1000);
  return { ...clock, getNow: () => new Date(Date.now() + offsetMs) };
}

function createKeyValueStorage(storage: Storage, options: PreviewOptions): KeyValueStorage {
  const initialItems: Record<string, unknown> = {
    [PREFERENCES_KEY]: options.appearance,
    ...options.storage,
  };
  for (const [key, value] of Object.entries(initialItems)) {
    if (value !== undefined && storage.getItem(key) === null) {
      storage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }

  function applyWrite(write: () => void): Promise<void> {
    if (options.fail.includes('writes')) return Promise.reject(new Error('The disk is full'));
    write();
    return Promise.resolve();
  }

  return {
    getItem: (key) => Promise.resolve(storage.getItem(key)),
    setItem: (key, value) => applyWrite(() => storage.setItem(key, value)),
    removeItem: (key) => applyWrite(() => storage.removeItem(key)),
  };
}

function getLocaleSettings({
  locale = navigator.language,
  hourCycle,
}: PreviewOptions): LocaleSettings {
  const { hour12, timeZone } = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: locale,
    uses24HourClock: hourCycle ? hourCycle === '24' : !hour12,
    temperatureUnit: locale === 'en-US' ? 'fahrenheit' : 'celsius',
    timeZone,
  };
}

function createCalendar(permission: PermissionState, clock: Clock) {
  const calendar = createFakeCalendar(permission);
  const createTime = (dayOffset: number, hours: number) =>
    set(addDays(clock.getNow(), dayOffset), { hours, minutes: 0, seconds: 0, milliseconds: 0 });
  calendar.addEvent({
    title: 'Climbing club',
    location: 'Sports centre',
    start: createTime(0, 18),
    end: createTime(0, 20),
  });
  calendar.addEvent({ title: 'Dentist', start: createTime(1, 9), end: createTime(1, 10) });
  return calendar;
}

function createWeatherSource(clock: Clock, options: PreviewOptions): Services['weatherSource'] {
  if (options.weather === 'none') return null;
  if (!options.offline && !options.fail.includes('weather')) return createFixedWeatherSource(clock);
  return { fetchHours: () => Promise.reject(new Error('The weather source is unreachable')) };
}

export function createBrowserServices(options: PreviewOptions): Services {
  // Seeded data lives in the tab alone, so it never replaces what was entered by hand.
  const isSeeded =
    options.sample.length > 0 || options.appearance || Object.keys(options.storage).length > 0;
  const storage = isSeeded ? sessionStorage : localStorage;
  const clock = createRunningClock(options.now ?? new Date());

  function getPermission(name: PermissionName): PermissionState {
    if (options.denied.includes(name)) return 'denied';
    return options.undetermined.includes(name) ? 'undetermined' : 'granted';
  }

  const network = createFakeNetwork();
  network.setConnected(!options.offline);
  const location = createFakeLocation(getPermission('location'));
  location.setPosition(options.fail.includes('position') ? null : POSITION);
  const links = createFakeLinks();
  links.setResult(options.fail.includes('maps') ? 'unavailable' : 'opened');

  return {
    appVersion: version,
    openSqliteClient: () => openSqliteClient(storage, options),
    keyValueStorage: createKeyValueStorage(storage, options),
    clock,
    lifecycle: createLifecycle(),
    generateId: () => crypto.randomUUID(),
    getLocaleSettings: () => getLocaleSettings(options),
    setNativeTheme: () => undefined,
    haptics: { play: () => undefined },
    notifier: createFakeNotifier(clock, 'ios', getPermission('notifications')),
    calendar: createCalendar(getPermission('calendar'), clock),
    files: createFiles(options.fail.includes('share')),
    images: createImages(getPermission('camera') === 'denied'),
    textRecognizer,
    weatherSource: createWeatherSource(clock, options),
    network,
    location,
    links,
    DatePicker,
    WebView,
  };
}
