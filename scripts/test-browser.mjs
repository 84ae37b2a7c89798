// Arguments go to Playwright.
import { provideChromium } from "./chromium.mjs";
import { buildWeb, installPackages, runTool } from "./tasks.mjs";

installPackages();
await provideChromium();
buildWeb();
buildWeb(".build/test-cloud", { JOURNAL_TEST_CLOUD: "1" });
runTool("playwright", ["test", ...process.argv.slice(2)]);
