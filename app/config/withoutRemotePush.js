const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for Apple's push service, which local notifications do not need. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
