const { test } = require("../support/test");

test("onboarding", async ({ app }) => {
  const { t } = app;
  await app.open("/");
  await app.capture("onboarding-welcome");
  await app.press(t("onboarding:welcome.start"));
  await app.press(t("focusAreas.ocd"), "checkbox");
  await app.capture("onboarding-focus");
  await app.press(t("continue"));
  await app.press(t("continue"));
  await app.capture("onboarding-notice");
  await app.press(t("onboarding:notice.acknowledge"), "checkbox");
  await app.press(t("continue"));
  await app.capture("onboarding-template");
  await app.press(t("habitTemplates:delayRitual.name"));
  await app.capture("onboarding-habit");
  await app.press(t("continue"));
  await app.press(t("settings:dailyReminder"), "switch");
  await app.capture("onboarding-permission");
  await app.press(t("notifications:permission.allow"));
  await app.capture("onboarding-reminder");
  await app.press(t("onboarding:reminder.finish"));
  await app.capture("today-first-day");
  await app.press(t("habitTemplates:delayRitual.name"));
  await app.capture("habit-detail-first-day");
});

test("today", async ({ app }) => {
  const { t } = app;
  await app.open("/", "demo");
  await app.capture("today");
  await app.page
    .getByRole("radio", { name: t("habits:tiers.bronze") })
    .first()
    .click();
  await app.capture("today-logged");
  await app.press(t("grace:title"));
  await app.capture("grace");
  await app.press(t("grace:start.illness"));
  await app.capture("grace-active");
  await app.press(t("back"));
  await app.page.getByRole("button", { name: t("grace:end") }).scrollIntoViewIfNeeded();
  await app.capture("today-grace");
});

test("today in other states", async ({ app }) => {
  await app.open("/", "empty");
  await app.capture("today-empty");
  await app.open("/", "week,shifted-clock");
  await app.capture("today-welcome-back");
  await app.open("/", "week,failing-writes");
  await app.press(app.t("habits:tiers.silver"), "radio");
  await app.capture("today-failed-save");
  await app.open("/", "week,failing-reads");
  await app.capture("storage-unreadable");
  await app.open("/habits/unknown", "week");
  await app.capture("not-found");
});

test("habit detail", async ({ app }) => {
  const { t } = app;
  await app.open("/habits/habit-1", "demo");
  await app.capture("habit-detail");
  await app.press(t("habits:detail.logDay"));
  await app.capture("habit-calendar");
  await app.page.getByRole("dialog").getByRole("button", { name: /^8\b/ }).click();
  await app.enterText(t("habits:log.note"), "Raining. Shoes on anyway.");
  await app.capture("habit-log");
  await app.press(t("save"));
  await app.press(t("habits:editor.editTitle"));
  await app.capture("habit-edit");
  await app.press(t("habits:delete.action"));
  await app.capture("habit-delete");
  await app.press(t("habits:delete.archiveInstead"));
  await app.open("/habits/manage", "demo");
  await app.capture("habits-manage");
});

test("new habit", async ({ app }) => {
  const { t } = app;
  await app.open("/habits/new", "empty");
  await app.press(t("habits:editor.save"));
  await app.capture("habit-new-errors");
  await app.press(t("habits:appearance.title"));
  await app.capture("habit-appearance");
  await app.press(t("done"));
  await app.press(t("habits:templates.open"));
  await app.capture("habit-templates");
  await app.press(t("habitTemplates:walk.name"));
  await app.press(t("habits:editor.save"));
  await app.capture("today-template-habit");
  await app.press(t("habits:manage.title"));
  await app.capture("habits-manage-one-habit");
});
