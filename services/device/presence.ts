import { AppState } from "react-native";

interface PresenceListener {
  // The app is inactive or in the background. May come twice in a row.
  onLeave?(): void;
  // A glance at the notification centre is a return, but not one from the background.
  onReturn?(isFromBackground: boolean): void;
}

export function watchPresence(listener: PresenceListener): () => void {
  let isFromBackground = AppState.currentState === "background";
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") {
      listener.onReturn?.(isFromBackground);
      isFromBackground = false;
    } else {
      isFromBackground ||= state === "background";
      listener.onLeave?.();
    }
  });
  return () => subscription.remove();
}
