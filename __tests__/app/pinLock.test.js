import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { createNotificationsStandIn } from "../../dev/standIns/notifications";
import { updateSettings } from "../../store/settings";
import { createHabitFixture } from "../support/fixtures";
import {
  createLockedServices,
  enterPin,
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
  renderApp,
} from "../support/renderApp";

const WITH_HABIT = { collections: { habits: [createHabitFixture()] } };
const LOCK_TITLE = "Enter your PIN";
const HIDDEN = { includeHiddenElements: true };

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

  test("a notification that launches the app opens its screen after unlocking", async () => {
    const services = await createLockedServices(WITH_HABIT);
    await services.notifications.schedule({
      id: "reminder",
      trigger: { type: "date" },
      data: { path: "/habits/walk/edit" },
    });
    services.notifications.deliver("reminder");
    services.notifications.press("reminder");
    await launchApp(services);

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
