import { useStore } from "zustand";
import { type Streak, streakOf } from "@/domain/streak";
import { appStores } from "@/stores/startupStore";

export function useStreak(): Streak {
  const { today, writtenDays } = useStore(appStores().days);
  return streakOf(writtenDays, today);
}
