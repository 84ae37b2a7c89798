import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

// One row: whose cloud this is, and how far its changes have been listed.
export const syncCursor = sqliteTable("sync_cursor", {
  id: integer().primaryKey(),
  identity: text(),
  token: text(),
  stopReason: text({ enum: ["accountChanged", "deletedByUser"] }),
});
