import { isAwayTooLong, isSameHash, waitLeftMs, withFailures } from "./lockout";

test("each fifth wrong try doubles the wait, up to 15 minutes", () => {
  const seconds = (count) => waitLeftMs(withFailures({}, count, 0), 0) / 1000;
  expect([0, 4, 5, 6, 10, 15, 20, 25, 30, 35, 50_000].map(seconds)).toEqual([
    0, 0, 30, 0, 60, 120, 240, 480, 900, 900, 900,
  ]);
});

test.each([
  ["29 s away", 29_000, 29_000, false],
  ["30 s away", 30_000, 30_000, true],
  ["asleep, with the steady clock paused", 60_000, 1000, true],
  ["the clock set back an hour", -3_600_000, 5000, true],
  ["the clock set back to just after leaving", 5000, 20_000, true],
])("%s", (_, wall, steady, isDue) => {
  expect(isAwayTooLong({ wall: 0, steady: 0 }, { wall, steady })).toBe(isDue);
});

test("hashes match only in every byte", () => {
  const others = [[1, 2], [0, 2], [1, 3], [1, 2, 0], [1]];
  expect(others.map((other) => isSameHash([1, 2], other))).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
});
