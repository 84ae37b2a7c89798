import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { watchPresence } from "@/services/device/presence";
import { setRecentsHidden } from "@/services/device/recents";
import { guardUnsavedInk } from "@/services/device/unloadGuard";
import { watchConnection } from "@/services/sync/connection";
import type { Journal } from "./journal";
import type { LockStore } from "./lockStore";
import type { ReminderStore } from "./reminderStore";
import type { SyncStore } from "./sync/syncStore";

// Also catches a clock or time zone that changes while the app is open.
const CLOCK_CHECK_MS = 10_000;

export interface AppStores extends Journal {
  lock: LockStore;
  reminder: ReminderStore;
  sync: SyncStore;
}

function watchClock(journal: Journal): void {
  journal.days.getState().readClock();
  const now = journal.now();
  const untilMidnight = +startOfDay(addDays(now, 1)) - +now;
  setTimeout(watchClock, Math.min(untilMidnight, CLOCK_CHECK_MS), journal);
}

function catchUp({ reminder, sync }: AppStores): void {
  void reminder.getState().rebuild();
  void sync.getState().run();
}

// Ties the stores to the device for as long as the app runs.
export function followDevice(stores: AppStores): void {
  const { page, saves, lock, sync } = stores;
  watchClock(stores);
  guardUnsavedInk(() => saves.getState().status !== "saved");
  if (sync.getState().isAvailable) watchConnection(sync.getState().setOnline);

  setRecentsHidden(lock.getState().isOn);
  lock.subscribe(({ isOn }, previous) => {
    if (isOn !== previous.isOn) setRecentsHidden(isOn);
  });

  watchPresence({
    onLeave() {
      lock.getState().leave();
      void saves.getState().flush();
    },
    async onReturn(isFromBackground) {
      lock.getState().comeBack();
      if (isFromBackground) await page.getState().openToday();
      catchUp(stores);
    },
  });
  catchUp(stores);
}
