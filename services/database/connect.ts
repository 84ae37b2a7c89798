import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

export function connect(_onOpenElsewhere: () => void): Promise<SQLiteDatabase> {
  return openDatabaseAsync("journal.db");
}
