import { addEventListener, configure } from "@react-native-community/netinfo";
import { watchConnection } from "./connection";

test("NetInfo's probe is off before it is first used, and only a known disconnection counts as offline", () => {
  const onChange = jest.fn();
  watchConnection(onChange);
  expect(configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );

  for (const isConnected of [true, null, false]) {
    addEventListener.mock.calls[0][0]({
      isConnected,
      isInternetReachable: false,
    });
  }
  expect(onChange.mock.calls.flat()).toEqual([true, true, false]);
});
