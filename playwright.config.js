const { defineConfig } = require("@playwright/test");
const { findChromium } = require("./scripts/findChromium");

const PREVIEW_PORT = 8391;
// PREVIEW_URL points the run at a server that is already running, such as `npm run dev`.
const previewUrl = process.env.PREVIEW_URL;

const SCREENSHOT_VARIANTS = {
  dark: { colorScheme: "dark" },
  light: { colorScheme: "light" },
  "german-small": { colorScheme: "dark", locale: "de-DE", viewport: { width: 320, height: 568 } },
  "large-text": { colorScheme: "light", viewport: { width: 340, height: 844 }, textScale: 2 },
};

module.exports = defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: "75%",
  reporter: "list",
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "journeys", testDir: "e2e/journeys" },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: "e2e/screenshots",
      use,
    })),
  ],
  webServer: previewUrl
    ? undefined
    : { command: `node scripts/servePreview.js ${PREVIEW_PORT}`, port: PREVIEW_PORT },
});
