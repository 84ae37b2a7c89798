import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS, TABLET } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  outputDir: ".build/test-results",
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: TABLET,
    hasTouch: true,
    locale: "en-US",
    timezoneId: "Europe/Berlin",
    actionTimeout: 30_000,
  },
});
