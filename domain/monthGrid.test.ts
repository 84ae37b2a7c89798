import { monthGrid } from "./monthGrid";

test.each([
  [0, 0],
  [1, 6],
  [6, 1],
])(
  "with first weekday %i, 1 March 2026 is in column %i",
  (firstWeekday, column) => {
    const cells = monthGrid("2026-03", firstWeekday, []).flat();
    expect(cells.findIndex(Boolean)).toBe(column);
    expect(cells.filter(Boolean)).toHaveLength(31);
  },
);

test("a run is joined across the edges of the month", () => {
  const written = [
    "2028-01-31",
    "2028-02-01",
    "2028-02-10",
    "2028-02-29",
    "2028-03-01",
  ];
  const cells = monthGrid("2028-02", 0, written).flat();
  expect(
    cells
      .filter((cell) => cell?.isWritten)
      .map((cell) => [cell.isJoinedBefore, cell.isJoinedAfter]),
  ).toEqual([
    [true, false],
    [false, false],
    [false, true],
  ]);
});
