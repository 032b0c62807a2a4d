import { screen } from "@testing-library/react-native";
import { createDemoDataset, readDataset } from "../support/backupFiles";
import { createHabitFixture, createHabitLogFixtures } from "../support/fixtures";
import { getVisibleText } from "../support/getVisibleText";
import { createPhq9Fixture } from "../support/phq9Fixture";
import { navigateTo, press, relaunchApp, renderApp } from "../support/renderApp";

test("check 11: a backup restores all records after delete-all", async () => {
  const runtime = await renderApp({ ...createDemoDataset(), path: "/settings" });
  const { files } = runtime.services;
  await press(/^Create a backup file/);
  const expectedDataset = readDataset(runtime.store);
  files.nextPickedFile = files.sharedFiles[0];

  await press(/^Delete all data/);
  await press("Delete all data");
  await press("Delete everything");
  await press("Restore a backup");
  await press("Choose a file");
  await press("Restore this backup");

  expect(screen.getByRole("tab", { name: "Today" })).toBeOnTheScreen();
  expect(readDataset((await relaunchApp(runtime)).store)).toEqual(expectedDataset);
});

// e2e/journeys/report.spec.js prints this HTML and counts the A4 pages of the PDF.
test("check 12: the PDF has two A4 pages with the screener history and habit scores", async () => {
  const { services } = await renderApp({
    collections: {
      habits: [createHabitFixture({ startDate: "2026-12-01" })],
      habitLogs: createHabitLogFixtures({
        startDate: "2026-12-01",
        endDate: "2027-01-10",
        tier: "silver",
      }),
      screenerResults: [createPhq9Fixture({ item9: 1 })],
    },
  });
  await navigateTo("/report");
  await press("Create PDF");

  const [{ name, html }] = services.printer.sharedDocuments;
  expect(name).toBe("cairnwell-summary-2027-01-11.pdf");
  expect(html).toContain("size: A4");
  expect(html.match(/class="page"/g)).toHaveLength(2);
  expect(getVisibleText(html)).toContain("5 Jan 2027 17 Moderately severe ▲ 1");
  expect(getVisibleText(html)).toContain("Morning walk 0 41 0 — 50");
});
