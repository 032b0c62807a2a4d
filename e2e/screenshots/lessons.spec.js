const { test, expect } = require("../support/test");

async function captureText(app, text, name) {
  await app.page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
  await app.capture(name);
}

test("lesson list and reader", async ({ app }) => {
  const { t } = app;
  await app.open("/learn", "week");
  await app.capture("learn");
  await app.press(t("lessonTexts:anxietyCycle.title"));
  await app.capture("lesson");
  await captureText(app, t("lessons:diagrams.anxietyCycle.title"), "lesson-cycle");
  await captureText(app, t("lessons:reader.example"), "lesson-example");
  await captureText(app, t("lessons:reader.nextLesson"), "lesson-end");
  await app.press(t("back"));
  await captureText(app, t("lessons:list.progress", { read: 1, total: 18 }), "learn-one-read");
});

test("lesson diagrams", async ({ app }) => {
  const { t } = app;
  await app.open("/learn", "empty");
  for (const lessonId of [
    "distortions",
    "activation",
    "suds",
    "erp",
    "urgeSurfing",
    "pacing",
    "relapse",
  ]) {
    await app.press(t(`lessonTexts:${lessonId}.title`));
    await captureText(app, t(`lessons:diagrams.${lessonId}.title`), `lesson-${lessonId}`);
    await app.press(t("back"));
  }
});

test("next step", async ({ app }) => {
  const { t } = app;
  await app.open("/", "empty");
  await captureText(app, t("suggestions:title"), "next-step-lesson");
  await app.press(t("suggestions:readLesson", { minutes: 3 }));
  await app.press(t("lessonTexts:anxietyCycle.actionLabel"));
  await app.press(t("back"));
  await app.press(t("suggestions:readLesson", { minutes: 3 }));
  await app.press(t("lessonTexts:sleep.actionLabel"));
  await expect(app.page).toHaveURL(/\/track\?diary=sleep/);
  await app.press(t("tabs.today"), "tab");
  await captureText(app, t("suggestions:title"), "next-step-screener");
  await app.press(t("suggestions:dismiss"));
  await app.capture("next-step-dismissed");
  await app.open("/", "empty,shifted-clock");
  await captureText(app, t("suggestions:title"), "next-step-sleep-diary");
});
