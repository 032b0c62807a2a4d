import { createHash } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { createNotificationsStandIn } from "../../dev/standIns/notifications";
import { createHabitFixture } from "../support/fixtures";
import {
  CREDENTIAL_KEY,
  enterPin,
  enterWrongPin,
  PIN,
  renderUnlockedApp,
  synchronousCrypto,
} from "../support/pin";
import { navigateTo, press, relaunchApp, renderApp } from "../support/renderApp";

const NEW_PIN = "7391";
const WITH_HABIT = { collections: { habits: [createHabitFixture()] } };

function renderSettings(options) {
  return renderApp({ path: "/settings", services: { crypto: synchronousCrypto }, ...options });
}

async function setPin(repeatedPin = PIN) {
  await press(/^PIN lock/, "switch");
  await enterPin(PIN);
  await enterPin(repeatedPin);
}

async function removePin() {
  await press(/^PIN lock/, "switch");
  await enterPin(PIN);
}

async function deleteAllData() {
  await navigateTo("/settings/delete");
  await press("Delete all data");
  await press("Delete everything");
}

const getPinSwitch = () => screen.getByRole("switch", { name: /^PIN lock/ });

describe("PIN", () => {
  test("only the salt and the SHA-256 of salt plus PIN are stored", async () => {
    const { services } = await renderSettings();

    await setPin();

    const credential = JSON.parse(await services.secureStore.getItem(CREDENTIAL_KEY));
    const expectedHash = createHash("sha256").update(`${credential.salt}2580`).digest("hex");
    expect(credential).toEqual({ salt: expect.stringMatching(/^.{36}$/), hash: expectedHash });
  });

  test("setting it hides the app in the app switcher", async () => {
    const { services } = await renderSettings();

    await setPin();

    expect(services.screenPrivacy.isEnabled).toBe(true);
  });

  test("two different entries set no PIN", async () => {
    await renderSettings();

    await setPin(NEW_PIN);

    expect(screen.getByText(/^Those didn’t match/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: /^PIN lock/, hidden: true })).not.toBeChecked();
  });

  test("a failed secure-store write sets no PIN", async () => {
    const { services, store } = await renderSettings();
    services.secureStore.storage.remainingWriteCount = 0;

    await setPin();

    expect(screen.getByText(/nothing has changed/)).toBeOnTheScreen();
    expect(store.getState().deviceSettings.isPinEnabled).toBe(false);
  });

  test("it can be set in onboarding", async () => {
    const settings = { onboarded: false };
    const runtime = await renderSettings({ path: "/", settings });
    await press("Get started");
    await press("Continue");
    await press("Continue");
    await press("Start without a habit");
    await setPin();
    await press("Go to Today");

    await relaunchApp(runtime);

    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
  });

  test("a changed PIN unlocks after a relaunch", async () => {
    const runtime = await renderUnlockedApp({ ...WITH_HABIT, path: "/settings" });
    await press("Change PIN");
    await enterPin(PIN + NEW_PIN + NEW_PIN);
    await relaunchApp(runtime);

    await enterPin(NEW_PIN);

    expect(screen.getByText("Morning walk")).toBeVisible();
  });

  test("changing it requires the current PIN", async () => {
    await renderUnlockedApp({ path: "/settings" });
    await press("Change PIN");

    await enterWrongPin(1);

    expect(screen.getByText("Enter your current PIN")).toBeOnTheScreen();
  });

  test("five wrong entries while removing it start the lockout", async () => {
    await renderUnlockedApp({ path: "/settings" });
    await press(/^PIN lock/, "switch");

    await enterWrongPin(5);

    expect(screen.getByText("Try again in 30 seconds")).toBeOnTheScreen();
  });

  test("removing it empties the secure store and ends screen privacy", async () => {
    const { services } = await renderUnlockedApp({ path: "/settings" });

    await removePin();

    expect(getPinSwitch()).not.toBeChecked();
    expect(services.secureStore.storage.valueByKey.size).toBe(0);
    expect(services.screenPrivacy.isEnabled).toBe(false);
  });

  test("after a failed removal the PIN still unlocks", async () => {
    const runtime = await renderUnlockedApp({ ...WITH_HABIT, path: "/settings" });
    runtime.services.keyValueStorage.remainingWriteCount = 0;
    await removePin();
    await relaunchApp(runtime);

    await enterPin(PIN);

    expect(screen.getByText("Morning walk")).toBeVisible();
  });
});

describe("preferences", () => {
  test("Hide scores and coins removes both from Today", async () => {
    await renderSettings(WITH_HABIT);

    await press(/^Hide scores and coins/, "switch");
    await press("Back");

    expect(screen.getByText("Morning walk")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Consistency|coin/)).toBeNull();
  });

  test("a chosen focus area is listed in Settings", async () => {
    await renderSettings();

    await press(/^Focus areas/);
    await press("Insomnia", "checkbox");
    await press("Back");

    expect(screen.getByRole("button", { name: "Focus areas, Insomnia" })).toBeOnTheScreen();
  });

  test("the lookup switch prevents the request", async () => {
    const { services } = await renderSettings();

    await press(/^Check numbers online/, "switch");
    await press(/^Get help now/);

    expect(services.crisisSource.requestedCountries).toEqual([]);
  });

  test("the privacy page omits the ad in a build without one", async () => {
    await renderSettings({ path: "/settings/privacy" });

    expect(screen.getByText("Crisis number lookup")).toBeOnTheScreen();
    expect(screen.queryByText("A banner ad")).toBeNull();
  });
});

describe("Delete all data", () => {
  test("it empties both stores and opens onboarding", async () => {
    const { services } = await renderUnlockedApp(WITH_HABIT);

    await deleteAllData();

    expect(screen.getByText("Get started")).toBeVisible();
    expect(services.keyValueStorage.valueByKey.size).toBe(0);
    expect(services.secureStore.storage.valueByKey.size).toBe(0);
  });

  test("it removes the notifications and the cached files, and stops the sounds", async () => {
    const notifications = createNotificationsStandIn({ permission: "granted" });
    const { services, soundPlayer } = await renderApp({ services: { notifications } });
    const spies = [
      jest.spyOn(notifications, "removeAll"),
      jest.spyOn(services.files, "clearCache"),
      jest.spyOn(soundPlayer, "stopAll"),
    ];

    await deleteAllData();

    expect(spies.map((spy) => spy.mock.calls.length > 0)).toEqual([true, true, true]);
  });

  test("an interruption after the data is gone still removes the PIN", async () => {
    const { services } = await renderUnlockedApp(WITH_HABIT);
    services.keyValueStorage.remainingWriteCount = 1;

    await deleteAllData();

    expect(screen.getByText("Not everything was deleted")).toBeVisible();
    expect(services.secureStore.storage.valueByKey.size).toBe(0);
  });

  test("a retry finishes an interrupted deletion", async () => {
    const { services } = await renderApp(WITH_HABIT);
    services.keyValueStorage.remainingWriteCount = 1;
    await deleteAllData();
    services.keyValueStorage.remainingWriteCount = Infinity;

    await press("Try again");

    expect(services.keyValueStorage.valueByKey.size).toBe(0);
  });
});
