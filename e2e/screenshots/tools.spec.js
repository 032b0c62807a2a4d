const { test } = require("../support/test");

const MS_PER_MINUTE = 60_000;
const TOAST_DURATION_MS = 5000;

async function openTool(app, id) {
  await app.press(app.t(`tools:tiles.${id}.title`));
}

/** Sets the unset slider `label` to 50, then moves it by `stepCount` steps of 5. */
async function rate(app, label, stepCount) {
  const buttonName = app.t(stepCount < 0 ? "decrease" : "increase", { label });
  for (let tapCount = 0; tapCount <= Math.abs(stepCount); tapCount += 1) {
    await app.press(buttonName);
  }
}

async function answerStep(app, questionKey, text) {
  await app.enterText(app.t(questionKey), text);
  await app.press(app.t("continue"));
}

test("first use of the thought record and the analysis", async ({ app }) => {
  const { t } = app;
  await app.open("/tools", "empty");
  await app.capture("tools-empty");
  await openTool(app, "thoughts");
  await app.capture("thoughts-intro");
  await app.press(t("thoughts:list.add"));
  await app.press(t("continue"));
  await app.capture("thought-situation-error");
  await answerStep(app, "thoughts:steps.situation.question", "I had no reply by evening.");
  await answerStep(app, "thoughts:steps.thought.question", "They must be angry with me.");
  await app.press(t("thoughts:emotions.anxious"), "radio");
  await rate(app, t("thoughts:steps.emotion.ratingLabel"), 4);
  await app.capture("thought-emotion");
  await app.press(t("continue"));
  await app.press(t("thoughts:distortions.jumpingToConclusions.name"), "radio");
  await app.capture("thought-distortion");
  await app.press(t("continue"));
  await app.capture("thought-reframe");
  await answerStep(app, "thoughts:steps.reframe.question", "People are often slow to reply.");
  await rate(app, t("thoughts:emotions.anxious"), -2);
  await app.capture("thought-second-rating");
  await app.press(t("save"));
  await app.capture("thought-result");
  await app.skipTime(TOAST_DURATION_MS);
  await app.press(t("back"));
  await app.press(t("back"));

  await openTool(app, "analyses");
  await app.capture("analyses-intro");
  await app.press(t("analyses:add"));
  await answerStep(app, "analyses:fields.trigger.question", "Closing the front door on my way out");
  await app.capture("analysis-step");
  await answerStep(app, "analyses:fields.compulsion.question", "Trying the handle three times");
  await answerStep(app, "analyses:fields.shortTermRelief.question", "The doubt goes quiet");
  await app.enterText(t("analyses:fields.longTermCost.question"), "I am late most mornings");
  await app.press(t("save"));
  await app.capture("analysis");
  await app.press(t("analyses:ladder.add"));
  await app.capture("analysis-on-ladder");
  await app.press(t("back"));
  await app.capture("analyses");
});

test("first use of the screeners, the ladder and the relapse plan", async ({ app }) => {
  const { t } = app;
  await app.open("/tools", "empty");
  await openTool(app, "screeners");
  await app.capture("screeners-intro");
  await app.press(t("screeners:list.start", { name: "PHQ-9" }));
  for (let itemIndex = 0; itemIndex < 8; itemIndex += 1) {
    await app.press(t("screeners:published.answers.2"), "radio");
    if (itemIndex === 7) await app.capture("screener-item");
    await app.press(t("continue"));
  }
  await app.press(t("screeners:published.answers.1"), "radio");
  await app.capture("screener-item-9");
  await app.press(t("screeners:form.submit"));
  await app.capture("screener-result-crisis");
  await app.press(t("back"));
  await app.capture("screeners-one-result");
  await app.press(t("back"));

  await openTool(app, "exposures");
  await app.capture("ladder-intro");
  await app.press(t("exposures:ladder.add"));
  await app.press(t("save"));
  await app.capture("ladder-item-errors");
  await app.press(t("back"));
  await app.press(t("back"));

  await openTool(app, "relapse");
  await app.capture("relapse-intro");
  await app.press(t("relapse:create"));
  await app.press(t("relapse:sections.green.suggestions.walk"), "checkbox");
  await app.press(t("relapse:form.addOwn"));
  await app.enterText(t("relapse:form.ownItem", { number: 1 }), "Choir on Thursdays");
  await app.capture("relapse-form");
  await app.press(t("save"));
  await app.press(t("relapse:tiers.red.name"), "radio");
  await app.capture("relapse-red-empty");
  await app.press(t("relapse:addTo", { title: t("relapse:sections.contacts.title") }));
  await app.press(t("relapse:contacts.add"));
  await app.press(t("save"));
  await app.capture("relapse-contacts-errors");
});

