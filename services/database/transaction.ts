import type { SQLiteDatabase } from "expo-sqlite";

// SQLite rolls back by itself when the disk is full, and a second rollback would hide that error.
export async function inTransaction<Result>(
  connection: SQLiteDatabase,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execAsync("BEGIN IMMEDIATE");
    const result = await task();
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    if (await connection.isInTransactionAsync()) {
      await connection.execAsync("ROLLBACK");
    }
    throw error;
  }
}
