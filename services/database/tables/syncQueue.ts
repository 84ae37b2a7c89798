import { asc, eq, notInArray, sql as fragment } from "drizzle-orm";
import type { Day, EntryHead } from "@/types/entry";
import type { Sql } from "../database";
import { entries } from "../schema/entries";
import { syncInbox } from "../schema/syncInbox";
import { syncQueue } from "../schema/syncQueue";

export type SyncQueueItem = typeof syncQueue.$inferSelect;

export async function enqueue(sql: Sql, entry: EntryHead): Promise<void> {
  const item = {
    op: entry.deleted ? ("delete" as const) : ("upsert" as const),
    queuedAt: entry.updatedAt,
    attempts: 0,
  };
  await sql
    .insert(syncQueue)
    .values({ date: entry.date, ...item })
    .onConflictDoUpdate({ target: syncQueue.date, set: item });
}

export async function enqueueAll(sql: Sql): Promise<void> {
  await sql.run(fragment`
    insert or ignore into ${syncQueue} (date, op, queuedAt, attempts)
    select date, iif(deleted, 'delete', 'upsert'), updatedAt, 0 from ${entries}
  `);
}

export async function dequeue(sql: Sql, date: Day): Promise<void> {
  await sql.delete(syncQueue).where(eq(syncQueue.date, date));
}

export async function findQueueItem(
  sql: Sql,
  date: Day,
): Promise<SyncQueueItem | undefined> {
  const [item] = await sql
    .select()
    .from(syncQueue)
    .where(eq(syncQueue.date, date));
  return item;
}

// Days that have failed go last, so that one cannot hold up the rest.
export async function listDaysToSend(sql: Sql): Promise<Day[]> {
  const items = await sql
    .select({ date: syncQueue.date })
    .from(syncQueue)
    .where(notInArray(syncQueue.date, sql.select().from(syncInbox)))
    .orderBy(asc(syncQueue.attempts), asc(syncQueue.date));
  return items.map(({ date }) => date);
}

export async function recordAttempt(sql: Sql, entry: EntryHead): Promise<void> {
  await sql
    .update(syncQueue)
    .set({
      attempts: fragment`${syncQueue.attempts} + 1`,
      sentUpdatedAt: entry.updatedAt,
    })
    .where(eq(syncQueue.date, entry.date));
}
