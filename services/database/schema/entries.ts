import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import type { Background, Orientation, SyncState } from "@/types/entry";

export const entries = sqliteTable(
  "entries",
  {
    date: text().primaryKey(),
    orientation: text().$type<Orientation>().notNull(),
    background: text().$type<Background>().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    deleted: integer({ mode: "boolean" }).notNull(),
    syncState: text().$type<SyncState>().notNull(),
    cloudChangeTag: text(),
    isShared: integer({ mode: "boolean" }).notNull(),
    // Last, so that reading the other columns never loads ink.
    strokes: text().notNull(),
  },
  (table) => [index("entries_written_days").on(table.deleted, table.date)],
);
