import { AccessibilityInfo, Platform } from "react-native";

// Android and browsers read live regions by themselves.
export function announce(text: string): void {
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
}
