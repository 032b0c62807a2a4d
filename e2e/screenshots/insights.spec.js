const { DEMO_DATASET } = require("../../__tests__/support/routes");
const { restoreDemoBackup } = require("../support/demoBackup");
const { expect, test } = require("../support/test");

async function scrollToHeading(app, name) {
  await app.page
    .getByRole("heading", { name })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: "start" }));
}

async function selectSeries(app, axis, name) {
  const title = app.t(`insights:correlation.picker.${axis}`);
  await app.press(app.t("insights:correlation.pickerLabel", { title, name: "" }).trim());
  await app.press(new RegExp(`^${name}`), "radio");
}

test("insights with months of data", async ({ app }) => {
  const { t } = app;
  await app.open("/insights", "demo");
  await expect(app.page.getByText(t("insights:distortions.title"))).toBeVisible();
  await app.capture("insights");
  await scrollToHeading(app, t("insights:review.title"));
  await app.capture("insights-review");
  await scrollToHeading(app, t("habits:detail.heatmap"));
  await app.capture("insights-trends");
  await scrollToHeading(app, t("insights:distortions.title"));
  await app.capture("insights-patterns");
  await app.press(t("insights:period.30"), "radio");
  await app.press(t("insights:correlation.lag.nextDay"), "radio");
  await app.capture("insights-no-link");
  await app.press(t("insights:series.mood.name"));
  await app.capture("insights-picker");
});

test("insights with little data", async ({ app }) => {
  await app.open("/insights", "empty");
  await app.capture("insights-empty");
  await app.open("/insights", "week");
  await app.capture("insights-week");
});

test("insights with five years of data", async ({ app }) => {
  const { t } = app;
  await app.open("/insights", "five-years");
  await app.press(t("insights:period.365"), "radio");
  await selectSeries(app, "x", "Morning walk");
  await app.press(t("previousMonth"));
  await scrollToHeading(app, t("tabs.insights"));
  await app.capture("insights-five-years");
});

test("insights and rewards with scores hidden", async ({ app }) => {
  await app.open("/settings", "demo");
  await app.press(app.t("settings:hideScores"), "switch");
  await app.open("/insights", "demo");
  await expect(app.page.getByText(app.t("insights:distortions.title"))).toBeVisible();
  await app.capture("insights-scores-hidden");
  await app.open("/rewards", "demo");
  await app.capture("rewards-hidden");
});

test("insights with a constant series", async ({ app }) => {
  await restoreDemoBackup(app, {
    checkIns: DEMO_DATASET.collections.checkIns.map((checkIn) => ({ ...checkIn, mood: 3 })),
    mealEntries: [],
  });
  await app.press(app.t("tabs.insights"), "tab");
  await app.capture("insights-constant");
});
