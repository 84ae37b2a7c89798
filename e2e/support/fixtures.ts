import { test as base, expect } from "@playwright/test";
import { CloudStandIn } from "@/testing/cloudStandIn";
import { App } from "./app";
import { launchKillable } from "./browser";
import { serve } from "./server";

function site(folder) {
  const provide = async ({}, share) => {
    const server = await serve(folder);
    await share(server.url);
    server.close();
  };
  return [provide, { scope: "worker" }];
}

async function connectCloud(context, link) {
  await context.exposeFunction("callCloudStandIn", (name, request) =>
    link[name](...request).then(
      (value) => ({ value }),
      ({ failure, retryAfterMs }) => ({ error: { failure, retryAfterMs } }),
    ),
  );
}

// Every test fails on an uncaught error in the app.
export const test = base.extend({
  site: site("dist"),
  cloudSite: site(".build/test-cloud"),

  async app({ page, site }, provide) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error));
    await provide(await App.on(page, site));
    expect(errors).toEqual([]);
  },

  // Starts a browser of its own, each time on the same profile.
  async launchOnProfile({}, provide, testInfo) {
    const browsers = [];
    await provide(async () => {
      browsers.push(await launchKillable(testInfo.outputPath("profile")));
      return browsers.at(-1);
    });
    for (const browser of browsers) await browser.kill();
  },

  cloud: ({}, provide) => provide(new CloudStandIn()),

  // Opens a device of its own on the shared cloud.
  async openDevice({ browser, cloud, cloudSite }, provide) {
    const contexts = [];
    const errors = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on("weberror", (error) => errors.push(error.error()));
      const link = cloud.connect();
      await connectCloud(context, link);
      const app = await App.on(await context.newPage(), cloudSite);
      await app.open();
      const setOffline = (isOffline) => {
        link.isOffline = isOffline;
        return context.setOffline(isOffline);
      };
      return Object.assign(app, { link, setOffline });
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
