import { desc, eq } from "drizzle-orm";
import type { Day } from "@/types/entry";
import type { Sql } from "../database";
import { syncInbox } from "../schema/syncInbox";

export async function addToInbox(sql: Sql, date: Day): Promise<void> {
  await sql.insert(syncInbox).values({ date }).onConflictDoNothing();
}

export async function removeFromInbox(sql: Sql, date: Day): Promise<void> {
  await sql.delete(syncInbox).where(eq(syncInbox.date, date));
}

export async function emptyInbox(sql: Sql): Promise<void> {
  await sql.delete(syncInbox);
}

// Newest first, so that the open page arrives before the years behind it.
export async function listInbox(sql: Sql): Promise<Day[]> {
  const rows = await sql.select().from(syncInbox).orderBy(desc(syncInbox.date));
  return rows.map(({ date }) => date);
}
