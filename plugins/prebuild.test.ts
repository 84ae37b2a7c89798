// Generates the iOS and Android projects in a scratch folder and reads what they declare.
import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  existsSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const ROOT = path.resolve(__dirname, "..");
let project;

function expo(tool, ...args) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    CI: "1",
  };
  return execFileSync(path.join(ROOT, "node_modules/.bin", tool), args, {
    cwd: project,
    env,
    encoding: "utf8",
    stdio: "pipe",
  });
}

const read = (file) => readFileSync(path.resolve(project, file), "utf8");
const readPlist = (name) => read(`ios/Journal/${name}`).replace(/>\s+</g, "><");
const linked = (platform) =>
  JSON.parse(
    expo("expo-modules-autolinking", "resolve", "-p", platform, "--json"),
  ).modules;

function permissionsIn(manifest, isRemoved) {
  return [
    ...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g),
  ]
    .filter(([tag]) => tag.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name);
}

beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), "journal-"));
  for (const name of [
    "package.json",
    "app.config.ts",
    "assets",
    "plugins",
    "modules",
  ]) {
    cpSync(path.join(ROOT, name), path.join(project, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT, "node_modules"),
    path.join(project, "node_modules"),
  );
  expo("expo", "prebuild", "--no-install");
});
afterAll(() => rmSync(project, { recursive: true }));

test("iOS supports iPads in both rotations, without Face ID or background modes", () => {
  expect(read("ios/Journal.xcodeproj/project.pbxproj")).toContain(
    'TARGETED_DEVICE_FAMILY = "1,2"',
  );
  const info = readPlist("Info.plist");
  expect(
    /UISupportedInterfaceOrientations~ipad<\/key><array>(.*?)<\/array>/.exec(
      info,
    )[1],
  ).toMatch(/Portrait.*LandscapeLeft.*LandscapeRight/);
  expect(info).not.toMatch(/NSFaceID|UIBackgroundModes/);
});

test("iOS has the iCloud entitlements and no other", () => {
  const entitlements = readPlist("Journal.entitlements");
  expect(entitlements.match(/(?<=<key>)[^<]+/g)).toEqual([
    "com.apple.developer.icloud-container-identifiers",
    "com.apple.developer.icloud-services",
  ]);
  expect(entitlements).toContain("<string>CloudKit</string>");
});

test("the iOS privacy manifest declares no collection and no tracking", () => {
  const manifest = readPlist("PrivacyInfo.xcprivacy");
  expect(manifest).toContain("<key>NSPrivacyCollectedDataTypes</key><array/>");
  expect(manifest).toContain("<key>NSPrivacyTracking</key><false/>");
});

test("Android rotates freely, with backup and Firebase auto-init off", () => {
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toContain('android:screenOrientation="unspecified"');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain(
    '"firebase_messaging_auto_init_enabled" android:value="false"',
  );
});

test("an Android release keeps only the permissions for the reminder and haptics, and so has no network", () => {
  const packages = readdirSync(path.join(ROOT, "node_modules")).flatMap(
    (name) =>
      name.startsWith("@")
        ? readdirSync(path.join(ROOT, "node_modules", name)).map(
            (inner) => `${name}/${inner}`,
          )
        : name,
  );
  const manifests = packages
    .map((name) =>
      path.join(
        ROOT,
        "node_modules",
        name,
        "android/src/main/AndroidManifest.xml",
      ),
    )
    .filter(existsSync)
    .concat(
      ["main", "release"].map(
        (kind) => `android/app/src/${kind}/AndroidManifest.xml`,
      ),
    )
    .map(read)
    .join();
  const removed = permissionsIn(manifests, true);
  const kept = new Set(
    permissionsIn(manifests, false).filter((name) => !removed.includes(name)),
  );
  expect([...kept].sort()).toEqual(
    ["POST_NOTIFICATIONS", "RECEIVE_BOOT_COMPLETED", "VIBRATE"].map(
      (name) => `android.permission.${name}`,
    ),
  );
  expect(removed).toContain("android.permission.INTERNET");
});

test("the local modules are linked", () => {
  expect(JSON.stringify(linked("apple"))).toContain("JournalCloudModule");
  expect(JSON.stringify(linked("android"))).toContain("RecentsShieldModule");
});
