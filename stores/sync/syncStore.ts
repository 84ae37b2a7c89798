import { createStore, type StoreApi } from "zustand";
import { retryDelayMs } from "@/domain/backoff";
import {
  readCursor,
  type SyncCursor,
  updateCursor,
} from "@/services/database/tables/syncCursor";
import { CloudError, type CloudStore } from "@/types/cloud";
import type { Day } from "@/types/entry";
import type { Journal } from "../journal";
import type { Cycle } from "./cycle";
import { startOver } from "./listChanges";
import { CONFLICT_SHOWN_MS } from "./receive";
import { AccountChangedError, runCycle } from "./runCycle";
import { watchPace } from "./watchPace";

const FOLLOW_UP_MS = 1000;

export type SyncStatus =
  "syncing" | "upToDate" | "waiting" | "signedOut" | "error";

type StopReason = NonNullable<SyncCursor["stopReason"]>;
export type SyncProblem = StopReason | "full" | "unreadable" | "notStored";

interface SyncState {
  isAvailable: boolean;
  status: SyncStatus;
  problem: SyncProblem | null;
  conflictDays: Day[];
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
  setOnline(isOnline: boolean): void;
  // Syncs now, unless the cloud has asked for a pause. Never rejects.
  run(): Promise<void>;
}

export type SyncStore = StoreApi<SyncState>;

// Decides when cycles run and what the writer is told. `cloud` is null on a device that has none.
export async function createSyncStore(
  journal: Journal,
  cloud: CloudStore | null,
): Promise<SyncStore> {
  const { database, settings, saves } = journal;
  const { stopReason } = await database.read(readCursor);
  const unreadableDays = new Set<Day>();
  const conflicts = new Map<Day, number>();
  // One object for each stretch of sync being on; a cycle dies with its own.
  let spell = settings.getState().syncOn ? { isJustTurnedOn: false } : null;
  let isOnline = true;
  let running: Promise<void> | null = null;
  let isRerunWanted = false;
  let failureCount = 0;
  let isPausedByCloud = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const store = createStore<SyncState>(() => ({
    isAvailable: cloud !== null,
    status: "syncing",
    problem: stopReason,
    conflictDays: [],
    turnOn,
    turnOff: () => stop(null),
    setOnline(isNowOnline) {
      if (isNowOnline === isOnline) return;
      isOnline = isNowOnline;
      void run();
    },
    run,
  }));
  const set = store.setState;

  function runLater(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      isPausedByCloud = false;
      void run();
    }, delayMs);
  }

  async function turnOn(): Promise<void> {
    try {
      await database.write(startOver);
    } catch {
      return set({ problem: "notStored" });
    }
    set({ status: "syncing", problem: null });
    if (!(await settings.getState().update({ syncOn: true }))) return;
    spell = { isJustTurnedOn: true };
    failureCount = 0;
    await run();
  }

  async function stop(reason: StopReason | null): Promise<void> {
    spell = null;
    conflicts.clear();
    unreadableDays.clear();
    set({ problem: reason, conflictDays: [] });
    const isStored = await settings.getState().update({ syncOn: false });
    if (!isStored) set({ status: "error" });
    await database
      .write((sql) => updateCursor(sql, { stopReason: reason }))
      .catch(() => set({ problem: reason ?? "notStored" }));
  }

  async function handleSuccess(isAnyWaiting: boolean): Promise<void> {
    const problem = unreadableDays.size > 0 ? "unreadable" : null;
    failureCount = 0;
    if (isAnyWaiting) {
      runLater(conflicts.size > 0 ? CONFLICT_SHOWN_MS : FOLLOW_UP_MS);
    } else {
      await settings
        .getState()
        .update({ lastSyncAt: journal.now().toISOString() });
    }
    const calm = isAnyWaiting ? "syncing" : "upToDate";
    const status = problem ? "error" : calm;
    set({ status, problem, conflictDays: [...conflicts.keys()] });
  }

  async function handleFailure(error: unknown): Promise<void> {
    if (error instanceof AccountChangedError) return stop("accountChanged");
    const { failure, retryAfterMs } =
      error instanceof CloudError ? error : new CloudError("failed");
    if (failure === "deletedByUser") return stop(failure);

    const isWaiting = failure === "offline" || !isOnline;
    const trouble = isWaiting ? "waiting" : "error";
    set({
      status: failure === "signedOut" ? failure : trouble,
      problem: failure === "full" ? failure : null,
      conflictDays: [...conflicts.keys()],
    });
    isPausedByCloud = retryAfterMs > 0;
    runLater(retryDelayMs(++failureCount, retryAfterMs));
  }

  async function runOnce(): Promise<void> {
    const own = spell;
    if (!own || !cloud) return;
    if (!isOnline) return set({ status: "waiting" });
    if (isPausedByCloud) return;
    const cycle: Cycle = {
      journal,
      unreadableDays,
      conflicts,
      cloud: watchPace(cloud, (isSlow) =>
        set({ status: isSlow ? "waiting" : "syncing" }),
      ),
      write: (task) =>
        database.write((sql) => {
          if (spell !== own) throw new Error("Sync was turned off");
          return task(sql);
        }),
    };
    clearTimeout(timer);
    if (store.getState().status === "upToDate") set({ status: "syncing" });
    try {
      const isAnyWaiting = await runCycle(cycle, own.isJustTurnedOn, () => {
        own.isJustTurnedOn = false;
      });
      if (spell === own) await handleSuccess(isAnyWaiting);
    } catch (error) {
      if (spell === own) await handleFailure(error);
    }
  }

  async function runWhileWanted(): Promise<void> {
    do {
      isRerunWanted = false;
      await runOnce();
    } while (isRerunWanted);
    running = null;
  }

  function run(): Promise<void> {
    isRerunWanted = true;
    running ??= runWhileWanted();
    return running;
  }

  // After a failure the retry timer sets the pace, not the pen.
  saves.subscribe(({ saveCount }, previous) => {
    if (saveCount !== previous.saveCount && failureCount === 0) void run();
  });
  return store;
}