test("tools with records", async ({ app }) => {
  const { t } = app;
  await app.open("/tools", "demo");
  await app.capture("tools");
  await openTool(app, "thoughts");
  await app.capture("thoughts");
  await app.enterText(t("thoughts:list.search"), "xylophone");
  await app.capture("thoughts-no-match");
  await app.press(t("thoughts:list.clearSearch"));
  await app.press(t("thoughts:list.add"));
  await app.capture("thought-first-step");
  await app.press(t("back"));
  await app.press(t("back"));

  await openTool(app, "screeners");
  await app.capture("screeners");
  await app.page
    .getByRole("button", { name: /, \d+$/ })
    .first()
    .click();
  await app.capture("screener-result");
  await app.press(t("back"));
  await app.press(t("screeners:list.start", { name: "PHQ-9" }));
  await app.capture("screener-retake");
  await app.press(t("notNow"));
  await app.press(t("back"));

  await openTool(app, "relapse");
  await app.capture("relapse-green");
  await app.press(t("relapse:tiers.yellow.name"), "radio");
  await app.capture("relapse-yellow");
  await app.press(t("relapse:tiers.red.name"), "radio");
  await app.capture("relapse-red");
});

test("exposure", async ({ app }) => {
  const { t } = app;
  await app.open("/tools", "demo");
  await openTool(app, "exposures");
  await app.capture("ladder");
  await app.press("Leave for a weekend without checking");
  await app.capture("ladder-item-empty");
  await app.press(t("back"));
  await app.press("Leave home without rechecking the lock");
  await app.capture("ladder-item");
  await app.press(t("exposures:item.start"));
  await rate(app, t("exposures:start.sudsLabel"), 3);
  await app.enterText(t("exposures:start.prediction"), "The door will be open all day.");
  await app.capture("exposure-start");
  await app.press(t("exposures:start.submit"));
  await app.press(t("notifications:permission.allow"));
  await app.capture("exposure-waiting");
  for (const stepCount of [6, 3]) {
    await app.skipTime(5 * MS_PER_MINUTE);
    await rate(app, t("exposures:session.sudsLabel"), stepCount);
    await app.press(t("exposures:session.saveRating"));
  }
  await app.press(t("exposures:session.compulsion"));
  await app.skipTime(10 * MS_PER_MINUTE);
  await rate(app, t("exposures:session.sudsLabel"), -1);
  await app.capture("exposure-rating");
  await app.press(t("exposures:session.saveRating"));
  await app.press(t("exposures:session.finish"));
  await app.capture("exposure-finish");
  await app.open("/tools", "demo");
  await app.capture("tools-running-timer");
  await app.skipTime(180 * MS_PER_MINUTE);
  await app.press(t("tools:timers.returnTo.exposure"));
  await app.capture("exposure-stale");
  await app.press(t("increase", { label: t("exposures:stale.duration") }));
  await rate(app, t("exposures:stale.sudsLabel"), -3);
  await app.press(t("exposures:finish.submit"));
  await app.capture("exposure-result");
  await app.skipTime(TOAST_DURATION_MS);
  await app.press(t("edit"));
  await app.capture("exposure-edit");
  await app.open("/exposures/session", "demo");
  await app.capture("exposure-none");
});

test("tools with OCD as a focus area and scores hidden", async ({ app }) => {
  const { t } = app;
  await app.open("/settings", "demo");
  await app.press(t("settings:hideScores"), "switch");
  await app.press(t("settings:focusAreas"));
  await app.press(t("focusAreas.ocd"), "checkbox");
  await app.open("/tools", "demo");
  await openTool(app, "thoughts");
  await app.press(t("thoughts:list.add"));
  await app.capture("thought-obsession-notice");
  await app.enterText(t("thoughts:steps.situation.question"), "I had no reply by evening.");
  await app.press(t("back"));
  await app.press(t("tools:continueDraft"));
  await app.capture("thought-draft");
  await app.press(t("back"));
  await app.press(t("back"));
  await openTool(app, "screeners");
  await app.capture("screeners-scores-hidden");
  await app.page
    .getByRole("button", { name: t("screeners:bands.mild") })
    .first()
    .click();
  await app.capture("screener-result-scores-hidden");
  await app.press(t("screeners:delete.action"));
  await app.capture("screener-delete");
});
