import { screen } from "@testing-library/react-native";
import { createFakeAdBanner } from "../../dev/fakeAd";
import { createNetworkStandIn } from "../../dev/standIns/network";
import { createHabitFixture } from "../support/fixtures";
import { enterPin, enterWrongPin, PIN, synchronousCrypto } from "../support/pin";
import { advanceClock, press, relaunchApp, renderApp } from "../support/renderApp";

async function setPinAndRelaunch() {
  const runtime = await renderApp({
    path: "/settings",
    collections: { habits: [createHabitFixture()] },
    services: { crypto: synchronousCrypto },
  });
  await press(/^PIN lock/, "switch");
  await enterPin(PIN);
  await enterPin(PIN);
  await relaunchApp(runtime);
}

function renderOfflineApp(path) {
  const network = createNetworkStandIn({ isOnline: false });
  return renderApp({ path, services: { network, AdBanner: createFakeAdBanner() } });
}

test("check 9: five wrong PINs after a relaunch disable the keypad with a 30 s countdown", async () => {
  await setPinAndRelaunch();

  await enterWrongPin(5);

  expect(screen.getByText("Try again in 30 seconds")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "2" })).toBeDisabled();
});

test("check 9: the correct PIN does not unlock after 29 s", async () => {
  await setPinAndRelaunch();
  await enterWrongPin(5);
  await advanceClock(29_000);

  await enterPin(PIN);

  expect(screen.getByText("Try again in 1 second")).toBeOnTheScreen();
  expect(screen.queryByText("Morning walk")).toBeNull();
});

test("check 9: the correct PIN unlocks after 30 s", async () => {
  await setPinAndRelaunch();
  await enterWrongPin(5);
  await advanceClock(30_000);

  await enterPin(PIN);

  expect(screen.getByText("Morning walk")).toBeOnTheScreen();
});

test("check 10: offline, the crisis card shows the bundled number without a request", async () => {
  const { services } = await renderOfflineApp("/settings");

  await press(/^Get help now/);

  expect(screen.getByRole("button", { name: "Call 116 123" })).toBeOnTheScreen();
  expect(services.crisisSource.requestedCountries).toEqual([]);
});

test.each(["/crisis", "/"])("check 10: offline, %s has no ad space", async (path) => {
  await renderOfflineApp(path);

  expect(screen.queryByText("Advertisement", { includeHiddenElements: true })).toBeNull();
});
