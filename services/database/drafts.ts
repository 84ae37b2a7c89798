import { type Draft, reviseEntry } from "@/domain/entryRevision";
import type { Sql } from "./database";
import { findEntryHead, storeEntry } from "./tables/entries";
import { enqueue } from "./tables/syncQueue";

// Stores the entry and its queue item; the caller holds the transaction.
export async function storeDraft(
  sql: Sql,
  draft: Draft,
  isSyncOn: boolean,
): Promise<void> {
  const stored = await findEntryHead(sql, draft.date);
  const entry = reviseEntry(stored, draft, isSyncOn);
  if (!entry) return;
  await storeEntry(sql, entry);
  await enqueue(sql, entry);
}
