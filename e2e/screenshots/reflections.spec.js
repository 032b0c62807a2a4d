const { test } = require("../support/test");

test("check-in and reflections", async ({ app }) => {
  const { t } = app;
  await app.open("/", "empty");
  await app.press(t("moods.3"), "radio");
  await app.page.getByRole("button", { name: t("reflections:today") }).scrollIntoViewIfNeeded();
  await app.capture("today-check-in");
  await app.press(t("reflections:openList"));
  await app.capture("reflections-empty");
  await app.press(t("reflections:write"));
  await app.enterText(t("reflections:answer"), "The phone call took two minutes, not an hour.");
  await app.capture("reflection-new");
  await app.press(t("save"));
  await app.capture("reflections");
  await app.press(t("reflections:custom.title"));
  await app.capture("reflection-prompts-empty");
  await app.press(t("reflections:custom.add"));
  await app.enterText(t("reflections:custom.text"), "What did the garden look like today?");
  await app.press(t("save"));
  await app.capture("reflection-prompts");
});

test("reflections with five years of data", async ({ app }) => {
  await app.open("/reflections", "five-years");
  await app.capture("reflections-five-years");
  await app.page.getByRole("button", { name: "The phone call" }).first().click();
  await app.capture("reflection-edit");
});
