const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * The app's notifications are local, so it needs no push capability, which expo-notifications always adds.
 * List this plugin before that one: mods run in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
