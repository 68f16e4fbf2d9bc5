import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Notifications are local, but expo-notifications always adds the push entitlement. Mods run in
 * reverse order, so list this plugin before it.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
