import { createRunOncePlugin } from 'expo/config-plugins';

/**
 * Prebuild applies expo-dev-client's plugin whenever the package resolves, linked or not, and the
 * dev workspace installs it. Registering its name as already run keeps its URL scheme and local
 * network keys out of the release.
 */
export default createRunOncePlugin((config) => config, 'expo-dev-client');
