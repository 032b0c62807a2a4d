const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

/**
 * Removes the push entitlement that expo-notifications adds and the background fetch mode that
 * expo-task-manager adds. Mods run in reverse plugin order, so this plugin is listed first.
 */
module.exports = function withoutUnusedIosCapabilities(config) {
  return withInfoPlist(withoutPushEntitlement(config), (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
};
