import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { deviceNetworkMonitor } from "./network-monitor";

jest.mock("expo-network");
jest.useFakeTimers();

const NO_CONNECTION = { isConnected: false, type: "NONE" };
const CELLULAR = { isConnected: true, type: "CELLULAR" };

function emitStates(...states) {
  const listener = jest.fn();
  deviceNetworkMonitor.subscribe(listener);
  states.forEach((state) => jest.mocked(addNetworkStateListener).mock.lastCall[0](state));
  jest.runAllTimers();
  return listener.mock.calls.flat();
}

it.each([
  [{}, "unmetered"],
  [{ isConnected: true, type: "WIFI" }, "unmetered"],
  [CELLULAR, "cellular"],
  [NO_CONNECTION, "offline"],
])("classifies %j as %s", async (state, expectedType) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  expect(await deviceNetworkMonitor.getConnectionType()).toBe(expectedType);
});

it("reports a lasting disconnection", () => {
  expect(emitStates(NO_CONNECTION)).toEqual(["offline"]);
});

it("does not report the disconnection during a handover", () => {
  expect(emitStates(NO_CONNECTION, CELLULAR)).toEqual(["cellular"]);
});
