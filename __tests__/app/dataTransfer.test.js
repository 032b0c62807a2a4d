import { screen } from "@testing-library/react-native";
import { selectCoinBalance } from "../../store/coinLedger";
import { selectRecords } from "../../store/records";
import { createBackupBytes, encodeText, readDataset } from "../support/backupFiles";
import { createHabitFixture, createHabitLogFixture } from "../support/fixtures";
import { createLoopZip } from "../support/loopFiles";
import { enterPin, PIN, renderUnlockedApp, synchronousCrypto } from "../support/pin";
import { backgroundApp, enterText, navigateTo, press, renderApp } from "../support/renderApp";

const WALK_COLLECTIONS = { habits: [createHabitFixture()], habitLogs: [createHabitLogFixture()] };
const READING_BACKUP = createBackupBytes({
  createdAt: "2026-12-24T18:30:00.000Z",
  collections: { habits: [createHabitFixture({ id: "read", name: "Read a page" })] },
});
const REMINDER_PATTERN = /may exist only on this phone/;

const listRecords = ({ store }, name) => selectRecords(store.getState(), name);
const listHabitNames = (runtime) => listRecords(runtime, "habits").map(({ name }) => name);

async function chooseFile({ services }, bytes) {
  services.files.nextPickedFile = { name: "picked.txt", bytes };
  await press("Choose a file");
}

describe("Settings", () => {
  test("creating a backup shares a dated file and shows the date", async () => {
    const { services } = await renderApp({ path: "/settings" });
    await press(/^Create a backup file/);
    expect(services.files.sharedFiles).toMatchObject([
      { name: "cairnwell-backup-2027-01-11.json" },
    ]);
    expect(screen.getByText("Last file created: 11 Jan 2027")).toBeOnTheScreen();
  });

  test("a failed export is reported and does not count as a backup", async () => {
    const { services } = await renderApp({ path: "/settings" });
    services.files.shareFile = () => Promise.reject(new Error("Simulated write failure"));
    await press(/^Create a backup file/);
    expect(screen.getByText(/The file couldn’t be created/)).toBeOnTheScreen();
    expect(screen.getByText("No file created yet")).toBeOnTheScreen();
  });

  test("the reminder appears 30 days after the last backup", async () => {
    await renderApp({ path: "/settings", settings: { lastBackupAt: "2026-12-12T10:00:00.000Z" } });
    expect(screen.getByText(REMINDER_PATTERN)).toBeOnTheScreen();
  });

  test("the CSV row shares a ZIP", async () => {
    const { services } = await renderApp({ path: "/settings" });
    await press(/^Export tables/);
    expect(services.files.sharedFiles).toMatchObject([{ name: "cairnwell-tables-2027-01-11.zip" }]);
  });
});

describe("restore", () => {
  async function openPreview() {
    const runtime = await renderApp({ collections: WALK_COLLECTIONS, path: "/settings" });
    await press("Restore a backup");
    await chooseFile(runtime, READING_BACKUP);
    return runtime;
  }

  test("the preview shows the date and changes nothing", async () => {
    const runtime = await openPreview();
    expect(screen.getByText("Backup from 24 December 2026, 18:30")).toBeOnTheScreen();
    expect(listHabitNames(runtime)).toEqual(["Morning walk"]);
  });

  test("confirming replaces the data and opens Today", async () => {
    const runtime = await openPreview();
    await press("Restore this backup");
    await press("Replace everything");
    expect(listHabitNames(runtime)).toEqual(["Read a page"]);
    expect(screen.getByText("Read a page")).toBeOnTheScreen();
  });

  test("cancelling the confirmation keeps the data", async () => {
    const runtime = await openPreview();
    await press("Restore this backup");
    await press("Cancel");
    expect(listHabitNames(runtime)).toEqual(["Morning walk"]);
  });

  test("a failed write is reported and keeps the data", async () => {
    const runtime = await openPreview();
    runtime.services.keyValueStorage.remainingWriteCount = 2;
    await press("Restore this backup");
    await press("Replace everything");
    expect(screen.getByText(/couldn’t be saved, so nothing has changed/)).toBeOnTheScreen();
    expect(listHabitNames(runtime)).toEqual(["Morning walk"]);
  });

  test("a rejected file is explained in the user's language and changes nothing", async () => {
    const runtime = await renderApp({
      collections: WALK_COLLECTIONS,
      settings: { locale: "de" },
      path: "/restore",
    });
    const expectedDataset = readDataset(runtime.store);
    runtime.services.files.nextPickedFile = { name: "a.pdf", bytes: encodeText("%PDF-1.4") };
    await press("Datei auswählen");
    expect(screen.getByText(/^Das ist ein PDF/)).toBeOnTheScreen();
    expect(readDataset(runtime.store)).toEqual(expectedDataset);
  });

  test("an invalid record is named on screen", async () => {
    const runtime = await renderApp({ path: "/restore" });
    const habits = [createHabitFixture({ name: "" })];
    await chooseFile(runtime, createBackupBytes({ collections: { habits } }));
    expect(screen.getByText(/Habits, entry 1: “name” is missing/)).toBeOnTheScreen();
  });

  test("cancelling the picker stays on the introduction", async () => {
    await renderApp({ path: "/restore" });
    await press("Choose a file");
    expect(screen.getByText("Bring your entries back")).toBeOnTheScreen();
  });

  test("a file picked while the app locks is still there after the PIN", async () => {
    const runtime = await renderUnlockedApp({ path: "/restore" });
    let resolvePicker;
    runtime.services.files.pickFile = () => new Promise((resolve) => (resolvePicker = resolve));
    await press("Choose a file");
    await backgroundApp(runtime, 61_000);
    resolvePicker({ name: "a.json", size: 1, readBytes: async () => READING_BACKUP });
    await enterPin(PIN);
    expect(screen.getByText("Backup from 24 December 2026, 18:30")).toBeOnTheScreen();
  });

  test("a restore from onboarding ends on Today", async () => {
    const runtime = await renderApp({ settings: { onboarded: false } });
    await press("Restore a backup");
    await chooseFile(runtime, READING_BACKUP);
    await press("Restore this backup");
    expect(screen.getByRole("tab", { name: "Today" })).toBeOnTheScreen();
  });
});

