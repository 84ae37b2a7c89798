const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/(\\.build|bench|dist)/"],
};

const tablet = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["**/*.tablet.test.ts?(x)"],
  setupFiles: ["<rootDir>/testing/tabletSetup.ts"],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "<rootDir>/testing/environment.js",
      testMatch: ["**/*.test.ts", "!**/*.tablet.test.ts"],
    },
    tablet("ios"),
    tablet("android"),
  ],
};
