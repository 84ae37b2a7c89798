import type { Sql } from "@/services/database/database";
import { forgetCloudVersions } from "@/services/database/tables/entries";
import {
  readCursor,
  updateCursor,
} from "@/services/database/tables/syncCursor";
import { listInbox } from "@/services/database/tables/syncInbox";
import { listDaysToSend } from "@/services/database/tables/syncQueue";
import { CloudError } from "@/types/cloud";
import type { Day } from "@/types/entry";
import { takeBaseline } from "./baseline";
import type { Cycle } from "./cycle";
import { listChanges, startOver } from "./listChanges";
import { receive } from "./receive";
import { send } from "./send";

export class AccountChangedError extends Error {}

// Turning sync on is consent to whichever account is signed in; any later change of account is not.
async function checkAccount(
  cycle: Cycle,
  isJustTurnedOn: boolean,
): Promise<void> {
  const identity = await cycle.cloud.identityAvailable();
  if (identity === null) throw new CloudError("signedOut");
  const known = (await cycle.journal.database.read(readCursor)).identity;
  if (identity === known) return;
  if (known !== null && !isJustTurnedOn) throw new AccountChangedError();
  await cycle.write(async (sql) => {
    if (known !== null) await forgetCloudVersions(sql);
    await startOver(sql);
    await updateCursor(sql, { identity });
  });
}

async function listUnsettled(sql: Sql): Promise<Day[]> {
  return (await listInbox(sql)).concat(await listDaysToSend(sql));
}

// Fetches, then sends. Resolves to whether any day that can be synced is still waiting.
export async function runCycle(
  cycle: Cycle,
  isJustTurnedOn: boolean,
  onAccountChecked: () => void,
): Promise<boolean> {
  const baseline = await takeBaseline(cycle.journal);
  await checkAccount(cycle, isJustTurnedOn);
  onAccountChecked();
  await listChanges(cycle);
  await receive(cycle, baseline);
  await send(cycle);
  const unsettled = await cycle.journal.database.read(listUnsettled);
  return unsettled.some((date) => !cycle.unreadableDays.has(date));
}
