import { screen } from "@testing-library/react-native";
import { createFakeAdBanner } from "../../dev/fakeAd";
import { renderLockedApp, renderUnlockedApp } from "../support/pin";
import { backgroundApp, navigateTo, renderApp } from "../support/renderApp";
import {
  DEMO_DATASET,
  listRecordTexts,
  listRoutePatterns,
  resolveRoutePath,
} from "../support/routes";

const AD_ROUTES = ["/", "/learn", "/rewards"];
// Once onboarding is complete, its route redirects to Today.
const PATTERNS = listRoutePatterns().filter((pattern) => pattern !== "/onboarding");
const RECORD_TEXTS = listRecordTexts();
const RENDER_ERROR_TITLE = "This screen had a problem";

function renderWithAd(pattern, options = DEMO_DATASET) {
  const services = { AdBanner: createFakeAdBanner() };
  return renderApp({ ...options, path: resolveRoutePath(pattern), services });
}

/** Returns the texts, labels and field values that contain a record's text. */
function queryRecordTexts(options) {
  const escapedTexts = RECORD_TEXTS.map((text) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&"));
  const pattern = new RegExp(escapedTexts.join("|"));
  return [
    ...screen.queryAllByText(pattern, options),
    ...screen.queryAllByLabelText(pattern, options),
    ...screen.queryAllByDisplayValue(pattern, options),
  ];
}

describe("with the ad loaded", () => {
  test.each(AD_ROUTES)("%s shows it", async (pattern) => {
    await renderWithAd(pattern);

    expect(screen.getByLabelText("Example ad")).toBeOnTheScreen();
  });

  test.each(PATTERNS.filter((pattern) => !AD_ROUTES.includes(pattern)))(
    "%s renders without it",
    async (pattern) => {
      await renderWithAd(pattern);

      expect(screen.queryByText(RENDER_ERROR_TITLE)).toBeNull();
      expect(screen.queryByLabelText("Example ad")).toBeNull();
    },
  );

  test("/onboarding renders without it", async () => {
    await renderWithAd("/onboarding", { settings: { onboarded: false } });

    expect(screen.getByText("Get started")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Example ad")).toBeNull();
  });
});

test.each(PATTERNS.filter((pattern) => pattern.includes("[")))(
  "%s resolves to a record",
  async (pattern) => {
    await renderApp({ ...DEMO_DATASET, path: resolveRoutePath(pattern) });

    expect(screen.queryByText("Nothing here")).toBeNull();
  },
);

describe("while locked", () => {
  test.each(listRoutePatterns())("%s renders no record text at launch", async (pattern) => {
    await renderLockedApp({ ...DEMO_DATASET, path: resolveRoutePath(pattern) });

    expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
    expect(queryRecordTexts({ includeHiddenElements: true })).toHaveLength(0);
  });

  test.each(listRoutePatterns())(
    "%s shows no record text when a link opens it later",
    async (pattern) => {
      await backgroundApp(await renderUnlockedApp(DEMO_DATASET), 60_000);

      await navigateTo(resolveRoutePath(pattern));

      expect(screen.getByText("Enter your PIN")).toBeOnTheScreen();
      expect(queryRecordTexts()).toHaveLength(0);
    },
  );

  test("queryRecordTexts finds record text once the app is unlocked", async () => {
    await renderUnlockedApp(DEMO_DATASET);

    expect(queryRecordTexts().length).toBeGreaterThan(0);
  });
});
