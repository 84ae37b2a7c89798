import { isVoidTombstone } from "@/domain/conflicts";
import { strokesAfter } from "@/domain/ink/history";
import { findEntryHead } from "@/services/database/tables/entries";
import type { EntryContent, Page, Stroke } from "@/types/entry";
import type { Journal } from "../journal";

// The open page as a fetch began, when it had no change of its own to send.
export interface Baseline extends Page {
  updatedAt: string;
}

export async function takeBaseline(journal: Journal): Promise<Baseline | null> {
  const { date, look, history, problem } = journal.page.getState();
  if (problem || journal.saves.getState().heldDraft(date)) return null;
  const head = await journal.database.read((sql) => findEntryHead(sql, date));
  const page = { date, look, strokes: history.strokes };
  if (!head || isVoidTombstone(head)) return { ...page, updatedAt: "" };
  return head.syncState === "synced"
    ? { ...page, updatedAt: head.updatedAt }
    : null;
}

// The strokes to carry over onto a newer download, or null unless adding them is all that the writer did.
export function strokesToCarry(
  journal: Journal,
  baseline: Baseline,
  remote: EntryContent,
): Stroke[] | null {
  const { date, look, history } = journal.page.getState();
  const isRestyled = baseline.strokes.length > 0 && look !== baseline.look;
  const isComparable =
    date === baseline.date &&
    !isRestyled &&
    remote.updatedAt > baseline.updatedAt;
  return isComparable ? strokesAfter(baseline.strokes, history.strokes) : null;
}
