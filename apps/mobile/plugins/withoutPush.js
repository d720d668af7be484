const { withEntitlementsPlist } = require("expo/config-plugins");

/** Reminders are local. expo-notifications claims remote push all the same, for which a free Apple account cannot sign. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
