import type { Entry, EntryContent, EntryHead } from "@/types/entry";

export type Settlement =
  // Both sides hold the same version.
  | "same"
  | "download"
  | "upload"
  // Both sides changed: say so now, and settle it in the next cycle.
  | "conflict";

// A later time wins, then a page over a tombstone, then the content itself, so every device picks the same side.
function rankOf(entry: EntryContent): string {
  const { updatedAt, deleted, createdAt, orientation, background } = entry;
  const kind = deleted ? 0 : 1;
  return [
    updatedAt,
    kind,
    createdAt,
    orientation,
    background,
    entry.strokes,
  ].join();
}

// A page that came and went without the cloud ever knowing it says nothing about other devices' pages.
export function isVoidTombstone({ deleted, isShared }: EntryHead): boolean {
  return deleted && !isShared;
}

// `sentUpdatedAt` is the time of the last version offered to the cloud, whose reply may have been lost.
export function settle(
  local: Entry | undefined,
  remote: EntryContent,
  sentUpdatedAt: string | null,
): Settlement {
  if (!local) return "download";
  const localRank = rankOf(local);
  const remoteRank = rankOf(remote);
  if (localRank === remoteRank) return "same";

  const isOwnEarlierUpload =
    remote.updatedAt === sentUpdatedAt && remote.updatedAt < local.updatedAt;
  if (isOwnEarlierUpload) return "upload";
  if (isVoidTombstone(local)) return "download";

  const isEdited = local.syncState === "local" || local.syncState === "pending";
  if (isEdited && !(local.deleted && remote.deleted)) return "conflict";
  return localRank > remoteRank ? "upload" : "download";
}
