const { expect, test } = require("../support/test");

// The permission sheet does not appear once notifications are allowed.
const SCENARIO = "demo,notifications-granted";
const FADE_IN_TIMEOUT_MS = 600;

async function captureAfterFade(app, name) {
  await app.page.waitForTimeout(FADE_IN_TIMEOUT_MS);
  await app.capture(name);
}

async function stepRating(app, direction, labelKey, pressCount) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
    await app.press(app.t(direction, { label: app.t(labelKey) }));
  }
}

test("urge surfing", async ({ app }) => {
  const { t } = app;
  await app.open("/urges", SCENARIO);
  await captureAfterFade(app, "urges-start");
  await app.press(t("urges:history.title"));
  await app.capture("urges-history");
  await app.press(t("back"));
  await stepRating(app, "increase", "urges:rating.start", 4);
  await app.press(t("calming:start"));
  await captureAfterFade(app, "urges-first-minute");
  await app.skipTime(135_000);
  await captureAfterFade(app, "urges-crest");
  await app.skipTime(170_000);
  await stepRating(app, "decrease", "urges:rating.end", 2);
  await captureAfterFade(app, "urges-end");
});

test("urge history without sessions", async ({ app }) => {
  await app.open("/urges/history", "empty");
  await app.capture("urges-history-empty");
});

test("breathing", async ({ app }) => {
  const { t } = app;
  await app.open("/breathing", SCENARIO);
  await captureAfterFade(app, "breathing-start");
  await app.press(t("calming:start"));
  await app.skipTime(113_000);
  await app.capture("breathing-session");
  await app.press(t("pause"));
  await app.capture("breathing-paused");
  await app.press(t("resume"));
  await app.skipTime(200_000);
  await captureAfterFade(app, "breathing-end");
});

test.describe("with reduced motion", () => {
  test.use({ contextOptions: { reducedMotion: "reduce" } });

  test("breathing", async ({ app }) => {
    await app.open("/breathing", SCENARIO);
    await app.press(app.t("calming:start"));
    await app.skipTime(113_000);
    await app.capture("breathing-reduced-motion");
  });

  test("urge surfing", async ({ app }) => {
    await app.open("/urges", SCENARIO);
    await app.press(app.t("calming:start"));
    await app.skipTime(135_000);
    await app.capture("urges-reduced-motion");
  });
});

test("grounding", async ({ app }) => {
  const { t } = app;
  const pressCircle = (noticedCount, itemCount) =>
    app.press(t("grounding:noticedCount", { noticedCount, itemCount }));
  await app.open("/grounding", SCENARIO);
  await captureAfterFade(app, "grounding-start");
  await app.press(t("calming:start"));
  await pressCircle(0, 5);
  await pressCircle(1, 5);
  await captureAfterFade(app, "grounding-sight");
  for (let skipIndex = 0; skipIndex < 4; skipIndex += 1) await app.press(t("grounding:skip"));
  await captureAfterFade(app, "grounding-taste");
  await pressCircle(0, 1);
  await expect(app.page.getByText(t("grounding:end.title"))).toBeVisible();
  await captureAfterFade(app, "grounding-end");
});

test("muscle relaxation", async ({ app }) => {
  const { t } = app;
  async function skipSteps(stepCount) {
    for (let skipIndex = 0; skipIndex < stepCount; skipIndex += 1) {
      await app.press(t("relaxation:skipStep"));
    }
  }
  await app.open("/relaxation", SCENARIO);
  await captureAfterFade(app, "relaxation-start");
  await app.press(t("calming:start"));
  await skipSteps(1);
  await app.skipTime(9000);
  await captureAfterFade(app, "relaxation-tense");
  await skipSteps(6);
  await app.skipTime(18_000);
  await captureAfterFade(app, "relaxation-release");
  await app.press(t("pause"));
  await skipSteps(3);
  await captureAfterFade(app, "relaxation-stomach");
  await skipSteps(3);
  await captureAfterFade(app, "relaxation-paused");
  await skipSteps(1);
  await captureAfterFade(app, "relaxation-end");
});

test("sounds", async ({ app }) => {
  const { t } = app;
  await app.open("/sounds", SCENARIO);
  await app.capture("sounds");
  await app.press(t("sounds:names.ocean"), "switch");
  await app.press(t("sounds:names.forest"), "switch");
  await app.press(t("units.minutes", { minutes: 30 }), "radio");
  await app.capture("sounds-playing");
  await app.press(t("back"));
  await app.press(t("tabs.tools"), "tab");
  await expect(app.page.getByRole("button", { name: t("pause"), exact: true })).toBeVisible();
  await app.capture("sounds-now-playing");
});
