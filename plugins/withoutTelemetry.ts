import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withInfoPlist,
} from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const TRANSPORT_SERVICES = [
  `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const TRANSPORT_RECEIVERS = [
  `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

/** The upload hosts in GoogleDataTransport's GDTCOREndpoints.m. */
const TRANSPORT_HOSTS = [
  'firebaselogging.googleapis.com',
  'firebaselogging-pa.googleapis.com',
  'crashlyticsreports-pa.googleapis.com',
];

/** A SHA-256 digest of all zeros, which no certificate's key has. */
const UNMATCHABLE_PIN = { 'SPKI-SHA256-BASE64': Buffer.alloc(32).toString('base64') };

/** Marks library components so that the manifest merger leaves them out of the app. */
function addRemovals<Component extends { $: { 'android:name': string } }>(
  components: Component[] = [],
  names: string[],
) {
  return [
    ...components.filter((component) => !names.includes(component.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

const withoutAndroidTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(ensureToolsAvailable(modConfig.modResults));
    application.service = addRemovals(application.service, TRANSPORT_SERVICES);
    application.receiver = addRemovals(application.receiver, TRANSPORT_RECEIVERS);
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    // Safe Browsing would contact Google, and the only page is the app's own.
    addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.EnableSafeBrowsing',
      'false',
    );
    return modConfig;
  });

const withoutIosTelemetry: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const pinning = { NSIncludesSubdomains: true, NSPinnedLeafIdentities: [UNMATCHABLE_PIN] };
    modConfig.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      // A development build loads its bundle from the local network.
      NSAllowsLocalNetworking: true,
      NSPinnedDomains: Object.fromEntries(TRANSPORT_HOSTS.map((host) => [host, pinning])),
    };
    return modConfig;
  });

/**
 * ML Kit uploads usage metrics through Google's data transport library and has no opt-out. This
 * removes that library's components on Android and makes its connections fail on iOS. It also
 * turns off Android WebView's metrics.
 */
const withoutTelemetry: ConfigPlugin = (config) =>
  withoutIosTelemetry(withoutAndroidTelemetry(config));

export default withoutTelemetry;
