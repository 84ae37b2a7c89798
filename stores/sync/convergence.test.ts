import * as fc from "fast-check";
import { decodeStrokes } from "@/domain/ink/format";
import { CloudStandIn } from "@/testing/cloudStandIn";
import { Device, startFakeClock, wait } from "@/testing/device";
import { rowsOf } from "@/testing/ink";
import { seeded } from "@/testing/seeded";
import { failWith } from "@/testing/linkFaults";
import { CloudError } from "@/types/cloud";

const STEPS = {
  draw: (device, world) => device.draw(++world.lastRow),
  undo: (device) => device.page.undo(),
  clear: (device) => device.page.clear(),
  toggleOutage: (device) => device.setOffline(!device.link.isOffline),
  loseReplies: ({ link }) =>
    failWith(link, "put", new CloudError("offline"), "after"),
  slowDown: ({ link }) =>
    (link.before = () => new Promise((resolve) => setTimeout(resolve, 400))),
  heal: ({ link }) => Object.assign(link, { before: null, after: null }),
  sync: (device) => void device.sync.run(),
  restart: (device) => device.launch(),
  expireTokens: (_, world) => world.cloud.expireTokens(),
  async nextDay(device) {
    device.clockSkewMs += 86_400_000;
    await device.page.openToday();
  },
};

// Notes every version that a device commits as its own edit.
function recordEdits(device, writer, edits) {
  device.disk.before = (source) => {
    if (source !== "COMMIT") return;
    for (const entry of device.disk.all(
      "select * from entries where syncState != 'synced'",
    )) {
      edits.push({
        ...entry,
        writer,
        rows: rowsOf(decodeStrokes(entry.strokes)),
      });
    }
  };
}

function pagesOf(device) {
  return device.disk.all(
    "select date, updatedAt, strokes from entries where not deleted order by date",
  );
}

// A saved page may give way only to a version at least as late, and a tombstone counts only if the cloud knew its page.
function expectNoLoss(edits, device, cloud) {
  for (const edit of edits.filter(({ deleted }) => !deleted)) {
    const final = cloud.records.get(edit.date)?.entry;
    const isSuperseded = final && final.updatedAt >= edit.updatedAt;
    const isEmptiedByItsWriter = edits.some(
      (later) =>
        later.deleted &&
        later.date === edit.date &&
        later.writer === edit.writer &&
        later.updatedAt > edit.updatedAt,
    );
    expect(isSuperseded || isEmptiedByItsWriter).toBe(true);
  }
  for (const [date, { entry }] of cloud.records) {
    const rows = rowsOf(decodeStrokes(entry.strokes));
    expect(device.storedRows(date)).toEqual(rows);
    expect(edits).toContainEqual(
      expect.objectContaining({ date, updatedAt: entry.updatedAt, rows }),
    );
  }
}

test("three devices always end with equal journals, and lose a page only to a later one", async () => {
  const names = [
    ...Object.keys(STEPS),
    "draw",
    "draw",
    "draw",
    "draw",
    "sync",
    "heal",
  ];
  const script = fc.array(
    fc.tuple(
      fc.nat(2),
      fc.constantFrom(...names),
      fc.constantFrom(0, 0, 300, 1000, 6000),
    ),
    {
      maxLength: 40,
      size: "max",
    },
  );
  const skews = fc.array(fc.constantFrom(0, 0, 500, -90_000, 3_600_000), {
    minLength: 3,
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(skews, script, async (clockSkews, steps) => {
      startFakeClock();
      const world = { cloud: new CloudStandIn(), lastRow: 0 };
      world.cloud.pageSize = 2;
      const edits = [];
      const devices = [];
      for (const [writer, clockSkewMs] of clockSkews.entries()) {
        const device = Object.assign(new Device(world.cloud.connect()), {
          clockSkewMs,
        });
        await device.launch();
        await device.sync.turnOn();
        recordEdits(device, writer, edits);
        devices.push(device);
      }
      for (const [index, name, pauseMs] of steps) {
        await STEPS[name](devices[index], world);
        await wait(pauseMs);
      }
      for (const device of [...devices, ...devices, ...devices]) {
        STEPS.heal(device);
        device.setOffline(false);
        STEPS.sync(device);
        await wait(12_000);
      }

      for (const device of devices) {
        expect(pagesOf(device)).toEqual(pagesOf(devices[0]));
        expect([device.sync.status, device.queue()]).toEqual(["upToDate", []]);
        expect(device.shownRows).toEqual(device.storedRows(device.page.date));
        expect(device.writtenDays).toEqual(
          pagesOf(device).map(({ date }) => date),
        );
      }
      expectNoLoss(edits, devices[0], world.cloud);
      devices.forEach((device) => device.disk.database.close());
    }),
    seeded(60),
  );
}, 1_800_000);
