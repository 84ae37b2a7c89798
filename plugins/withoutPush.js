const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");

const FIREBASE_SWITCHES = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
  "firebase_data_collection_default_enabled",
];

function dropPushEntitlement(config) {
  delete config.modResults["aps-environment"];
  return config;
}

function stopFirebase(config) {
  const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } =
    AndroidConfig.Manifest;
  const application = getMainApplicationOrThrow(config.modResults);
  for (const name of FIREBASE_SWITCHES) {
    addMetaDataItemToMainApplication(application, name, "false");
  }
  return config;
}

// expo-notifications sets up push, and the reminder is local. List this plugin first: the first listed runs last.
module.exports = function withoutPush(config) {
  return withAndroidManifest(
    withEntitlementsPlist(config, dropPushEntitlement),
    stopFirebase,
  );
};
