import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');

let config, infoPlist, entitlements, manifest, application;

function readRootFile(relativePath: string) {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath));
}

const getName = (element) => element.$['android:name'];
const isRemoved = (element) => element.$['tools:node'] === 'remove';

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  config = JSON.parse(output.toString());
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
  [application] = manifest.application;
});

test('the release has no web target', () => {
  expect(config.platforms).toEqual(['ios', 'android']);
  expect(config.web).toBeUndefined();
});

test('the release has nothing of the development client', () => {
  expect(config._internal.autolinkedModules).not.toContain('expo-dev-launcher');
  expect(JSON.stringify(config._internal.modResults)).not.toMatch(/exp\+termbell|Bonjour/);
});

test('the alarm sound is 29 seconds of PCM, under the 30 that iOS plays', () => {
  const wav = readRootFile('assets/sounds/class_alarm.wav');
  const [format, byteRate, dataSize] = [
    wav.readUInt16LE(20),
    wav.readUInt32LE(28),
    wav.readUInt32LE(40),
  ];
  expect({ format, seconds: dataSize / byteRate }).toEqual({ format: 1, seconds: 29 });
});

describe('iOS', () => {
  test('has the time-sensitive entitlement and no push entitlement', () => {
    expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });

  test('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('has exactly these usage descriptions', () => {
    const calendarText =
      'Termbell adds your classes to your calendar, and can show your own events beside them.';
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCalendarsUsageDescription: calendarText,
      NSCalendarsFullAccessUsageDescription: calendarText,
      NSCameraUsageDescription:
        'Termbell reads your timetable from a photo. It stays on this phone.',
      NSPhotoLibraryUsageDescription:
        'Termbell reads your timetable from a screenshot. It stays on this phone.',
      NSLocationWhenInUseUsageDescription:
        'Termbell uses your location to pin a classroom and to show the weather near you.',
    });
  });

  test('opens copies of .fc and .ics files', () => {
    expect(infoPlist).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: false,
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: 'app.termbell.timetable',
          UTTypeTagSpecification: { 'public.filename-extension': ['fc'] },
        },
      ],
      CFBundleDocumentTypes: [
        { LSItemContentTypes: ['app.termbell.timetable'] },
        { LSItemContentTypes: ['com.apple.ical.ics'] },
      ],
    });
  });

  test("pins ML Kit's logging hosts to a key that no certificate has", () => {
    const unmatchable = {
      NSIncludesSubdomains: true,
      NSPinnedLeafIdentities: [{ 'SPKI-SHA256-BASE64': `${'A'.repeat(43)}=` }],
    };
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSPinnedDomains: {
        'crashlyticsreports-pa.googleapis.com': unmatchable,
        'firebaselogging-pa.googleapis.com': unmatchable,
        'firebaselogging.googleapis.com': unmatchable,
      },
    });
  });

  test("depends on ML Kit's 9.0 pods", () => {
    const podspec = readRootFile(
      'node_modules/@react-native-ml-kit/text-recognition/RNMLKitTextRecognition.podspec',
    );
    const versions = [...podspec.toString().matchAll(/'GoogleMLKit\/\w+', '(.+)'/g)];
    expect(versions.map(([, version]) => version)).toEqual(Array(5).fill('9.0.0'));
  });
});

describe('Android', () => {
  // The build adds those in the libraries' own manifests, which docs/privacy.md lists as well.
  test('declares exactly these permissions', () => {
    const permissions = manifest['uses-permission']
      .filter((permission) => !isRemoved(permission))
      .map((permission) => [getName(permission), permission.$['android:maxSdkVersion'] ?? 'all']);
    expect(Object.fromEntries(permissions)).toEqual({
      'android.permission.ACCESS_COARSE_LOCATION': 'all',
      'android.permission.ACCESS_FINE_LOCATION': 'all',
      'android.permission.INTERNET': 'all',
      'android.permission.READ_CALENDAR': 'all',
      'android.permission.SCHEDULE_EXACT_ALARM': '32',
      'android.permission.USE_EXACT_ALARM': 'all',
      'android.permission.VIBRATE': 'all',
      'android.permission.WRITE_CALENDAR': 'all',
      'android.permission.WRITE_EXTERNAL_STORAGE': '28',
    });
  });

  test('blocks the microphone, storage reading, overlays and push messages', () => {
    expect(manifest['uses-permission'].filter(isRemoved).map(getName)).toEqual(
      expect.arrayContaining([
        'android.permission.RECORD_AUDIO',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ]),
    );
  });

  test('is not mirrored on a phone with a right-to-left language', () => {
    expect(config._internal.modResults.android.strings.resources.string).toContainEqual({
      $: { name: 'ExpoLocalization_supportsRTL', translatable: 'false' },
      _: 'false',
    });
  });

  test('opens the types that .fc and .ics files arrive with', () => {
    const fileFilter = application.activity[0]['intent-filter'].at(-1);
    expect(fileFilter.action.map(getName)).toEqual(['android.intent.action.VIEW']);
    expect(
      fileFilter.data.map(({ $ }) => `${$['android:scheme']} ${$['android:mimeType']}`),
    ).toEqual([
      'content application/octet-stream',
      'content application/json',
      'content text/calendar',
    ]);
  });

  test("removes the components that upload ML Kit's logs", () => {
    const components = [...application.service, ...application.receiver];
    expect(components.filter(isRemoved).map(getName)).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test("turns off WebView's metrics and Safe Browsing", () => {
    const metaData = application['meta-data'].map((item) => [
      getName(item),
      item.$['android:value'],
    ]);
    expect(Object.fromEntries(metaData)).toMatchObject({
      'android.webkit.WebView.MetricsOptOut': 'true',
      'android.webkit.WebView.EnableSafeBrowsing': 'false',
    });
  });
});
