import type { Database } from "@/services/database/database";
import { listWrittenDays } from "@/services/database/tables/entries";
import { readSettings } from "@/services/database/tables/settings";
import type { Day } from "@/types/entry";
import { createDaysStore, type DaysStore } from "./daysStore";
import { type LoadedPage, loadPage } from "./loadPage";
import { createPageStore, type PageStore } from "./pageStore";
import { createSaveStore, type SaveStore } from "./saveStore";
import { createSettingsStore, type SettingsStore } from "./settingsStore";

// The stores over one database.
export interface Journal {
  database: Database;
  settings: SettingsStore;
  days: DaysStore;
  saves: SaveStore;
  page: PageStore;
  now(): Date;
  readPage(date: Day): Promise<LoadedPage>;
}

export async function openJournal(
  database: Database,
  now: () => Date,
): Promise<Journal> {
  const stored = await database.read(readSettings);
  const settings = createSettingsStore(database, stored.values);
  if (!stored.isComplete) await settings.getState().update(stored.values);

  const days = createDaysStore(await database.read(listWrittenDays), now);
  const saves = createSaveStore(database, settings);
  const page = createPageStore({ database, settings, days, saves, now });
  await page.getState().openToday();

  days.subscribe(({ today }, previous) => {
    if (today !== previous.today) void saves.getState().flush();
  });
  return {
    database,
    settings,
    days,
    saves,
    page,
    now,
    readPage: (date) => database.read((sql) => loadPage(sql, saves, date)),
  };
}
