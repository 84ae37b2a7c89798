import { StyleSheet, View, type ViewProps } from "react-native";
import { CARD_RADIUS, GUTTER } from "@/constants/theme";
import { themed } from "@/hooks/useTheme";

export default function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: {
      gap: 12,
      padding: GUTTER,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.card,
    },
  }),
);
