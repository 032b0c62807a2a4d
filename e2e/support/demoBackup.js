const { expect } = require("@playwright/test");
const { DEMO_DATASET } = require("../../__tests__/support/routes");
const { uploadFile } = require("./files");

/** Restores DEMO_DATASET into a new install. `collections` replaces those of the same name. */
async function restoreDemoBackup(app, collections = {}) {
  const backup = {
    app: "cairnwell",
    formatVersion: 1,
    createdAt: "2027-01-11T09:00:00.000Z",
    ...DEMO_DATASET,
    collections: { ...DEMO_DATASET.collections, ...collections },
  };
  await app.open("/restore");
  await uploadFile(app, app.t("backup:chooseFile"), {
    name: "backup.json",
    bytes: JSON.stringify(backup),
  });
  await app.press(app.t("backup:restore.action"));
  await expect(app.page.getByRole("tab").first()).toBeVisible();
}

module.exports = { restoreDemoBackup };
