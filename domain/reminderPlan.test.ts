import { dayOf } from "./days";
import { planReminders } from "./reminderPlan";

afterEach(() => setTimeZone("Europe/Berlin"));

test("after writing on Monday morning it is silent on Monday and comes on Tuesday and Wednesday", () => {
  const plan = planReminders(new Date("2026-03-02T09:00"), "20:00", [
    "2026-03-02",
  ]);
  expect(plan.slice(0, 2).map(({ at }) => at)).toEqual([
    new Date("2026-03-03T20:00"),
    new Date("2026-03-04T20:00"),
  ]);
});

test.each([
  ["19:59", "2026-03-02", 60],
  ["20:00", "2026-03-03", 59],
])("at %s the first reminder is on %s", (time, day, count) => {
  const plan = planReminders(new Date(`2026-03-02T${time}`), "20:00", []);
  expect(plan[0].day).toBe(day);
  expect(plan).toHaveLength(count);
});

test.each([
  ["Europe/Berlin", "2026-03-01", "02:30", 1],
  ["Europe/Berlin", "2026-10-01", "02:30", 0],
  ["America/Santiago", "2026-08-20", "00:00", 1],
  ["America/Santiago", "2026-03-20", "23:30", 0],
  ["Australia/Lord_Howe", "2026-09-20", "02:15", 1],
])(
  "in %s from %s, %s comes once on every day",
  (zone, start, time, skippedCount) => {
    setTimeZone(zone);
    const plan = planReminders(new Date(`${start}T12:00`), time, [start]);
    expect(plan.map(({ at }) => dayOf(at))).toEqual(plan.map(({ day }) => day));
    expect(new Set(plan.map(({ day }) => day)).size).toBe(59);
    expect(
      plan.filter(({ at }) => !at.toTimeString().startsWith(time)),
    ).toHaveLength(skippedCount);
  },
);
