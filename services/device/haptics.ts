import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

// Most tablets have no motor, and the screen shows the refusal too.
export function buzzRefusal(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(() => undefined);
}
