import { StyleSheet, View } from "react-native";
import Type from "@/components/Type";
import type { Month } from "@/domain/days";
import { monthGrid } from "@/domain/monthGrid";
import { describeWeekday } from "@/domain/wording";
import type { CalendarFacts } from "@/hooks/calendar/useCalendar";
import type { Day } from "@/types/entry";
import DayCell from "./DayCell";

interface MonthViewProps {
  month: Month;
  facts: CalendarFacts;
  onDayPress(day: Day): void;
}

export default function MonthView({
  month,
  facts,
  onDayPress,
}: MonthViewProps) {
  const weeks = monthGrid(month, facts.firstWeekday, facts.writtenDays);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((_, column) => (
          <Type
            key={column}
            size="label"
            tone="muted"
            isCentered
            style={styles.place}
          >
            {describeWeekday(facts.firstWeekday + column, "EEEEEE")}
          </Type>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((cell, column) =>
            cell ? (
              <DayCell
                key={cell.day}
                cell={cell}
                today={facts.today}
                onPress={onDayPress}
              />
            ) : (
              <View key={column} style={styles.place} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 8 },
  week: { flexDirection: "row" },
  place: { flex: 1 },
});
