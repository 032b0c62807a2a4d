import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { createStandInServices } from "../../dev/createStandInServices";
import { createNotificationsStandIn } from "../../dev/standIns/notifications";
import { selectRecords } from "../../store/records";
import { updateSettings } from "../../store/settings";
import { createHabitFixture } from "../support/fixtures";
import {
  createLockedServices,
  CREDENTIAL_KEY,
  enterPin,
  enterWrongPin,
  PIN,
  renderLockedApp,
  renderUnlockedApp,
} from "../support/pin";
import {
  advanceClock,
  backgroundApp,
  enterText,
  launchApp,
  navigateTo,
  press,
  relaunchApp,
  renderApp,
} from "../support/renderApp";

const WITH_HABIT = { collections: { habits: [createHabitFixture()] } };
const LOCK_TITLE = "Enter your PIN";
const HIDDEN = { includeHiddenElements: true };

function findDeviceSettingsKey({ keyValueStorage }) {
  return [...keyValueStorage.valueByKey.keys()].find((key) => key.includes(":deviceSettings:"));
}

async function confirmForgottenPin() {
  await press("Forgot PIN");
  await press(/^I understand/, "checkbox");
  await press("Delete everything");
}

describe("locking", () => {
  test("no record is rendered before the first unlock", async () => {
    await renderLockedApp(WITH_HABIT);

    expect(screen.queryByText("Morning walk", HIDDEN)).toBeNull();
  });

  test("a link that launches the app opens its screen after unlocking", async () => {
    await renderLockedApp({ ...WITH_HABIT, path: "/habits/walk/edit" });

    await enterPin(PIN);

    expect(screen.getByDisplayValue("the hallway")).toBeVisible();
  });

  test("Back from a link that arrived while locked leads to Today", async () => {
    await renderLockedApp(WITH_HABIT);
    await navigateTo("/settings");
    await enterPin(PIN);

    await press("Back");

    expect(screen.getByText("Morning walk")).toBeVisible();
  });

  test("the screens behind a later lock are not drawn", async () => {
    const runtime = await renderUnlockedApp(WITH_HABIT);

    await backgroundApp(runtime, 60_000);

    expect(screen.getByText("Morning walk", HIDDEN)).not.toBeVisible();
  });

  test("59 s in the background do not lock", async () => {
    const runtime = await renderUnlockedApp(WITH_HABIT);

    await backgroundApp(runtime, 59_999);

    expect(screen.getByText("Morning walk")).toBeVisible();
  });

  test("60 s in the background lock", async () => {
    const runtime = await renderUnlockedApp();

    await backgroundApp(runtime, 60_000);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test("a clock set back in the background locks", async () => {
    const runtime = await renderUnlockedApp();

    await backgroundApp(runtime, -3_600_000);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test("without a PIN, time in the background does not lock", async () => {
    const runtime = await renderApp(WITH_HABIT);

    await backgroundApp(runtime, 3_600_000);

    expect(screen.getByText("Morning walk")).toBeVisible();
  });

  test("an inactive app hides its content without asking for the PIN", async () => {
    const { services } = await renderUnlockedApp(WITH_HABIT);

    await act(async () => services.appState.setStatus("inactive"));

    expect(screen.queryByText("Morning walk")).toBeNull();
    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  test("a link that arrives while locked opens its screen after unlocking", async () => {
    await renderLockedApp(WITH_HABIT);
    await navigateTo("/habits/walk/edit");

    await enterPin(PIN);

    expect(screen.getByDisplayValue("the hallway")).toBeVisible();
  });

  test("unlocking returns to a form with its text", async () => {
    const runtime = await renderUnlockedApp({ path: "/habits/new" });
    await enterText("In", "the garden");
    await backgroundApp(runtime, 60_000);

    await enterPin(PIN);

    expect(screen.getByDisplayValue("the garden")).toBeVisible();
  });

  test("unlocking returns to a timer that kept running", async () => {
    const runtime = await renderUnlockedApp({
      path: "/urges",
      services: { notifications: createNotificationsStandIn({ permission: "granted" }) },
    });
    await press("Start");
    await backgroundApp(runtime, 60_000);

    await enterPin(PIN);

    expect(screen.getByText("4:00")).toBeVisible();
  });

  test("an open confirmation is hidden until unlocking", async () => {
    const runtime = await renderUnlockedApp({ path: "/settings/delete" });
    await press("Delete all data");

    await backgroundApp(runtime, 60_000);

    expect(screen.getByText("Delete everything?", HIDDEN)).not.toBeVisible();
  });

  test("a toast is neither drawn nor announced while locked", async () => {
    const { services, store } = await renderLockedApp();
    services.keyValueStorage.remainingWriteCount = 0;
    AccessibilityInfo.announceForAccessibility.mockClear();

    await act(() => updateSettings(store, { theme: "dark" }));
    await advanceClock();

    expect(screen.queryByText(/^That isn’t saved yet/, HIDDEN)).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test("the crisis card opens without the PIN", async () => {
    await renderLockedApp();

    await press("Get help now");

    expect(screen.getByRole("button", { name: "Call 116 123" })).toBeVisible();
  });

  test("a link to /crisis shows the card without the PIN", async () => {
    await renderLockedApp({ path: "/crisis" });

    expect(screen.getByRole("button", { name: "Call 116 123" })).toBeVisible();
  });
});

describe("wrong entries", () => {
  test("the delete key removes the last digit", async () => {
    await renderLockedApp();
    await enterPin("259");

    await press("Delete last digit");

    expect(screen.getByLabelText("2 of 4 digits entered")).toBeOnTheScreen();
  });

  test("a wrong PIN shows the remaining attempts", async () => {
    await renderLockedApp();

    await enterWrongPin(1);

    expect(screen.getByText(/4 more tries/)).toBeOnTheScreen();
  });

  test("the attempt count survives a relaunch", async () => {
    const runtime = await renderLockedApp();
    await enterWrongPin(4);
    await relaunchApp(runtime);

    await enterWrongPin(1);

    expect(screen.getByText("Try again in 30 seconds")).toBeOnTheScreen();
  });

  test("the lockout continues after a relaunch", async () => {
    const runtime = await renderLockedApp();
    await enterWrongPin(5);

    await relaunchApp(runtime, { now: "2027-01-11T09:00:10.000Z" });

    expect(screen.getByText("Try again in 20 seconds")).toBeOnTheScreen();
  });

  test("a clock set back does not lengthen the lockout", async () => {
    const runtime = await renderLockedApp();
    await enterWrongPin(5);
    await advanceClock(20_000);

    await relaunchApp(runtime, { now: "2026-01-01T00:00:00.000Z" });

    expect(screen.getByText("Try again in 10 seconds")).toBeOnTheScreen();
  });

  test("the lockout applies when the secure store cannot be written", async () => {
    const { services } = await renderLockedApp();
    services.secureStore.storage.remainingWriteCount = 0;

    await enterWrongPin(5);

    expect(screen.getByText("Try again in 30 seconds")).toBeOnTheScreen();
  });
});

describe("storage faults", () => {
  test("an unreadable hash keeps the app locked", async () => {
    const services = await createLockedServices();
    services.secureStore.storage.unreadableKeys.add(CREDENTIAL_KEY);
    await launchApp(services);

    await enterPin(PIN);

    expect(screen.getByText(/couldn’t check the PIN/)).toBeOnTheScreen();
  });

  test("a missing hash keeps the app locked", async () => {
    const services = await createLockedServices();
    await services.secureStore.removeItem(CREDENTIAL_KEY);
    await launchApp(services);

    await enterPin(PIN);

    expect(screen.getByText(/couldn’t check the PIN/)).toBeOnTheScreen();
  });

  test("damaged deviceSettings keep the app locked and isPinEnabled true", async () => {
    const services = await createLockedServices();
    services.keyValueStorage.valueByKey.set(findDeviceSettingsKey(services), "{damaged");

    const { store } = await launchApp(services);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(store.getState().deviceSettings.isPinEnabled).toBe(true);
  });

  test("continuing without unreadable deviceSettings leads to the lock", async () => {
    const services = await createLockedServices();
    services.keyValueStorage.unreadableKeys.add(findDeviceSettingsKey(services));
    await launchApp(services);

    await press("Continue without them");
    await press("Continue");

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test("a fresh install removes the hash of an earlier install", async () => {
    const { secureStore } = await createLockedServices();

    await launchApp({ ...createStandInServices(), secureStore });

    expect(screen.getByText("Get started")).toBeVisible();
    expect(secureStore.storage.valueByKey.size).toBe(0);
  });
});

describe("Forgot PIN", () => {
  test("nothing is deleted until the warning is acknowledged", async () => {
    const { store } = await renderLockedApp(WITH_HABIT);

    await press("Forgot PIN");
    await press("Delete everything");

    expect(selectRecords(store.getState(), "habits")).toHaveLength(1);
  });

  test("confirming empties both stores and opens onboarding", async () => {
    const { services } = await renderLockedApp({ ...WITH_HABIT, path: "/habits/walk/edit" });

    await confirmForgottenPin();

    expect(screen.getByText("Get started")).toBeVisible();
    expect(services.keyValueStorage.valueByKey.size).toBe(0);
    expect(services.secureStore.storage.valueByKey.size).toBe(0);
  });

  test("confirming discards a confirmation that was open behind the lock", async () => {
    const runtime = await renderUnlockedApp({ ...WITH_HABIT, path: "/habits/walk/edit" });
    await press("Delete habit");
    await backgroundApp(runtime, 60_000);

    await confirmForgottenPin();

    expect(screen.queryByRole("button", { name: "Cancel", ...HIDDEN })).toBeNull();
  });

  test("a failed deletion keeps the data locked", async () => {
    const { services } = await renderLockedApp(WITH_HABIT);
    services.keyValueStorage.remainingWriteCount = 0;

    await confirmForgottenPin();

    expect(screen.getByText("Not everything was deleted")).toBeVisible();
    expect(screen.queryByText("Morning walk")).toBeNull();
    expect(services.secureStore.storage.valueByKey.has(CREDENTIAL_KEY)).toBe(true);
  });
});
