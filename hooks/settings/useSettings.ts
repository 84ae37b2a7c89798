import { useStore } from "zustand";
import type { SettingsState } from "@/stores/settingsStore";
import { appStores } from "@/stores/startupStore";

export function useSettings(): SettingsState {
  return useStore(appStores().settings);
}
