import { sql as fragment } from "drizzle-orm";
import { type Settings, settingsSchema } from "@/types/settings";
import type { Sql } from "../database";
import { settings } from "../schema/settings";

export async function storeSettings(
  sql: Sql,
  values: Partial<Settings>,
): Promise<void> {
  const rows = Object.entries(values).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  await sql
    .insert(settings)
    .values(rows)
    .onConflictDoUpdate({
      target: settings.name,
      set: { value: fragment`excluded.value` },
    });
}

// `isComplete` is false when a default had to stand in for a missing value.
export async function readSettings(
  sql: Sql,
): Promise<{ values: Settings; isComplete: boolean }> {
  const rows = await sql
    .select()
    .from(settings)
    .where(fragment`json_valid(${settings.value})`);
  const stored = Object.fromEntries(
    rows.map(({ name, value }) => [name, JSON.parse(value)]),
  );
  const values = settingsSchema.parse(stored);
  return {
    values,
    isComplete: Object.keys(values).every((name) => name in stored),
  };
}
