import * as Network from "expo-network";
import * as ScreenCapture from "expo-screen-capture";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import { network } from "../../services/network";
import { screenPrivacy } from "../../services/screenPrivacy";
import { secureStore } from "../../services/secureStore";

jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: "whenUnlockedThisDeviceOnly",
  setItemAsync: jest.fn(),
}));

const EXPECTED_CAPTURE_CALLS = {
  android: [
    ["enable", "preventScreenCaptureAsync", []],
    ["disable", "allowScreenCaptureAsync", []],
  ],
  ios: [
    ["enable", "enableAppSwitcherProtectionAsync", [1]],
    ["disable", "disableAppSwitcherProtectionAsync", []],
  ],
};

test("secureStore.setItem keeps the value on this device only", () => {
  secureStore.setItem("key", "value");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "whenUnlockedThisDeviceOnly",
  });
});

test.each(EXPECTED_CAPTURE_CALLS[Platform.OS])(
  "screenPrivacy.%s calls %s",
  (methodName, nativeName, expectedArguments) => {
    screenPrivacy[methodName]();

    expect(jest.mocked(ScreenCapture)[nativeName].mock.calls).toEqual([expectedArguments]);
  },
);

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{}, false],
])("network.checkIsOnline maps %j to %s", async (state, expected) => {
  Network.getNetworkStateAsync.mockResolvedValue(state);

  await expect(network.checkIsOnline()).resolves.toBe(expected);
});

test("network.checkIsOnline resolves to false when the state cannot be read", async () => {
  Network.getNetworkStateAsync.mockRejectedValue(new Error("Simulated failure"));

  await expect(network.checkIsOnline()).resolves.toBe(false);
});

test("network.subscribe reports each change as a boolean", () => {
  const listener = jest.fn();
  network.subscribe(listener);

  Network.addNetworkStateListener.mock.lastCall[0]({ isInternetReachable: true });

  expect(listener).toHaveBeenCalledWith(true);
});
