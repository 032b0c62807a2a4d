const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require("expo/config-plugins");

const RULES_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

function withRulesFile(config) {
  const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
  async function writeRulesFile(modConfig) {
    const { platformProjectRoot } = modConfig.modRequest;
    await XML.writeXMLAsync({
      path: path.join(platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
      xml: {
        "data-extraction-rules": { "cloud-backup": exclusions, "device-transfer": exclusions },
      },
    });
    return modConfig;
  }
  return withDangerousMod(config, ["android", writeRulesFile]);
}

/**
 * Excludes all app data from cloud backup and device transfer. From Android 12,
 * allowBackup="false" does not stop a transfer, which would copy the data without its PIN.
 */
module.exports = function withoutAndroidBackup(config) {
  return withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
};
