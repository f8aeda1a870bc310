const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications adds this entitlement, although local notifications need none. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** expo-task-manager adds `fetch`, although expo-background-task uses only `processing`. */
function removeFetchMode(config) {
  const { modResults } = config;
  modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

/** Must be listed first in app.json, because Expo runs these modifications in reverse order. */
module.exports = function withoutUnusedCapabilities(config) {
  return withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeFetchMode);
};
