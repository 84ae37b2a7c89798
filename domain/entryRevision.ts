import type { Entry, EntryHead, Page } from "@/types/entry";
import { encodeStrokes } from "./ink/format";

// A page as it stood at an edit.
export interface Draft extends Page {
  editedAt: number;
}

// The row that a draft makes of the stored one, or null when an empty page has nothing to replace.
export function reviseEntry(
  stored: EntryHead | undefined,
  draft: Draft,
  isSyncOn: boolean,
): Entry | null {
  const deleted = draft.strokes.length === 0;
  const live = stored && !stored.deleted ? stored : undefined;
  if (deleted && !live) return null;

  const earliest = stored ? Date.parse(stored.updatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(draft.editedAt, earliest)).toISOString();
  const waiting = isSyncOn ? "pending" : "local";
  // Once the cloud has the tombstone, a page written after it is one that the cloud has never seen.
  const isUnseen = !stored || (stored.deleted && stored.syncState === "synced");
  return {
    date: draft.date,
    ...draft.look,
    createdAt: live?.createdAt ?? updatedAt,
    updatedAt,
    deleted,
    syncState: stored?.syncState === "conflict" ? "conflict" : waiting,
    cloudChangeTag: stored?.cloudChangeTag ?? null,
    isShared: !isUnseen && stored.isShared,
    strokes: encodeStrokes(draft.strokes),
  };
}
