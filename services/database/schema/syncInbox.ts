import { sqliteTable, text } from "drizzle-orm/sqlite-core";

// Days that changed in the cloud and are not settled here yet. None of them is sent meanwhile.
export const syncInbox = sqliteTable("sync_inbox", {
  date: text().primaryKey(),
});
