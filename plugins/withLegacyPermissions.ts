import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const MAX_SDK_VERSIONS = {
  // USE_EXACT_ALARM replaces it from Android 13.
  'android.permission.SCHEDULE_EXACT_ALARM': '32',
  // expo-image-picker does not open the camera without it before Android 10.
  'android.permission.WRITE_EXTERNAL_STORAGE': '28',
};

/** Declares the permissions that only older Android versions need, for those versions alone. */
const withLegacyPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !(permission.$['android:name'] in MAX_SDK_VERSIONS),
    );
    const legacyPermissions = Object.entries(MAX_SDK_VERSIONS).map(([name, maxSdkVersion]) => ({
      $: {
        'android:name': name,
        'android:maxSdkVersion': maxSdkVersion,
        'tools:replace': 'android:maxSdkVersion',
      },
    }));
    manifest['uses-permission'] = [...otherPermissions, ...legacyPermissions];
    return modConfig;
  });

export default withLegacyPermissions;
