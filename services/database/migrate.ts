import type { SQLiteDatabase } from "expo-sqlite";
import bundle from "./migrations/migrations";
import { inTransaction } from "./transaction";

const MIGRATIONS: string[] = Object.values(bundle.migrations);

export class NewerJournalError extends Error {}

// `user_version` counts the migrations applied.
export async function migrate(
  connection: SQLiteDatabase,
  beforeCreate: () => Promise<void>,
): Promise<void> {
  const [{ user_version: applied }] = await connection.getAllAsync<{
    user_version: number;
  }>("PRAGMA user_version");
  if (applied > MIGRATIONS.length) throw new NewerJournalError();
  if (applied === MIGRATIONS.length) return;
  if (applied === 0) await beforeCreate();
  await inTransaction(connection, async () => {
    for (const source of MIGRATIONS.slice(applied)) {
      await connection.execAsync(source);
    }
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
