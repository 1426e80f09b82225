const { withEntitlementsPlist } = require('expo/config-plugins');

// Alerts are local, but expo-notifications always asks iOS for the push entitlement and has no setting for it.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
