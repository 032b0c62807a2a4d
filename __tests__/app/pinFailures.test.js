import { screen } from "@testing-library/react-native";
import { createStandInServices } from "../../dev/createStandInServices";
import { selectRecords } from "../../store/records";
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
import { advanceClock, backgroundApp, launchApp, press, relaunchApp } from "../support/renderApp";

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
