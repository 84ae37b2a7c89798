import { getDay } from "date-fns/getDay";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import type { Day } from "@/types/entry";
import { type Month, noonOf, shiftDay } from "./days";
import { isWritten, type WrittenDays } from "./writtenDays";

// Enough for any month; the last rows may be empty.
const WEEKS_SHOWN = 6;

export interface GridDay {
  day: Day;
  isWritten: boolean;
  isJoinedBefore: boolean;
  isJoinedAfter: boolean;
}

// Seven places; those outside the month are null.
export type GridWeek = (GridDay | null)[];

// Weekdays count from 0 for Sunday.
export function monthGrid(
  month: Month,
  firstWeekday: number,
  writtenDays: WrittenDays,
): GridWeek[] {
  const first = noonOf(`${month}-01`);
  const days = Array.from(
    { length: getDaysInMonth(first) },
    (_, index) => `${month}-${String(index + 1).padStart(2, "0")}`,
  );
  const written = [
    shiftDay(days[0], -1),
    ...days,
    shiftDay(days[days.length - 1], 1),
  ].map((day) => isWritten(writtenDays, day));
  const cells = days.map((day, index) => ({
    day,
    isWritten: written[index + 1],
    isJoinedBefore: written[index + 1] && written[index],
    isJoinedAfter: written[index + 1] && written[index + 2],
  }));
  const lead = (getDay(first) - firstWeekday + 7) % 7;
  return Array.from({ length: WEEKS_SHOWN }, (_, row) =>
    Array.from({ length: 7 }, (_, at) => cells[row * 7 + at - lead] ?? null),
  );
}
