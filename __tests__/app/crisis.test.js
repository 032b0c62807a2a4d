import { act, screen } from "@testing-library/react-native";
import { createFakeCrisisSource } from "../../dev/fakeCrisis";
import { createNetworkStandIn } from "../../dev/standIns/network";
import { DEFAULT_NOW } from "../support/clock";
import { createTestServices } from "../support/createTestRuntime";
import { advanceClock, enterText, launchApp, press, renderApp } from "../support/renderApp";

const CACHED_LINE = {
  country: "GB",
  number: "0808 157 0000",
  label: "Cached Helpline",
  fetchedAt: "2027-01-04T09:00:00.000Z",
};

function renderCrisis({ replyName, services, ...settings } = {}) {
  const crisisSource = createFakeCrisisSource(replyName);
  return renderApp({ path: "/crisis", settings, services: { crisisSource, ...services } });
}

async function renderCrisisInRegion(regionCode, settings) {
  const services = await createTestServices({ settings });
  services.deviceLocale.value.regionCode = regionCode;
  return launchApp(services, "/crisis");
}

const getButton = (name) => screen.getByRole("button", { name });

describe("numbers", () => {
  test.each([
    ["Call 116 123", "tel:116123"],
    ["Call 999", "tel:999"],
    ["Text 85258", "sms:85258?body=SHOUT"],
  ])("%s opens %s", async (name, expectedUrl) => {
    const { services } = await renderCrisis();

    await press(name);

    expect(services.links.openedUrls).toEqual([expectedUrl]);
  });

  test("a device that cannot call says so and keeps the number selectable", async () => {
    const { services } = await renderCrisis();
    services.links.canOpenUrls = false;

    await press("Call 116 123");

    expect(screen.getByText("The call didn’t start. Dial 116 123 on a phone.")).toBeOnTheScreen();
    expect(screen.getByText("116 123")).toHaveProp("selectable", true);
  });

  test.each(["IT", "LU", "EC"])("the line of %s is not called day or night", async (country) => {
    await renderCrisis({ country });

    expect(screen.getByText("Talk to someone")).toBeOnTheScreen();
    expect(screen.queryByText(/day or night/i)).toBeNull();
  });

  test.each([
    ["LU", "Open 11:00 to 23:00"],
    ["PE", "Then choose option 5"],
    ["CL", "If the button doesn’t work, dial *4141 by hand, with the star."],
    ["CL", "600 360 7777"],
  ])("%s shows %s", async (country, expectedText) => {
    await renderCrisis({ country });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("country", () => {
  test("it comes from the device's region, not from the language", async () => {
    await renderCrisisInRegion("US", { locale: "de" });

    expect(getButton("988 anrufen")).toBeOnTheScreen();
  });

  test.each(["JP", "419", null])("region %s gets the advice and no number", async (regionCode) => {
    await renderCrisisInRegion(regionCode);

    expect(screen.getByText("Call your local emergency number")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Call/ })).toBeNull();
  });

  test("the search ignores accents and the app's language", async () => {
    await renderCrisis();
    await press(/^Country/);

    await enterText("Search countries", "osterr");

    const labels = screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(["Austria", "Another country"]);
  });

  test("a chosen country replaces the numbers and is saved", async () => {
    const { store } = await renderCrisis();

    await press(/^Country/);
    await press("France", "radio");

    expect(getButton("Call 3114")).toBeOnTheScreen();
    expect(store.getState().settings.country).toBe("FR");
  });
});

describe("lookup", () => {
  test("a reply is shown beside the bundled number", async () => {
    await renderCrisis({ replyName: "record" });

    expect(getButton("Call 0808 157 0192")).toBeOnTheScreen();
    expect(getButton("Call 116 123")).toBeOnTheScreen();
  });

  test("a reply is cached with fetchedAt", async () => {
    const { store } = await renderCrisis({ replyName: "record" });

    expect(store.getState().settings.cachedCrisis).toEqual({
      country: "GB",
      number: "0808 157 0192",
      label: "Example Helpline",
      fetchedAt: DEFAULT_NOW,
    });
  });

  test("the card does not wait for a slow reply", async () => {
    await renderCrisis({ replyName: "slow" });

    expect(getButton("Call 116 123")).toBeOnTheScreen();
  });

  test.each(["slow", "error", "forbidden"])("reply %s keeps the cached line", async (replyName) => {
    await renderCrisis({ replyName, cachedCrisis: CACHED_LINE });

    await advanceClock(5000);

    expect(getButton("Call 0808 157 0000")).toBeOnTheScreen();
  });

  test("no request is made without an address", async () => {
    const crisisSource = { ...createFakeCrisisSource(), isConfigured: false };

    await renderCrisis({ services: { crisisSource } });

    expect(crisisSource.requestedCountries).toEqual([]);
  });

  test("the request is made when the connection returns", async () => {
    const network = createNetworkStandIn({ isOnline: false });
    const { services } = await renderCrisis({ services: { network } });

    await act(async () => network.setIsOnline(true));

    expect(services.crisisSource.requestedCountries).toEqual(["GB"]);
  });
});

describe("entry points", () => {
  test("closing the card returns to the same onboarding step", async () => {
    await renderApp({ settings: { onboarded: false } });
    await press("Get started");

    await press("Get help now");
    await press("Close");

    expect(screen.getByText("What would you like help with?")).toBeOnTheScreen();
  });

  test("closing a linked card before onboarding opens onboarding", async () => {
    await renderCrisis({ onboarded: false });

    await press("Close");

    expect(screen.getByText("Get started")).toBeOnTheScreen();
  });

  test("the render error screen offers the numbers", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
    // Settings reads appInfo.version, so it throws.
    await renderApp({ path: "/settings", services: { appInfo: null } });
    consoleError.mockRestore();

    await press("Get help now");

    expect(
      screen.getByText("This screen had a problem", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(getButton("Call 116 123")).toBeOnTheScreen();
  });

  test("the storage error screen offers any country's numbers without a request", async () => {
    const services = await createTestServices();
    services.keyValueStorage.unreadableKeys.add("cairnwell:manifest");
    await launchApp(services);

    await press("Get help now");
    await press(/^Country/);
    await press("France", "radio");

    expect(getButton("Call 3114")).toBeOnTheScreen();
    expect(services.crisisSource.requestedCountries).toEqual([]);
  });
});
