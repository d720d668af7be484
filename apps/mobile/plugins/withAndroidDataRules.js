const { cpSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

/** Says where the coach's data may go on Android. */
module.exports = (config) => {
  const withRulesFile = withDangerousMod(config, [
    "android",
    (project) => {
      const target = join(project.modRequest.platformProjectRoot, "app/src/main/res/xml/data_rules.xml");
      cpSync(join(__dirname, "dataRules.xml"), target);
      return project;
    },
  ]);
  return withAndroidManifest(withRulesFile, (manifest) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
      "android:dataExtractionRules": "@xml/data_rules",
      // A club's server on its own Wi-Fi may have no certificate. The app warns before it uses such an address.
      "android:usesCleartextTraffic": "true",
    });
    return manifest;
  });
};
