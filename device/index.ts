import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Services } from '@/core/services';

import { appLifecycle } from './appLifecycle';
import { DatePicker } from './DatePicker';
import { deviceLocation } from './deviceLocation';
import { externalLinks } from './externalLinks';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { getLocaleSettings } from './locale';
import { createNetworkStatus } from './networkStatus';
import { createNotifier } from './notifier';
import { openSqliteClient } from './sqliteClient';
import { systemCalendar } from './systemCalendar';
import { deleteExpiredTemporaryFiles } from './temporaryFiles';
import { textRecognizer } from './textRecognizer';
import { createHttpWeatherSource } from './weatherSource';
import { WebView } from './WebView';

/** Call once, at launch. Without `weatherUrl` the app has no weather source. */
export function createDeviceServices({ weatherUrl }: { weatherUrl?: string } = {}): Services {
  deleteExpiredTemporaryFiles();

  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    openSqliteClient,
    keyValueStorage: AsyncStorage,
    clock: { getNow: () => new Date() },
    lifecycle: appLifecycle,
    generateId: randomUUID,
    getLocaleSettings,
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    haptics,
    notifier: createNotifier(AsyncStorage),
    calendar: systemCalendar,
    files,
    images,
    textRecognizer,
    weatherSource: weatherUrl ? createHttpWeatherSource(weatherUrl) : null,
    network: createNetworkStatus(),
    location: deviceLocation,
    links: externalLinks,
    DatePicker,
    WebView,
  };
}
