import { spawn } from "node:child_process";
import { once } from "node:events";
import { chromium } from "@playwright/test";

export const TABLET = { width: 820, height: 1180 };

export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH,
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-quic",
    "--disable-sync",
    "--no-first-run",
    // WebGL without a GPU.
    "--enable-unsafe-swiftshader",
  ],
};

// A browser on a profile folder, which can be killed as a crash would.
export async function launchKillable(profile) {
  const child = spawn(
    LAUNCH_OPTIONS.executablePath,
    [
      ...LAUNCH_OPTIONS.args,
      ...(process.getuid?.() === 0 ? ["--no-sandbox"] : []),
      "--headless",
      "--remote-debugging-port=0",
      `--user-data-dir=${profile}`,
      "about:blank",
    ],
    { detached: true, stdio: ["ignore", "ignore", "pipe"] },
  );
  const exited = once(child, "exit");
  const address = await new Promise((resolve, reject) => {
    child.stderr.on("data", (text) => {
      const found = /ws:\/\/\S+/.exec(text);
      if (found) resolve(found[0]);
    });
    exited.then(() => reject(new Error("Chromium did not start")), reject);
  });
  const browser = await chromium.connectOverCDP(address);
  const page = await browser.contexts()[0].newPage();
  await page.setViewportSize(TABLET);
  return {
    page,
    async kill() {
      if (child.exitCode === null && child.signalCode === null) {
        process.kill(-child.pid, "SIGKILL");
      }
      await exited;
    },
  };
}
