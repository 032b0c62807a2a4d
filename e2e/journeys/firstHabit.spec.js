const { expect, test } = require("../support/test");

test("a new user onboards, logs a habit, and still has the log after a reload", async ({
  app,
  page,
}) => {
  await app.open("/");
  await app.press("Get started");
  await app.press("Depression or low mood", "checkbox");
  await app.press("Continue");
  await app.press("I understand", "checkbox");
  await app.press("Continue");
  await app.press("Morning walk");
  await app.press("Continue");
  await app.press("Go to Today");
  await app.press("Silver", "radio");
  await expect(page.getByText("Silver logged")).toBeVisible();

  await page.reload();

  await expect(page.getByRole("radio", { name: "Silver" })).toBeChecked();
});
