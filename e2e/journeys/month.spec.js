// Each journey is one person's month, entered day by day through the screens.
const { MS_PER_DAY, MS_PER_MINUTE } = require("../../utils/dates");
const { expect, test } = require("../support/test");

const MONTH_DAY_COUNT = 28;

test.describe.configure({ timeout: 600_000 });
test.use({ reducedMotion: "reduce" });

async function completeOnboarding(app, { focusAreas, template }) {
  await app.open("/", "notifications-granted");
  await app.press("Get started");
  for (const focusArea of focusAreas) await app.press(focusArea, "checkbox");
  await app.press("Continue");
  await app.press("I understand", "checkbox");
  await app.press("Continue");
  await app.press(template);
  await app.press("Continue");
  await app.press("Go to Today");
}

async function repeatDaily(app, dayCount, runDay) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    await runDay(dayIndex);
    await app.skipTime(MS_PER_DAY);
  }
}

async function logHabit(app, tier) {
  await app.press("Today", "tab");
  await app.press(tier, "radio");
}

async function setRating(app, label, stepCount) {
  // The first tap selects the middle of the scale.
  await app.press(`Increase: ${label}`);
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    await app.press(`${stepCount > 0 ? "Increase" : "Decrease"}: ${label}`);
  }
}

async function logNight(app, latencyMin) {
  await app.press("Track", "tab");
  await app.press(/^Add (last )?night/);
  await app.enterText("Minutes to fall asleep", String(latencyMin));
  await app.press("Save");
}

async function openTool(app, name) {
  await app.press("Tools", "tab");
  await app.press(name);
}

async function takeGad7(app, answer) {
  await openTool(app, "Screeners");
  await app.press("GAD-7", "radio");
  await app.press("Take the GAD-7");
  for (let itemIndex = 0; itemIndex < 7; itemIndex += 1) {
    await app.press(answer, "radio");
    await app.press(/^(Continue|See result)$/);
  }
  await app.press("Back");
  await app.press("Back");
}

async function addLadderStep(app, text) {
  await openTool(app, "Exposure ladder");
  await app.press("Add a step");
  await app.enterText("What will you face?", text);
  await setRating(app, "How much distress do you expect?", 2);
  await app.press("Save");
  await app.press("Back");
}

async function runExposure(app, text, stepCount) {
  await openTool(app, "Exposure ladder");
  await app.press(text);
  await app.press("Start an exposure");
  await setRating(app, "Your distress right now", stepCount);
  await app.press("Start the timer");
  await app.skipTime(5 * MS_PER_MINUTE);
  await setRating(app, "How strong is it now?", 1);
  await app.press("Save rating");
  await app.skipTime(3 * MS_PER_MINUTE);
  await app.press("Finish exposure");
  await setRating(app, "How strong is it now?", -3);
  await app.press("Save exposure");
  for (let screenCount = 0; screenCount < 3; screenCount += 1) await app.press("Back");
}

async function logActivity(app, minutes) {
  await app.press("Track", "tab");
  await app.press("Pacing", "radio");
  await app.press(/^Add (an )?activity/);
  await app.enterText("What did you do?", "Gardening");
  await app.enterText(/^Minutes/, String(minutes));
  for (const label of ["Effort", "Fatigue after", "Pain"]) await app.press(`Decrease: ${label}`);
  await app.press("Save");
}

async function openReport(app, testInfo) {
  await app.press("Insights", "tab");
  await app.press("For my therapist");
  await app.press("30 days", "radio");
  await app.press("Create PDF");
  const reportPage = await app.page.context().newPage();
  await reportPage.setContent(await app.page.locator("iframe").getAttribute("srcdoc"));
  await reportPage.pdf({ path: testInfo.outputPath("report.pdf"), preferCSSPageSize: true });
  return reportPage.locator("body");
}

test("a month with OCD and insomnia ends in a report of that month", async ({ app }, testInfo) => {
  const stepText = "Lock the door once";
  await completeOnboarding(app, { focusAreas: ["OCD", "Insomnia"], template: "Delay a ritual" });
  await addLadderStep(app, stepText);

  for (const [weekIndex, answer] of ["Nearly every day", null, "Several days", null].entries()) {
    if (answer) await takeGad7(app, answer);
    await runExposure(app, stepText, 4 - weekIndex);
    await repeatDaily(app, MONTH_DAY_COUNT / 4, async (dayIndex) => {
      await logNight(app, 90 - weekIndex * 20 + dayIndex);
      await logHabit(app, dayIndex % 2 === 0 ? "Bronze" : "Gold");
    });
  }
  await app.capture("month-ocd-today");
  await app.press("Track", "tab");
  await app.press("Show my window");
  await app.capture("month-ocd-sleep");

  await expect(await openReport(app, testInfo)).toContainText(
    /21.*Severe.*Delay a ritual.*28 nights/is,
  );
});

test("a month with ADHD and pain loses nothing to a missed week", async ({
  app,
  page,
}, testInfo) => {
  await completeOnboarding(app, { focusAreas: ["ADHD", "Chronic pain"], template: "Plan the day" });
  await repeatDaily(app, 14, async (dayIndex) => {
    await logActivity(app, dayIndex === 13 ? 120 : 40);
    await logHabit(app, "Silver");
  });

  await app.skipTime(7 * MS_PER_DAY);
  await expect(page.getByText("Welcome back. Bronze is enough today.")).toBeVisible();
  await app.capture("month-adhd-return");
  await repeatDaily(app, 7, async () => {
    await logActivity(app, 30);
    await logHabit(app, "Bronze");
  });
  await app.press("Plan the day");
  await expect(page.getByText("21days in chain")).toBeVisible();
  await app.capture("month-adhd-habit");
  await app.press("Back");

  await expect(await openReport(app, testInfo)).toContainText(/Plan the day.*Pacing/is);
});
