import { useStore } from "zustand";
import { isConcealed } from "@/stores/lockStore";
import { appStores } from "@/stores/startupStore";

interface LockGateState {
  isConcealed: boolean;
  isLocked: boolean;
}

export function useLockGate(): LockGateState {
  const { lock } = appStores();
  return {
    isConcealed: useStore(lock, isConcealed),
    isLocked: useStore(lock, (state) => state.isLocked),
  };
}
