import { createStore, type StoreApi } from "zustand";
import { dayOf } from "@/domain/days";
import { withDay, type WrittenDays } from "@/domain/writtenDays";
import type { Day } from "@/types/entry";

interface DaysState {
  today: Day;
  // Includes ink that is not saved yet.
  writtenDays: WrittenDays;
  readClock(): void;
  mark(day: Day, isWritten: boolean): void;
}

export type DaysStore = StoreApi<DaysState>;

export function createDaysStore(
  writtenDays: WrittenDays,
  now: () => Date,
): DaysStore {
  return createStore<DaysState>((set, get) => ({
    today: dayOf(now()),
    writtenDays,
    readClock() {
      const today = dayOf(now());
      if (today !== get().today) set({ today });
    },
    mark(day, isWritten) {
      const marked = withDay(get().writtenDays, day, isWritten);
      if (marked !== get().writtenDays) set({ writtenDays: marked });
    },
  }));
}
