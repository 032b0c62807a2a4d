import { screen } from "@testing-library/react-native";
import { createNotificationsStandIn } from "../../dev/standIns/notifications";
import { selectRecords } from "../../store/records";
import { MS_PER_MINUTE } from "../../utils/dates";
import { createDoseLogFixture, createMedicationFixture } from "../support/diaryFixtures";
import { backgroundApp, enterText, pickTime, press, renderApp } from "../support/renderApp";

const TAKE_BUTTON = "Taken, Sertraline, 08:00";
const MEDICATION_ROW = /^Sertraline, 50 mg/;

const listLogs = (store) => selectRecords(store.getState(), "doseLogs");
const getMedication = (store) => selectRecords(store.getState(), "medications")[0];

function renderDiary(medicationFields, { doseLogs = [], ...options } = {}) {
  return renderApp({
    path: "/track?diary=medications",
    collections: { medications: [createMedicationFixture(medicationFields)], doseLogs },
    ...options,
  });
}

describe("medication form", () => {
  async function renderFormWithName() {
    const runtime = await renderApp({ path: "/medications/new" });
    await enterText("Name", "Lithium");
    return runtime;
  }

  test("times are saved in clock order", async () => {
    const { store } = await renderFormWithName();

    await pickTime("Add a time", "06:00");
    await press("Save");

    expect(getMedication(store).times).toEqual(["06:00", "08:00"]);
  });

  test("a repeated time is a field error", async () => {
    await renderFormWithName();

    await pickTime("Add a time", "08:00");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Two doses have the same time/);
  });

  test("an as-needed medication is saved with no times", async () => {
    const { store } = await renderFormWithName();

    await press("As needed", "radio");
    await press("Save");

    expect(getMedication(store).times).toEqual([]);
  });

  test("saving a medication with times asks for notification permission", async () => {
    await renderFormWithName();

    await press("Save");

    expect(screen.getByText("Allow notifications?")).toBeOnTheScreen();
  });

  test("a stopped medication leaves today's doses and keeps its history", async () => {
    await renderDiary({}, { doseLogs: [createDoseLogFixture()] });
    await press(MEDICATION_ROW);
    await press("Edit");

    await press(/^Mark as stopped/);
    await press("Back");

    expect(screen.queryByText("Today’s doses")).toBeNull();
    expect(screen.getByRole("button", { name: "Sertraline, Taken at 08:05" })).toBeOnTheScreen();
  });

  test("deleting a medication deletes its doses and returns to the diary", async () => {
    const { store } = await renderDiary({}, { doseLogs: [createDoseLogFixture()] });
    await press(MEDICATION_ROW);
    await press("Edit");

    await press("Delete");
    await press("Delete");

    expect(listLogs(store)).toEqual([]);
    expect(screen.getByText("Keep track of your doses")).toBeOnTheScreen();
  });
});

describe("marking a dose", () => {
  test("one tap on Today logs the dose", async () => {
    const { store } = await renderDiary({}, { path: "/" });

    await press(TAKE_BUTTON);

    expect(listLogs(store)).toMatchObject([
      { taken: true, scheduledDate: "2027-01-11", scheduledTime: "08:00" },
    ]);
  });

  test("Undo removes the log and restores the pill", async () => {
    const { store } = await renderDiary({ pillsLeft: 20 });
    await press(TAKE_BUTTON);

    await press("Undo");

    expect(listLogs(store)).toEqual([]);
    expect(getMedication(store).pillsLeft).toBe(20);
  });

  test("Taken after Skip changes the same log", async () => {
    const { store } = await renderDiary();
    await press("Skip, Sertraline, 08:00");

    await press(TAKE_BUTTON);

    expect(listLogs(store)).toMatchObject([{ taken: true }]);
  });

  test.each([
    ["Cancel", 1],
    ["Log second dose", 2],
  ])("%s on a second dose for one time leaves %i logs", async (answer, expectedLogCount) => {
    const { store } = await renderDiary({}, { doseLogs: [createDoseLogFixture()] });
    await press(TAKE_BUTTON);

    await press(answer);

    expect(listLogs(store)).toHaveLength(expectedLogCount);
  });

  test("a second tap on an as-needed medication asks first", async () => {
    await renderDiary({ times: [] });
    await press(/^Log a dose now/);

    await press(/^Log a dose now/);

    expect(screen.getByText("Sertraline is already marked as taken at 09:00.")).toBeOnTheScreen();
  });

  test("the second-dose question closes the first dose's Undo toast", async () => {
    await renderDiary();
    await press(TAKE_BUTTON);

    await press(TAKE_BUTTON);

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  test("an open dose shows when the medication was last taken", async () => {
    await renderDiary({}, { doseLogs: [createDoseLogFixture({ at: "2027-01-10T08:05:00.000Z" })] });

    expect(screen.getByText("Last taken at 08:05 · Yesterday")).toBeOnTheScreen();
  });

  test("a 23:00 dose is still offered on return to the app at 00:30", async () => {
    const runtime = await renderDiary({ times: ["23:00"] }, { now: "2027-01-10T22:00:00.000Z" });

    await backgroundApp(runtime, 150 * MS_PER_MINUTE);

    expect(
      screen.getByRole("button", { name: "Taken, Sertraline, Yesterday 23:00" }),
    ).toBeOnTheScreen();
  });
});

describe("dose form", () => {
  test("a side effect is listed under its medication", async () => {
    await renderDiary({}, { doseLogs: [createDoseLogFixture()] });
    await press(/^Details/);
    await enterText("Side effects", "Dry mouth");
    await press("Save");

    await press(MEDICATION_ROW);
    await press("Side effects", "radio");

    expect(screen.getByRole("button", { name: "Taken at 08:05, Dry mouth" })).toBeOnTheScreen();
  });

  test("deleting a taken dose restores its pill", async () => {
    const doseLogs = [createDoseLogFixture({ isPillDeducted: true })];
    const { store } = await renderDiary({ pillsLeft: 19 }, { doseLogs });
    await press(/^Details/);

    await press("Delete");
    await press("Delete");

    expect(getMedication(store).pillsLeft).toBe(20);
  });

  test("a time in the future is refused", async () => {
    const { store } = await renderDiary({}, { path: "/medications/sertraline/dose" });

    await pickTime(/^Time/, "09:30");
    await press("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose a time that has already passed.");
    expect(listLogs(store)).toEqual([]);
  });
});

describe("stock", () => {
  test("8 pills show no low-stock notice", async () => {
    await renderDiary({ pillsLeft: 8 });

    expect(screen.queryByText("Sertraline is running low")).toBeNull();
  });

  test.each([
    [7, "7 pills left, enough for 3 days"],
    [0, "No pills left"],
  ])("%i pills at two doses a day show: %s", async (pillsLeft, expectedText) => {
    await renderDiary({ pillsLeft, times: ["08:00", "20:00"] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("a refill adds to the pills left", async () => {
    const { store } = await renderDiary({ pillsLeft: 3 });
    await press("Add a refill");

    await enterText("Pills to add", "30");
    await press("Add pills");

    expect(getMedication(store).pillsLeft).toBe(33);
  });
});

test("denied notifications are shown as reminders off", async () => {
  const notifications = createNotificationsStandIn({ permission: "denied" });

  await renderDiary({}, { services: { notifications } });

  expect(screen.getByRole("button", { name: /^Dose reminders are off/ })).toBeOnTheScreen();
});
