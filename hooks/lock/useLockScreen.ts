import { useStore } from "zustand";
import { appStores } from "@/stores/startupStore";

interface LockScreenState {
  isKeystoreFailed: boolean;
  handleRetry(): void;
}

export function useLockScreen(): LockScreenState {
  const { isKeystoreFailed, load } = useStore(appStores().lock);
  return { isKeystoreFailed, handleRetry: () => void load() };
}
