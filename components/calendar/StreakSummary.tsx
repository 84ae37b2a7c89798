import { StyleSheet, View } from "react-native";
import Tappable from "@/components/Tappable";
import { textSize } from "@/constants/textSize";
import { type Month, monthOf } from "@/domain/days";
import type { Streak } from "@/domain/streak";
import { countOf, describeRun } from "@/domain/wording";
import StreakCard from "./StreakCard";

const STATES = {
  writtenToday: { icon: "check-circle", detail: "Written today" },
  atStake: { icon: "circle-outline", detail: "Write today to keep it" },
  none: { icon: "circle-outline", detail: "None yet" },
} as const;

interface StreakSummaryProps {
  streak: Streak;
  onShowMonth(month: Month): void;
}

export default function StreakSummary({
  streak,
  onShowMonth,
}: StreakSummaryProps) {
  const { current, longest, longestRun, state, isCurrentLongest } = streak;
  const mark = isCurrentLongest ? "Your longest" : undefined;
  const dates = longestRun ? describeRun(longestRun) : "No pages yet";
  return (
    <View style={styles.row}>
      <View
        accessible
        role="group"
        aria-label={`Current streak, ${countOf(current, "day")}`}
        accessibilityHint={[STATES[state].detail, mark]
          .filter(Boolean)
          .join(". ")}
        style={styles.half}
      >
        <StreakCard
          title="Current streak"
          days={current}
          mark={mark}
          isLit={current > 0}
          {...STATES[state]}
        />
      </View>
      <Tappable
        label={`Longest streak, ${countOf(longest, "day")}`}
        accessibilityHint={dates}
        onPress={
          longestRun ? () => onShowMonth(monthOf(longestRun.last)) : undefined
        }
        style={styles.half}
      >
        <StreakCard
          title="Longest streak"
          days={longest}
          icon="calendar-arrow-right"
          detail={dates}
        />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: textSize(140) },
});
