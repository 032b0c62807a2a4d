const { test: baseTest, expect } = require("@playwright/test");
const { AppDriver } = require("./AppDriver");

// Warnings that libraries log in a browser and that no prop prevents.
const LIBRARY_WARNINGS = [
  /useNativeDriver/,
  /Selected easing is not currently supported on web/,
  /could not find scrollable ref/,
  /Couldn't load entering\/exiting animation/,
  /pointerEvents is deprecated/,
  /"shadow\*" style props/,
  /transform-origin/,
  /TouchableWithoutFeedback is deprecated/,
];

/** Adds the `app` fixture, and fails a test that logs a warning or an error to the console. */
const test = baseTest.extend({
  textScale: [1, { option: true }],
  app: async ({ page, locale, textScale }, runTest, testInfo) => {
    const problems = [];
    page.on("pageerror", (error) => problems.push(error.message));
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
