const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// Each layer may import only from those after it.
const LAYERS = [
  "app",
  "components",
  "hooks",
  "stores",
  "services",
  "domain",
  "constants",
  "types",
];
const TESTS = ["**/*.test.{ts,tsx}", "testing/**", "e2e/**", "bench/**"];

const oneWay = LAYERS.map((layer, index) => ({
  files: [`${layer}/**`],
  ignores: TESTS,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        paths: ["date-fns"],
        patterns: [
          ...LAYERS.slice(0, index).map((above) => `@/${above}/*`),
          "@/testing/*",
          "@/e2e/*",
          "../../*",
          ...(index >= LAYERS.indexOf("domain") ? ["react*", "expo*"] : []),
        ],
      },
    ],
  },
}));

module.exports = defineConfig([
  {
    ignores: [
      "dist",
      ".build",
      ".expo",
      "ios",
      "android",
      "services/database/migrations",
    ],
  },
  expoConfig,
  ...oneWay,
  {
    files: [...TESTS, "scripts/**", "plugins/**", "*.config.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  // Playwright reads a fixture's needs from its first parameter, even when there are none.
  { files: ["e2e/support/fixtures.ts"], rules: { "no-empty-pattern": "off" } },
  // The benchmark's packages are installed only when it runs.
  { files: ["bench/peers/**"], rules: { "import/no-unresolved": "off" } },
]);
