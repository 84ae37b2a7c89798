import { line } from "@/testing/handwriting";
import { failWith } from "@/testing/linkFaults";
import { CloudError } from "@/types/cloud";
import { TODAY } from "./support/app";
import { expect, test } from "./support/fixtures";

async function openSyncing(openDevice) {
  const app = await openDevice();
  await app.tap("Settings");
  await app.setSwitch("Cloud Sync", true);
  await expect(app.text("Up to date")).toBeVisible();
  return app;
}

test("a browser says that it has no cloud", async ({ app }) => {
  await app.openWith([], { syncOn: true });
  await app.tap("Settings");
  await expect(
    app.text("Cloud sync is not available on this device."),
  ).toBeVisible();
  await expect(app.control("switch", "Cloud Sync")).toBeDisabled();
  await expect(app.text("Up to date")).toHaveCount(0);
});

test("Settings says when the cloud is signed out, full or of another account", async ({
  openDevice,
  cloud,
}) => {
  const app = await openSyncing(openDevice);
  cloud.identity = null;
  await app.stayAway(0);
  await expect(app.text("Signed out of cloud")).toBeVisible();
  await expect(
    app.text("Sign in to your cloud account in system settings"),
  ).toBeVisible();

  cloud.identity = "first-account";
  failWith(app.link, "listChanges", new CloudError("full"));
  await app.stayAway(0);
  await expect(app.text("Error – retrying")).toBeVisible();
  await expect(app.text("Your cloud storage is full.")).toBeVisible();

  cloud.identity = "second-account";
  await app.stayAway(0);
  await expect(
    app.text("Sync was turned off because the cloud account changed."),
  ).toBeVisible();
  await expect(app.control("switch", "Cloud Sync")).not.toBeChecked();
});

test("a conflict is shown on Today before the later page replaces it", async ({
  openDevice,
  cloud,
}) => {
  const app = await openSyncing(openDevice);
  await app.tap("Back");
  await app.hand.write(line([100, 100], [200, 100]));
  await expect.poll(() => cloud.records.size).toBe(1);
  await app.setOffline(true);
  await app.hand.write(line([100, 200], [200, 200]));
  cloud.advance(TODAY, "2026-03-04T20:00:00.000Z");
  await app.setOffline(false);
  await expect(app.text(/^Conflict/)).toBeVisible();
  await app.expectStrokes(2);
  await expect(app.text(/^Conflict/)).toBeHidden();
  await app.expectStrokes(1);
  expect((await app.picture()).isInk(123, 164)).toBe(false);
});
