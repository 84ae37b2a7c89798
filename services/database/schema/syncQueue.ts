import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

// Days waiting to be sent.
export const syncQueue = sqliteTable("sync_queue", {
  date: text().primaryKey(),
  op: text({ enum: ["upsert", "delete"] }).notNull(),
  queuedAt: text().notNull(),
  attempts: integer().notNull(),
  // The version last offered to the cloud, by which a lost reply is recognised.
  sentUpdatedAt: text(),
});
