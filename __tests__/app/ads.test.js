import { act, screen } from "@testing-library/react-native";
import { createFakeAdBanner } from "../../dev/fakeAd";
import { renderLockedApp } from "../support/pin";
import { renderApp } from "../support/renderApp";

const querySlot = () => screen.queryByText("Advertisement", { includeHiddenElements: true });

afterEach(() => jest.restoreAllMocks());

test("a build without a banner has no slot", async () => {
  await renderApp();

  expect(querySlot()).toBeNull();
});

test("a refused ad has no slot", async () => {
  await renderApp({ services: { AdBanner: createFakeAdBanner("refused") } });

  expect(querySlot()).toBeNull();
});

test("an ad that has not loaded is not visible", async () => {
  await renderApp({ services: { AdBanner: () => null } });

  expect(querySlot()).not.toBeVisible();
});

test("the slot disappears when the connection is lost", async () => {
  const { services } = await renderApp({ services: { AdBanner: createFakeAdBanner() } });

  await act(async () => services.network.setIsOnline(false));

  expect(querySlot()).toBeNull();
});

test("a banner that throws leaves Today in place", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  function AdBanner() {
    throw new Error("Simulated banner failure");
  }

  await renderApp({ services: { AdBanner } });

  expect(screen.getByText("Add your first habit")).toBeOnTheScreen();
});

test("the banner receives only onLoad and onError", async () => {
  const AdBanner = jest.fn(() => null);

  await renderApp({ services: { AdBanner } });

  expect(Object.keys(AdBanner.mock.lastCall[0])).toEqual(["onLoad", "onError"]);
});

test("no banner is requested behind the lock", async () => {
  const AdBanner = jest.fn(() => null);

  await renderLockedApp({ services: { AdBanner } });

  expect(AdBanner).not.toHaveBeenCalled();
});
