import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { themed } from "@/hooks/useTheme";

interface BackdropProps {
  children?: ReactNode;
}

// An opaque screen whose content stays clear of the system's bars.
export default function Backdrop({ children }: BackdropProps) {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.backdrop}>
      {children}
    </SafeAreaView>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.screen },
  }),
);
