import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

// A reloading tab lets go well within this time.
const HANDOVER_MS = 1000;

// Resolves once this tab holds the journal, which it then does until it closes.
function claimJournal(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request("journal", () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}

// A second tab waits its turn: opening the files while another has them fails for good.
export async function connect(
  onOpenElsewhere: () => void,
): Promise<SQLiteDatabase> {
  const timer = setTimeout(onOpenElsewhere, HANDOVER_MS);
  await claimJournal().finally(() => clearTimeout(timer));
  void navigator.storage.persist();
  return openDatabaseAsync("journal.db");
}
