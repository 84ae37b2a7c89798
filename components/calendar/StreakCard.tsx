import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Icon, { type IconName } from "@/components/Icon";
import Type from "@/components/Type";
import { themed } from "@/hooks/useTheme";

interface StreakCardProps {
  title: string;
  days: number;
  icon: IconName;
  detail: string;
  mark?: string;
  isLit?: boolean;
}

export default function StreakCard({
  title,
  days,
  icon,
  detail,
  mark,
  isLit,
}: StreakCardProps) {
  const styles = useStyles();
  const tone = isLit ? "accent" : "muted";
  return (
    <Card style={[styles.card, isLit && styles.lit]}>
      <Type size="label" tone={tone}>
        {title}
      </Type>
      <View style={styles.figure}>
        <Type size="display" tone={isLit ? "accent" : "text"}>
          {days}
        </Type>
        <Type tone={tone}>{days === 1 ? "day" : "days"}</Type>
      </View>
      <View style={styles.details}>
        <View style={styles.detail}>
          <Icon name={icon} tone={tone} size={16} />
          <Type size="caption" tone={tone} style={styles.wrapping}>
            {detail}
          </Type>
        </View>
        {mark && (
          <View style={styles.detail}>
            <Icon name="star-four-points" tone={tone} size={16} />
            <Type size="caption" tone={tone} style={styles.wrapping}>
              {mark}
            </Type>
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = themed((colors) =>
  StyleSheet.create({
    card: { flexGrow: 1, gap: 2 },
    lit: { backgroundColor: colors.accentSoft },
    figure: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "baseline",
      columnGap: 6,
    },
    details: {
      flexDirection: "row",
      flexWrap: "wrap",
      columnGap: 12,
      rowGap: 2,
    },
    detail: {
      flexDirection: "row",
      alignItems: "center",
      gap: 4,
      maxWidth: "100%",
    },
    wrapping: { flexShrink: 1 },
  }),
);
