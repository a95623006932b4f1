const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the entitlement that expo-notifications adds, which local notifications do not need.
 * List this plugin before that one: mods run in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
