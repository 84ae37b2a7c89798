import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useConcealed } from "@/hooks/lock/useConcealed";

export interface TappableProps extends Omit<
  PressableProps,
  "style" | "children" | "onPress"
> {
  label: string;
  // Without a handler the control is disabled.
  onPress: (() => void) | undefined;
  isSelected?: boolean;
  // Browsers only.
  onKeyUp?(event: { key: string }): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// Every button is built on this, so none can lack a label.
export default function Tappable({
  label,
  isSelected,
  style,
  ...pressableProps
}: TappableProps) {
  const isConcealed = useConcealed();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={!pressableProps.onPress || isConcealed}
      focusable={!isConcealed}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.55 },
});
