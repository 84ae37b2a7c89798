import { UnreadablePageError } from "@/domain/ink/format";
import type { Database } from "@/services/database/database";
import type { CloudStore } from "@/types/cloud";
import type { Day } from "@/types/entry";
import type { Journal } from "../journal";

// One round of fetching and then sending.
export interface Cycle {
  journal: Journal;
  cloud: CloudStore;
  // Rejects once sync is turned off, so that work in flight changes nothing.
  write: Database["write"];
  // Days that cannot be read on one side. They are left alone on both until the cloud's version changes.
  unreadableDays: Set<Day>;
  // When each conflict was first shown.
  conflicts: Map<Day, number>;
}

// A day that cannot be read is noted and holds up no other.
export async function forEachReadableDay(
  { unreadableDays }: Cycle,
  days: Day[],
  task: (date: Day) => Promise<void>,
): Promise<void> {
  for (const date of days) {
    try {
      if (!unreadableDays.has(date)) await task(date);
    } catch (error) {
      if (!(error instanceof UnreadablePageError)) throw error;
      unreadableDays.add(date);
    }
  }
}
