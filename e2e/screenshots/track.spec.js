const { test } = require("../support/test");

const selectDiary = (app, diary) => app.press(app.t(`track:diaries.${diary}`), "radio");

test("first use of the sleep diary", async ({ app }) => {
  const { t } = app;
  await app.open("/track", "empty");
  await app.capture("sleep-empty");
  await app.press(t("sleep:empty.action"));
  await app.enterText(t("sleep:fields.latencyMin"), "600");
  await app.capture("sleep-form-error");
  await app.enterText(t("sleep:fields.latencyMin"), "30");
  await app.press(t("sleep:fields.finalWake"));
  await app.press(t("decrease", { label: "Hour" }));
  await app.press(t("done"));
  await app.press(t("save"));
  await app.capture("sleep-awake-offer");
  await app.press(t("sleep:awakeOffer.keep"));
  await app.capture("sleep-first-night");
});

test("first use of the food journal and the pacing log", async ({ app }) => {
  const { t } = app;
  await app.open("/track?diary=meals", "empty");
  await app.capture("meals-empty");
  await app.press(t("meals:empty.action"));
  await app.capture("meals-form");
  await app.press(t("save"));
  await app.press(t("meals:add"));
  await app.press(t("track:form.time"));
  for (let hourCount = 0; hourCount < 5; hourCount += 1) {
    await app.press(t("decrease", { label: "Hour" }));
  }
  await app.press(t("done"));
  await app.press(t("save"));
  await app.capture("meals-gap");

  await selectDiary(app, "pacing");
  await app.capture("pacing-empty");
  await app.press(t("pacing:empty.action"));
  await app.enterText(t("pacing:fields.activity"), "Walking");
  await app.capture("pacing-first-form");
  for (const name of ["effort", "fatigueAfter", "pain"]) {
    await app.press(t("increase", { label: t(`pacing:fields.${name}`) }));
  }
  await app.press(t("save"));
  await app.capture("pacing-first-entry");
});

test("first medication", async ({ app }) => {
  const { t } = app;
  await app.open("/track?diary=medications", "empty,notifications-denied");
  await app.capture("medications-empty");
  await app.press(t("medications:empty.action"));
  await app.press(t("medications:form.addTime"));
  await app.press(t("done"));
  await app.enterText(t("medications:fields.pillsLeft"), "6");
  await app.press(t("save"));
  await app.capture("medications-form-error");
  await app.enterText(t("medications:fields.name"), "Lamotrigine");
  await app.press(t("save"));
  await app.capture("medications-low-stock");
  await app.press(t("medications:refill.open"));
  await app.capture("medications-refill");
});

test("sleep diary with records", async ({ app }) => {
  const { t } = app;
  await app.open("/track?diary=sleep", "demo,notifications-granted");
  await app.capture("sleep-window-notice");
  await app.press(t("sleep:window.show"));
  await app.capture("sleep");
  await app.press(t("sleep:window.changeWakeTime"));
  await app.capture("sleep-wake-time");
  await app.press(t("close"));
  await app.press(t("sleep:add"));
  await app.capture("sleep-form");
  await app.press(t("save"));
  await app.press(t("sleep:add"));
  await app.capture("sleep-form-duplicate");
});

test("food journal and pacing log with records", async ({ app }) => {
  const { t } = app;
  await app.open("/track?diary=meals", "demo");
  await app.capture("meals");

  await selectDiary(app, "pacing");
  await app.press(t("pacing:add"));
  await app.enterText(t("pacing:fields.minutes"), "95");
  await app.capture("pacing-form-boom");
  await app.press(t("save"));
  await app.capture("pacing");
});

test("medications with records", async ({ app }) => {
  const { t } = app;
  await app.open("/track?diary=medications", "demo,notifications-granted");
  await app.capture("medications");
  await app.press(`${t("medications:dose.taken")}, Sertraline`);
  await app.capture("medications-marked");
  await app.press("Sertraline, 50 mg");
  await app.press(t("medications:sections.sideEffects.title"), "radio");
  await app.capture("medications-detail");
  await app.press(t("medications:dose.add"));
  await app.capture("medications-dose-form");
  await app.press(t("save"));
  await app.capture("medications-second-dose");
});

test("dose card on Today", async ({ app }) => {
  await app.open("/", "week");
  await app.page
    .getByRole("heading", { name: app.t("medications:today.title") })
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
  await app.capture("today-doses");
});

test("stopped medication", async ({ app }) => {
  const { t } = app;
  await app.open("/track?diary=medications", "week");
  await app.press("Sertraline, 50 mg");
  await app.press(t("edit"));
  await app.press(t("delete"));
  await app.capture("medications-delete");
  await app.press(t("medications:delete.stopInstead"));
  await app.capture("medications-stopped-detail");
  await app.press(t("back"));
  await app.capture("medications-stopped");
});

test("diaries with five years of data", async ({ app }) => {
  await app.open("/track", "five-years");
  for (const diary of ["sleep", "meals", "medications", "pacing"]) {
    await selectDiary(app, diary);
    await app.capture(`${diary}-five-years`);
  }
});
