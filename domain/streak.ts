import type { Day } from "@/types/entry";
import { dayNumber, shiftDay } from "./days";
import type { WrittenDays } from "./writtenDays";

export interface Run {
  first: Day;
  last: Day;
  length: number;
}

export interface Streak {
  current: number;
  longest: number;
  // The latest of the longest runs.
  longestRun: Run | null;
  state: "writtenToday" | "atStake" | "none";
  isCurrentLongest: boolean;
}

// Only a change of month needs the calendar.
function isDayAfter(day: Day, earlier: Day): boolean {
  if (day.startsWith(earlier.slice(0, 8))) {
    return dayNumber(day) === dayNumber(earlier) + 1;
  }
  return dayNumber(day) === 1 && shiftDay(earlier, 1) === day;
}

export function streakOf(days: WrittenDays, today: Day): Streak {
  const yesterday = shiftDay(today, -1);
  let current = 0;
  let state: Streak["state"] = "none";
  let longest = 0;
  let longestEnd = -1;
  let length = 0;
  for (let index = 0; index < days.length; index++) {
    const day = days[index];
    length = index > 0 && isDayAfter(day, days[index - 1]) ? length + 1 : 1;
    if (day === yesterday || day === today) {
      current = length;
      state = day === today ? "writtenToday" : "atStake";
    }
    if (length >= longest) {
      longest = length;
      longestEnd = index;
    }
  }
  const first = days[longestEnd - longest + 1];
  const last = days[longestEnd];
  return {
    current,
    longest,
    longestRun: longest > 0 ? { first, last, length: longest } : null,
    state,
    isCurrentLongest: current > 0 && current === longest,
  };
}
