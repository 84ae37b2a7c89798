// Arguments go to Playwright.
import { provideChromium } from "./chromium.mjs";
import { buildWeb, installPackages, run, runTool } from "./tasks.mjs";

installPackages();
await provideChromium();
buildWeb();
buildWeb(".build/test-cloud", { JOURNAL_TEST_CLOUD: "1" });
run("npm", ["run", "export:native"]);
runTool("playwright", ["test", ...process.argv.slice(2)]);
