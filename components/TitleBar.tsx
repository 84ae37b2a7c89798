import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { textSize } from "@/constants/textSize";
import { GUTTER } from "@/constants/theme";
import { themed } from "@/hooks/useTheme";
import IconButton from "./IconButton";
import LiveText from "./LiveText";

export interface TitleBarProps {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  onBack?(): void;
}

export default function TitleBar({
  title,
  subtitle,
  actions,
  onBack,
}: TitleBarProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, onBack && styles.withBack]}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <View style={styles.titles}>
        <LiveText role="heading" size="title">
          {title}
        </LiveText>
        {subtitle}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: 4,
      paddingLeft: GUTTER,
      paddingRight: 6,
      paddingVertical: 8,
      borderBottomWidth: 1,
      borderBottomColor: colors.hairline,
    },
    withBack: { paddingLeft: 6 },
    // The buttons drop to a row of their own before a word has to break.
    titles: { flexGrow: 1, flexBasis: textSize(140) },
    actions: { flexDirection: "row", marginLeft: "auto" },
  }),
);
