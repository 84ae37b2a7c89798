import { useStore } from "zustand";
import { appStores } from "@/stores/startupStore";

export function useSaveWarning(): string {
  const isFailed = useStore(
    appStores().saves,
    ({ status }) => status === "failed",
  );
  return isFailed
    ? "Your writing could not be saved. Keep the app open and free some storage; saving is being retried."
    : "";
}
