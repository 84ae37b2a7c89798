import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { COLUMN_WIDTH, GUTTER } from "@/constants/theme";

interface ColumnProps {
  isCentered?: boolean;
  children: ReactNode;
}

// A scrolling column of readable width.
export default function Column({ isCentered, children }: ColumnProps) {
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    >
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", padding: GUTTER },
  centered: { justifyContent: "center" },
  column: { width: "100%", maxWidth: COLUMN_WIDTH, gap: GUTTER },
});
