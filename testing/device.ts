import { decodeStrokes } from "@/domain/ink/format";
import { prepareDatabase } from "@/services/database/database";
import { openJournal } from "@/stores/journal";
import { createSyncStore } from "@/stores/sync/syncStore";
import { dash, ERASER, rowsOf } from "./ink";
import { Disk } from "./sqlite";

export const TODAY = "2026-03-04";

export function startFakeClock() {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`) });
  jest.clearAllTimers();
}

export function wait(ms) {
  return jest.advanceTimersByTimeAsync(ms);
}

// The app's stores on real SQLite, without screens. Strokes are level dashes known by their rows.
export class Device {
  disk = new Disk();
  clockSkewMs = 0;
  journal;
  syncStore;

  constructor(readonly link = null) {}

  async launch() {
    const database = await prepareDatabase(this.disk.connect(), async () => {});
    const now = () => new Date(Date.now() + this.clockSkewMs);
    this.journal = await openJournal(database, now);
    this.syncStore = await createSyncStore(this.journal, this.link);
    this.sync.setOnline(!this.link?.isOffline);
    void this.sync.run();
    return this;
  }

  get page() {
    return this.journal.page.getState();
  }

  get saves() {
    return this.journal.saves.getState();
  }

  get settings() {
    return this.journal.settings.getState();
  }

  get writtenDays() {
    return this.journal.days.getState().writtenDays;
  }

  get sync() {
    return this.syncStore.getState();
  }

  get shownRows() {
    return rowsOf(this.page.history.strokes);
  }

  write(ink) {
    this.page.lowerPen();
    this.page.liftPen(ink);
  }

  draw(...rows) {
    rows.forEach((row) => this.write(dash(row)));
  }

  erase(row) {
    this.write(dash(row, ERASER));
  }

  setOffline(isOffline) {
    this.link.isOffline = isOffline;
    this.sync.setOnline(!isOffline);
  }

  entry(date = TODAY) {
    return this.disk.all("select * from entries where date = ?", [date])[0];
  }

  storedRows(date = TODAY) {
    const entry = this.entry(date);
    return entry ? rowsOf(decodeStrokes(entry.strokes)) : [];
  }

  queue() {
    return this.disk.all(
      "select date, op, attempts from sync_queue order by date",
    );
  }
}
