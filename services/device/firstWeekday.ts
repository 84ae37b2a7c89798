import { getCalendars } from "expo-localization";

// 0 is Sunday.
export function firstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? 1) - 1;
}
