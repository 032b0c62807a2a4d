const { test, expect } = require("../support/test");

const LESSON_COUNT = 18;

async function captureText(app, text, name) {
  await app.page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => {
      element.style.scrollMarginTop = "32px";
      element.scrollIntoView();
    });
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
  await captureText(
    app,
    t("lessons:list.progress", { read: 1, total: LESSON_COUNT }),
    "learn-one-read",
  );
});

const DIAGRAM_LESSON_IDS = {
  "text diagrams": ["distortions", "activation", "suds"],
  "curve diagrams": ["erp", "urgeSurfing", "pacing", "relapse"],
};

for (const [title, lessonIds] of Object.entries(DIAGRAM_LESSON_IDS)) {
  test(title, async ({ app }) => {
    const { t } = app;
    await app.open("/learn", "empty");
    for (const lessonId of lessonIds) {
      await app.press(t(`lessonTexts:${lessonId}.title`));
      await captureText(app, t(`lessons:diagrams.${lessonId}.title`), `lesson-${lessonId}`);
      await app.press(t("back"));
    }
  });
}

test("every lesson read", async ({ app }) => {
  const { t } = app;
  await app.open("/learn", "empty");
  await app.press(t("lessons:list.startHere", { minutes: 3 }));
  for (let readCount = 1; readCount < LESSON_COUNT; readCount += 1) {
    await app.page.getByText(t("lessons:reader.nextLesson")).scrollIntoViewIfNeeded();
    await expect(
      app.page.getByText(t("lessons:readingTimeRead", { minutes: 3 })).filter({ visible: true }),
    ).toHaveCount(1);
    await app.press(t("lessons:readingTime", { minutes: 3 }));
  }
  await app.press(t("lessonTexts:relapse.actionLabel"));
  await app.press(t("back"));
  await app.capture("learn-all-read");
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

test("lesson list with five years of data", async ({ app }) => {
  await app.open("/learn", "five-years");
  await app.capture("learn-five-years");
});
