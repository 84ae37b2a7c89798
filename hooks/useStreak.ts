import { useStore } from "zustand";
import type { Streak } from "@/domain/streak";
import { appStores } from "@/stores/startupStore";

export function useStreak(): Streak {
  return useStore(appStores().days, (state) => state.streak());
}
