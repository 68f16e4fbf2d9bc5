import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.termbell';
const TIMETABLE_TYPE_ID = `${APP_ID}.timetable`;

const ACCENT = { light: '#1A58D4', dark: '#6AA5FA' };
const BACKGROUND = { light: '#F5F6F8', dark: '#09090B' };

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  config: { usesNonExemptEncryption: false },
  entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  infoPlist: {
    // An opened file arrives as a copy, which needs no security-scoped access.
    LSSupportsOpeningDocumentsInPlace: false,
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: TIMETABLE_TYPE_ID,
        UTTypeDescription: 'Termbell timetable',
        UTTypeConformsTo: ['public.json'],
        UTTypeTagSpecification: { 'public.filename-extension': ['fc'] },
      },
    ],
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Termbell timetable',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Owner',
        LSItemContentTypes: [TIMETABLE_TYPE_ID],
      },
      {
        CFBundleTypeName: 'Calendar file',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: ['com.apple.ical.ics'],
      },
    ],
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  adaptiveIcon: {
    foregroundImage: './assets/icons/adaptive-foreground.png',
    monochromeImage: './assets/icons/adaptive-monochrome.png',
    backgroundColor: ACCENT.light,
  },
  // Without it, Android delivers a reminder up to an hour late.
  permissions: ['android.permission.USE_EXACT_ALARM'],
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      // A content URI often lacks the file name, so a .fc file is matched by its likely types.
      data: ['application/octet-stream', 'application/json', 'text/calendar'].map((mimeType) => ({
        scheme: 'content',
        mimeType,
      })),
    },
  ],
};

const plugins: ExpoConfig['plugins'] = [
  ['./plugins/withAndroidAccentColor.ts', ACCENT],
  './plugins/withLegacyPermissions.ts',
  './plugins/withoutDevClient.ts',
  './plugins/withoutPushEntitlement.ts',
  './plugins/withoutTelemetry.ts',
  './plugins/withoutUnusedPermissions.ts',
  'expo-router',
  // Android would mirror the app on an Arabic or Hebrew phone, and reverse the offsets of Week's pager.
  ['expo-localization', { supportsRTL: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/icons/splash.png',
      imageWidth: 160,
      backgroundColor: BACKGROUND.light,
      dark: { image: './assets/icons/splash.png', backgroundColor: BACKGROUND.dark },
    },
  ],
  [
    'expo-notifications',
    {
      icon: './assets/icons/notification.png',
      color: ACCENT.light,
      sounds: ['./assets/sounds/class_alarm.wav'],
    },
  ],
  [
    'expo-calendar',
    {
      calendarPermission:
        'Termbell adds your classes to your calendar, and can show your own events beside them.',
      remindersPermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Termbell reads your timetable from a photo. It stays on this phone.',
      photosPermission: 'Termbell reads your timetable from a screenshot. It stays on this phone.',
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Termbell uses your location to pin a classroom and to show the weather near you.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
];

const config: ExpoConfig = {
  name: 'Termbell',
  slug: 'termbell',
  scheme: 'termbell',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  primaryColor: ACCENT.light,
  ios,
  android,
  plugins,
};

export default config;