describe("report", () => {
  async function createPdf({ services }) {
    await press("Create PDF");
    return services.printer.sharedDocuments.at(-1).html;
  }

  test("the PDF has the chosen period and name", async () => {
    const runtime = await renderApp({ path: "/report" });
    await press("14 days", "radio");
    await enterText("Name on the report (optional)", "Sam Ito");
    const html = await createPdf(runtime);
    expect(html).toContain("29 Dec 2026 – 11 Jan 2027");
    expect(html).toContain("Sam Ito");
  });

  test("a section that is switched off is not in the PDF", async () => {
    const runtime = await renderApp({ collections: WALK_COLLECTIONS, path: "/report" });
    await press(/^Habits/, "switch");
    expect(await createPdf(runtime)).not.toContain("Morning walk");
  });

  test("free text starts switched off", async () => {
    await renderApp({ path: "/report" });
    expect(screen.getByRole("switch", { name: /^Include my own words/ })).not.toBeChecked();
  });

  test("with scores hidden, the screen says that the PDF shows them", async () => {
    await renderApp({ path: "/report", settings: { areScoresHidden: true } });
    expect(screen.getByText(/figures that you have hidden/)).toBeOnTheScreen();
  });
});

describe("Loop import", () => {
  async function chooseLoopFile(runtime) {
    await navigateTo("/loop");
    await chooseFile(runtime, createLoopZip());
  }

  async function openPreview(options) {
    const runtime = await renderApp({ ...options, services: { crypto: synchronousCrypto } });
    await chooseLoopFile(runtime);
    return runtime;
  }

  async function importStretch() {
    await press(/^Run/, "checkbox");
    await press("Continue");
    for (const label of ["Bronze", "Silver", "Gold", "After I", "I will", "In"]) {
      await enterText(label, "some words");
    }
    await press("Import");
  }

  test("the preview lists the day counts and the notes that stay behind", async () => {
    await openPreview();
    expect(screen.getByRole("checkbox", { name: /^Stretch, 2 days/ })).toBeChecked();
    expect(screen.getByText("1 note on a day that wasn’t completed")).toBeOnTheScreen();
  });

  test("a completed form adds the habit beside the existing ones, with no coins", async () => {
    const runtime = await openPreview({ collections: WALK_COLLECTIONS });
    await importStretch();
    expect(listHabitNames(runtime)).toEqual(["Morning walk", "Stretch"]);
    expect(selectCoinBalance(runtime.store.getState())).toBe(5);
    expect(screen.getByRole("tab", { name: "Today" })).toBeOnTheScreen();
  });

  test("a habit with an incomplete form is not imported", async () => {
    const runtime = await openPreview();
    await press(/^Run/, "checkbox");
    await press("Continue");
    await press("Import");
    expect(screen.getByText("Add what comes before it.")).toBeOnTheScreen();
    expect(listHabitNames(runtime)).toEqual([]);
  });

  test("a habit that was not daily asks for its weekdays, also beside the button", async () => {
    await openPreview();
    await press(/^Stretch/, "checkbox");
    await press("Continue");
    await press("Import");
    expect(screen.getAllByText("Choose at least one day.")).toHaveLength(2);
  });

  test("going back to a step keeps its text", async () => {
    await openPreview();
    await press("Continue");
    await enterText("Bronze", "One stretch");
    await press("Back");
    await press("Continue");
    expect(screen.getByLabelText("Bronze")).toHaveDisplayValue("One stretch");
  });

  test("a second import offers nothing for an imported habit", async () => {
    const runtime = await openPreview();
    await importStretch();
    await chooseLoopFile(runtime);
    expect(screen.getByText("Already here, with nothing new to add")).toBeOnTheScreen();
  });

  test("the import is blocked past 100 active habits", async () => {
    const habits = Array.from({ length: 99 }, (_, index) =>
      createHabitFixture({ id: `h${index}` }),
    );
    await openPreview({ collections: { habits } });
    expect(screen.getByText(/Choose 1 fewer/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  test("with scores hidden, the preview mentions no coins", async () => {
    await openPreview({ settings: { areScoresHidden: true } });
    expect(screen.getByText("3 habits found")).toBeOnTheScreen();
    expect(screen.queryByText(/coins|scores/)).toBeNull();
  });
});
