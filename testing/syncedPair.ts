import { CloudStandIn } from "./cloudStandIn";
import { Device, startFakeClock, wait } from "./device";

// Two devices on one cloud, with sync on.
export async function syncedPair() {
  startFakeClock();
  const cloud = new CloudStandIn();
  const [a, b] = [new Device(cloud.connect()), new Device(cloud.connect())];
  for (const device of [a, b]) {
    await device.launch();
    await device.sync.turnOn();
  }
  // Long enough for saves, and for a conflict to be shown and settled.
  async function settle(...devices) {
    for (const device of devices.length > 0 ? devices : [a, b, a]) {
      void device.sync.run();
      await wait(7000);
    }
  }
  return { cloud, a, b, settle };
}
