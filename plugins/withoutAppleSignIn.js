const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the entitlement that expo-apple-authentication adds to every app that installs it. */
module.exports = function withoutAppleSignIn(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['com.apple.developer.applesignin'];
    return entitlementsConfig;
  });
};
