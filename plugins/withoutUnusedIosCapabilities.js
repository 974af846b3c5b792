const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications and expo-widgets add it, but Kinora's notifications and Live Activity are local. */
function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** expo-task-manager adds it, but expo-background-task schedules only processing tasks. */
function removeFetchMode(config) {
  config.modResults.UIBackgroundModes = config.modResults.UIBackgroundModes.filter(
    (mode) => mode !== 'fetch',
  );
  return config;
}

/** List it first: the mods of the first plugin run last. */
module.exports = function withoutUnusedIosCapabilities(config) {
  return withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeFetchMode);
};
