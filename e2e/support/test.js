const { test: baseTest, expect } = require("@playwright/test");
const { AppDriver } = require("./AppDriver");

// Warnings that libraries log in a browser and that no prop prevents.
const LIBRARY_WARNINGS = [
  /useNativeDriver/,
  /Reduced motion setting is enabled/,
  /Selected easing is not currently supported on web/,
  /could not find scrollable ref/,
  /Couldn't load entering\/exiting animation/,
  /pointerEvents is deprecated/,
  /"shadow\*" style props/,
  /transform-origin/,
  /TouchableWithoutFeedback is deprecated/,
];

/** Adds the `app` fixture. A test fails if the page logs a problem or sends anything anywhere. */
const test = baseTest.extend({
  textScale: [1, { option: true }],
  app: async ({ page, baseURL, locale, textScale }, runTest, testInfo) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.message));
    // The preview's crisis lookup is a fake, so the only requests are for the app's own files.
    page.on("request", (request) => {
      const isAppFile = request.method() === "GET" && new URL(request.url()).origin === baseURL;
      if (!isAppFile) problems.push(`Unexpected request ${request.method()} ${request.url()}`);
    });
    page.on("console", (message) => {
      const isProblem = ["warning", "error"].includes(message.type());
      if (isProblem && !LIBRARY_WARNINGS.some((pattern) => pattern.test(message.text()))) {
        problems.push(message.text());
      }
    });
    await runTest(new AppDriver({ page, locale, textScale, projectName: testInfo.project.name }));
    expect(problems).toEqual([]);
  },
});

module.exports = { test, expect };
