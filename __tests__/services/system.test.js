import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Crypto from "expo-crypto";
import * as Haptics from "expo-haptics";
import * as KeepAwake from "expo-keep-awake";
import * as Linking from "expo-linking";
import * as Localization from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";
import { AppState } from "react-native";
import { appInfo } from "../../services/appInfo";
import { appState } from "../../services/appState";
import { clock } from "../../services/clock";
import { crypto } from "../../services/crypto";
import { deviceLocale } from "../../services/deviceLocale";
import { haptics } from "../../services/haptics";
import { keepAwake } from "../../services/keepAwake";
import { keyValueStorage } from "../../services/keyValueStorage";
import { links } from "../../services/links";
import { systemUi } from "../../services/systemUi";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-constants", () => ({
  expoConfig: { version: "1.2.3", extra: { crisisLookupUrl: "https://lookup.example/lines" } },
}));
// An automatic mock keeps the library's export names and enums, so a wrong name fails here.
jest.mock("expo-crypto");
jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("expo-linking");
jest.mock("expo-localization");
jest.mock("expo-splash-screen");
jest.mock("expo-system-ui");

beforeEach(() => jest.clearAllMocks());

test("appInfo reads the version and the lookup address from the app config", () => {
  expect(appInfo).toEqual({ version: "1.2.3", crisisLookupUrl: "https://lookup.example/lines" });
});

test("appState.subscribe listens to change events until it is unsubscribed", () => {
  const listener = jest.fn();
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  appState.subscribe(listener)();

  expect(AppState.addEventListener).toHaveBeenCalledWith("change", listener);
  expect(remove).toHaveBeenCalledTimes(1);
});

test("clock.getTimeZone asks the system on every call", () => {
  Localization.getCalendars
    .mockReturnValueOnce([{ timeZone: "Europe/Lisbon" }])
    .mockReturnValueOnce([{ timeZone: "Asia/Tokyo" }]);

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(["Europe/Lisbon", "Asia/Tokyo"]);
});

describe("deviceLocale.read", () => {
  beforeEach(() => {
    Localization.getLocales.mockReturnValue([
      { languageCode: "pt", regionCode: "BR" },
      { languageCode: "en", regionCode: "US" },
    ]);
  });

  test("numbers Sunday as 0 and takes the region of the first locale", () => {
    Localization.getCalendars.mockReturnValueOnce([{ firstWeekday: 1, uses24hourClock: false }]);

    expect(deviceLocale.read()).toEqual({
      languages: ["pt", "en"],
      regionCode: "BR",
      firstWeekday: 0,
      uses24HourClock: false,
    });
  });

  test("uses Monday and 24 hours when the system reports null", () => {
    Localization.getCalendars.mockReturnValueOnce([{ firstWeekday: null, uses24hourClock: null }]);

    expect(deviceLocale.read()).toMatchObject({ firstWeekday: 1, uses24HourClock: true });
  });
});

test("crypto.computeSha256 passes the algorithm and the text", () => {
  crypto.computeSha256("salt1234");

  expect(Crypto.digestStringAsync).toHaveBeenCalledWith("SHA-256", "salt1234");
});

test("crypto.createId returns the system's UUID", () => {
  Crypto.randomUUID.mockReturnValueOnce("uuid");

  expect(crypto.createId()).toBe("uuid");
});

describe.each([
  ["haptics.playSelection", () => haptics.playSelection(), Haptics.selectionAsync, []],
  ["haptics.playImpact", () => haptics.playImpact(), Haptics.impactAsync, ["light"]],
  ["haptics.playSuccess", () => haptics.playSuccess(), Haptics.notificationAsync, ["success"]],
  ["keepAwake.activate", () => keepAwake.activate("a"), KeepAwake.activateKeepAwakeAsync, ["a"]],
  ["keepAwake.deactivate", () => keepAwake.deactivate("a"), KeepAwake.deactivateKeepAwake, ["a"]],
])("%s", (_name, callAdapter, libraryFunction, expectedArguments) => {
  test("passes its arguments", async () => {
    libraryFunction.mockResolvedValueOnce();

    await callAdapter();

    expect(libraryFunction.mock.calls).toEqual([expectedArguments]);
  });

  test("resolves when the device refuses", async () => {
    libraryFunction.mockRejectedValueOnce(new Error("Simulated native failure"));

    await expect(callAdapter()).resolves.toBeUndefined();
  });
});

test.each([
  ["links.openUrl", () => links.openUrl("tel:112"), Linking.openURL, ["tel:112"]],
  ["links.openSystemSettings", links.openSystemSettings, Linking.openSettings, []],
  ["systemUi.keepSplashVisible", systemUi.keepSplashVisible, SplashScreen.preventAutoHideAsync, []],
  ["systemUi.hideSplash", systemUi.hideSplash, SplashScreen.hideAsync, []],
  [
    "systemUi.setBackgroundColor",
    () => systemUi.setBackgroundColor("#0F1012"),
    SystemUI.setBackgroundColorAsync,
    ["#0F1012"],
  ],
])("%s passes its arguments", (_name, callAdapter, libraryFunction, expectedArguments) => {
  callAdapter();

  expect(libraryFunction.mock.calls).toEqual([expectedArguments]);
});

describe("keyValueStorage", () => {
  beforeEach(() => AsyncStorage.clear());

  test("reads the values that it wrote", async () => {
    await keyValueStorage.multiSet([["a", "1"]]);

    expect(await keyValueStorage.getItem("a")).toBe("1");
    expect(await keyValueStorage.multiGet(["a"])).toEqual([["a", "1"]]);
  });

  test("removes only the given keys", async () => {
    await keyValueStorage.multiSet(Object.entries({ a: "1", b: "2" }));

    await keyValueStorage.multiRemove(["a"]);

    expect(await keyValueStorage.getAllKeys()).toEqual(["b"]);
  });
});
