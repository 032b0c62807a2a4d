const fs = require("node:fs");
const { createLoopZip } = require("../../__tests__/support/loopFiles");
const { uploadFile } = require("../support/files");
const { expect, test } = require("../support/test");

const BACKUP_FILE = {
  name: "cairnwell-backup-2027-01-11.json",
  bytes: fs.readFileSync(require.resolve("../../__tests__/fixtures/backup-version-1.json")),
};
const LOOP_FILE = { name: "Loop Habits CSV 2027-01-10.zip", bytes: createLoopZip() };

async function waitForText(app, text) {
  await expect(app.page.getByText(text).last()).toBeVisible();
}

test("backup and report", async ({ app }) => {
  const { t } = app;
  await app.open("/settings", "demo");
  await app.page.getByText(t("backup:footnote")).scrollIntoViewIfNeeded();
  await app.capture("settings-data");
  await app.press(t("report:rowTitle"));
  await app.capture("report");
  await app.press(t("back"));
  await app.press(t("backup:restore.title"));
  await app.capture("restore");
  const truncatedFile = { ...BACKUP_FILE, bytes: BACKUP_FILE.bytes.subarray(0, 500) };
  await uploadFile(app, t("backup:chooseFile"), truncatedFile);
  await waitForText(app, t("backup:rejected"));
  await app.capture("restore-rejected");
  await uploadFile(app, t("backup:chooseAnother"), BACKUP_FILE);
  await waitForText(app, t("backup:restore.action"));
  await app.capture("restore-preview");
  await app.press(t("backup:restore.action"));
  await app.capture("restore-confirmation");
});

test("Loop import", async ({ app }) => {
  const { t } = app;
  await app.open("/loop", "empty");
  await app.capture("loop");
  await uploadFile(app, t("backup:chooseFile"), LOOP_FILE);
  await waitForText(app, t("loop:keep"));
  await app.capture("loop-preview");
  await app.press("Stretch", "checkbox");
  await app.press(t("continue"));
  await app.capture("loop-habit");
});

test("failed restore", async ({ app }) => {
  const { t } = app;
  await app.open("/restore", "failing-writes");
  await uploadFile(app, t("backup:chooseFile"), BACKUP_FILE);
  await app.press(t("backup:restore.action"));
  await waitForText(app, t("backup:restore.failed"));
  await app.capture("restore-failed");
});
