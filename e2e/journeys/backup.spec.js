const { unzipSync } = require("fflate");
const { downloadFile, uploadFile } = require("../support/files");
const { expect, test } = require("../support/test");

test("a backup from one phone restores on another, from onboarding", async ({ app, page }) => {
  await app.open("/settings", "week");
  const backupFile = await downloadFile(app, "Create a backup file");

  await app.open("/", "none");
  await app.press("Restore a backup");
  await uploadFile(app, "Choose a file", backupFile);
  await app.press("Restore this backup");
  await expect(page.getByRole("tab", { name: "Today" })).toBeVisible();

  await app.open("/settings", "none");
  const secondFile = await downloadFile(app, "Create a backup file");
  expect(JSON.parse(secondFile.bytes).collections).toEqual(
    JSON.parse(backupFile.bytes).collections,
  );
});

test("the CSV export downloads a ZIP with the sleep table", async ({ app }) => {
  await app.open("/settings", "week");
  const { bytes } = await downloadFile(app, "Export tables");
  const sleepTable = new TextDecoder().decode(unzipSync(bytes)["sleepEntries.csv"]);
  expect(sleepTable.trim().split("\r\n")).toHaveLength(8);
});
