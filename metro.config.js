const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push("sql");
config.resolver.assetExts.push("wasm");

// The sync tests' build differs from the product in this one file.
const DEVICE_CLOUD = path.join(__dirname, "services/sync/deviceCloud.ts");
const TEST_CLOUD = path.join(__dirname, "e2e/support/testCloud.ts");
if (process.env.JOURNAL_TEST_CLOUD) {
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform);
    const isCloud = found.filePath === DEVICE_CLOUD;
    return isCloud ? { ...found, filePath: TEST_CLOUD } : found;
  };
}

module.exports = config;
