const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Removes the push entitlement and Live Activity keys, which expo-widgets adds unconditionally. */
module.exports = function withoutPushCapabilities(config) {
  return withInfoPlist(withEntitlementsPlist(config, removePushEntitlement), removeActivityKeys);
};

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function removeActivityKeys(config) {
  delete config.modResults.NSSupportsLiveActivities;
  delete config.modResults.NSSupportsLiveActivitiesFrequentUpdates;
  return config;
}
