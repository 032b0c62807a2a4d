// Opens every route in app/ directly, so that a screen with no spec of its own is still checked.
const {
  DEMO_DATASET,
  listRoutePatterns,
  resolveRoutePath,
} = require("../../__tests__/support/routes");
const { uploadFile } = require("../support/files");
const { expect, test } = require("../support/test");

const BACKUP = {
  app: "cairnwell",
  formatVersion: 1,
  createdAt: "2027-01-11T09:00:00.000Z",
  ...DEMO_DATASET,
};

test("every route", async ({ app, page }) => {
  test.setTimeout(600_000);
  await app.open("/restore");
  await uploadFile(app, app.t("backup:chooseFile"), {
    name: "backup.json",
    bytes: JSON.stringify(BACKUP),
  });
  await app.press(app.t("backup:restore.action"));
  await expect(page.getByRole("tab").first()).toBeVisible();

  for (const pattern of listRoutePatterns()) {
    await app.open(resolveRoutePath(pattern));
    await app.capture(`route${pattern.replace(/[[\]+]/g, "").replaceAll("/", "-")}`);
  }
});
