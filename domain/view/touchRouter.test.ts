import { TouchRouter } from "./touchRouter";

function setUp() {
  const calls = [];
  const target = new Proxy(
    {},
    {
      get:
        (_, name) =>
        (...args) =>
          calls.push([name, ...args]),
    },
  );
  const router = new TouchRouter(target);
  const actor = (id, isPen) => (phase, x, time) =>
    router.handle(phase, { id, isPen, x, y: 0, pressure: 0.4 }, time);
  const names = () => calls.map(([name]) => name);
  return {
    calls,
    names,
    pen: actor(9, true),
    finger: actor(0, false),
    thumb: actor(1, false),
  };
}

test("a palm that lands first is dropped when the pen comes down", () => {
  const { names, pen, finger } = setUp();
  finger("down", 800, 0);
  pen("down", 100, 10);
  finger("move", 600, 20);
  pen("up", 100, 30);
  finger("move", 300, 5000);
  finger("up", 300, 5010);
  expect(names()).toEqual([
    "fingerDown",
    "fingersLift",
    "penDown",
    "penMove",
    "penUp",
  ]);
});

test.each([
  [499, []],
  [500, ["fingerDown", "fingersMove"]],
])("a touch %i ms after a stroke", (delay, expected) => {
  const { names, pen, finger } = setUp();
  pen("down", 100, 0);
  pen("cancel", 0, 0);
  finger("down", 0, delay);
  finger("move", 50, 2000);
  expect(names()).toEqual(["penDown", "penUp", ...expected]);
});

test("a finger that barely moves taps, and a cancelled one does not", () => {
  const { names, finger } = setUp();
  finger("down", 0, 0);
  finger("move", 5, 10);
  finger("up", 5, 20);
  finger("down", 0, 30);
  finger("cancel", 0, 40);
  expect(names()).toEqual(["fingerDown", "fingerTap", "fingerDown"]);
});

test("two fingers pinch about their midpoint", () => {
  const { calls, finger, thumb } = setUp();
  finger("down", 100, 0);
  thumb("down", 200, 0);
  thumb("move", 300, 10);
  expect(calls.at(-1)).toEqual([
    "fingersMove",
    { x: 150, y: 0 },
    { x: 200, y: 0 },
    2,
  ]);
});

test.each([
  [80, 1],
  [400, 0],
])("a drag that lifts at %i ms leaves at speed %d", (liftTime, speed) => {
  const { calls, finger } = setUp();
  finger("down", 0, 0);
  [20, 50, 80].forEach((time) => finger("move", time, time));
  finger("up", 80, liftTime);
  expect(calls.at(-1)).toEqual(["fingersLift", { x: speed, y: 0 }]);
});
