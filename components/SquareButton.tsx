import { StyleSheet } from "react-native";
import { BUTTON_RADIUS, TARGET } from "@/constants/theme";
import { themed } from "@/hooks/useTheme";
import Tappable, { type TappableProps } from "./Tappable";

export default function SquareButton(props: TappableProps) {
  const styles = useStyles();
  return (
    <Tappable
      {...props}
      style={[
        styles.square,
        props.isSelected && styles.selected,
        !props.onPress && styles.disabled,
      ]}
    />
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    square: {
      width: TARGET,
      height: TARGET,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: BUTTON_RADIUS,
    },
    selected: {
      backgroundColor: colors.accentSoft,
      borderWidth: 1,
      borderColor: colors.accent,
    },
    disabled: { opacity: 0.3 },
  }),
);
