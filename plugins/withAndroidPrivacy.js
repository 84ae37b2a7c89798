const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

// Declared by libraries for things that this app never does.
const UNUSED = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

// A development build needs these to reach the bundler and show its menu.
const DEVELOPMENT_ONLY = [
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.CHANGE_WIFI_MULTICAST_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

async function writeReleaseManifest(config) {
  const folder = path.join(
    config.modRequest.platformProjectRoot,
    "app/src/release",
  );
  const removals = DEVELOPMENT_ONLY.map(
    (name) => `  <uses-permission android:name="${name}" tools:node="remove"/>`,
  );
  const manifest = [
    '<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">',
    ...removals,
    "</manifest>\n",
  ];
  await mkdir(folder, { recursive: true });
  await writeFile(
    path.join(folder, "AndroidManifest.xml"),
    manifest.join("\n"),
  );
  return config;
}

module.exports = function withAndroidPrivacy(config) {
  return withDangerousMod(
    AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED),
    ["android", writeReleaseManifest],
  );
};
