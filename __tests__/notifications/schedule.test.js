import { HABIT_ICON_NAMES } from "../../constants/habitAppearance";
import { HABIT_EMOJIS } from "../../notifications/habitEmojis";
import { endFreeze, startFreeze } from "../../store/grace";
import { logHabit, undoHabitLog } from "../../store/habitLogs";
import { updateHabit } from "../../store/habits";
import { saveRecord } from "../../store/records";
import { updateDeviceSettings, updateSettings } from "../../store/settings";
import { startTimer } from "../../store/timers";
import { startTestRuntime } from "../support/createTestRuntime";
import { createHabitFixture } from "../support/fixtures";
import { grantNotifications, listScheduled, listScheduledIds } from "../support/notifications";

const WALK = createHabitFixture({ reminderTime: "19:00", icon: "footprints" });
const SERTRALINE = { id: "sertraline", name: "Sertraline", dose: "50 mg", times: ["08:00"] };

function startWith({ habits = [], medications = [], ...options }) {
  return startTestRuntime(grantNotifications({ collections: { habits, medications }, ...options }));
}

const waitForSync = () => jest.advanceTimersByTimeAsync(0);

function listTriggerTimestamps(runtime, prefix) {
  return listScheduled(runtime, prefix).map(({ trigger }) => new Date(trigger.epochMs).toJSON());
}

describe("habit reminders", () => {
  test("cover the scheduled days of the next two weeks", async () => {
    const runtime = await startWith({ habits: [{ ...WALK, scheduleDays: [1, 3] }] });

    expect(listScheduledIds(runtime)).toEqual([
      "habit:walk:2027-01-11",
      "habit:walk:2027-01-13",
      "habit:walk:2027-01-18",
      "habit:walk:2027-01-20",
    ]);
  });

  test.each([{ reminderTime: null }, { archived: true }])(
    "skip a habit with %j",
    async (values) => {
      expect(listScheduledIds(await startWith({ habits: [{ ...WALK, ...values }] }))).toEqual([]);
    },
  );

  test("skip a day once it is logged", async () => {
    const runtime = await startWith({ habits: [{ ...WALK, scheduleDays: [1] }] });

    logHabit(runtime.store, { habitId: "walk", tier: "bronze" });
    await waitForSync();

    expect(listScheduledIds(runtime)).toEqual(["habit:walk:2027-01-18"]);
  });

  test("return when the log is undone", async () => {
    const runtime = await startWith({ habits: [WALK] });
    logHabit(runtime.store, { habitId: "walk", tier: "bronze" });
    await waitForSync();

    undoHabitLog(runtime.store, { habitId: "walk", date: "2027-01-11" });
    await waitForSync();

    expect(listScheduledIds(runtime)).toContain("habit:walk:2027-01-11");
  });

  test("drop today's reminder when its time is moved into the past", async () => {
    const runtime = await startWith({ habits: [{ ...WALK, scheduleDays: [1] }] });

    updateHabit(runtime.store, "walk", { reminderTime: "07:00" });
    await waitForSync();

    expect(listTriggerTimestamps(runtime)).toEqual(["2027-01-18T07:00:00.000Z"]);
  });

  test("at 01:30 with a 04:00 day start fire in the night after their date", async () => {
    const runtime = await startWith({
      habits: [{ ...WALK, reminderTime: "01:30" }],
      settings: { dayStartTime: "04:00" },
    });

    expect(listTriggerTimestamps(runtime, "habit:walk:2027-01-11")).toEqual([
      "2027-01-12T01:30:00.000Z",
    ]);
  });

  test("keep their local time across a clock change", async () => {
    const runtime = await startWith({
      habits: [{ ...WALK, scheduleDays: [1] }],
      now: "2027-03-22T09:00:00Z",
      timeZone: "Europe/Berlin",
    });

    expect(listTriggerTimestamps(runtime)).toEqual([
      "2027-03-22T18:00:00.000Z",
      "2027-03-29T17:00:00.000Z",
    ]);
  });

  test("have an emoji for every habit icon", () => {
    expect(Object.keys(HABIT_EMOJIS)).toEqual(HABIT_ICON_NAMES);
  });
});

describe("medication reminders", () => {
  test("repeat daily, once per distinct time", async () => {
    const medications = [SERTRALINE, { id: "iron", name: "Iron", times: ["08:00", "21:30"] }];

    expect(listScheduled(await startWith({ medications })).map(({ trigger }) => trigger)).toEqual([
      { type: "daily", hour: 8, minute: 0 },
      { type: "daily", hour: 21, minute: 30 },
    ]);
  });

  test("say Check today's doses and open the dose list", async () => {
    expect(listScheduled(await startWith({ medications: [SERTRALINE] }))).toMatchObject([
      { title: "Check today’s doses", data: { path: "/track?diary=medications" } },
    ]);
  });

  test("skip a stopped medication", async () => {
    const medications = [{ ...SERTRALINE, isStopped: true, refillDate: "2027-01-20" }];

    expect(listScheduledIds(await startWith({ medications }))).toEqual([]);
  });

  test("fire at 09:00 on refillDate", async () => {
    const runtime = await startWith({ medications: [{ ...SERTRALINE, refillDate: "2027-01-20" }] });

    expect(listTriggerTimestamps(runtime, "refill")).toEqual(["2027-01-20T09:00:00.000Z"]);
  });

  test("fire one minute after lowStockAt", async () => {
    const runtime = await startWith({ medications: [SERTRALINE] });
    const lowStockAt = "2027-01-11T09:00:00.000Z";

    saveRecord(runtime.store, "medications", { ...SERTRALINE, pillsLeft: 7, lowStockAt });
    await waitForSync();

    expect(listTriggerTimestamps(runtime, "refill")).toEqual(["2027-01-11T09:01:00.000Z"]);
  });

  test("do not fire again for an earlier lowStockAt", async () => {
    const medications = [{ ...SERTRALINE, pillsLeft: 6, lowStockAt: "2027-01-10T08:00:00.000Z" }];

    expect(listScheduledIds(await startWith({ medications }), "refill")).toEqual([]);
  });
});

describe("grace mode", () => {
  const OPTIONS = {
    habits: [{ ...WALK, scheduleDays: [2] }],
    medications: [SERTRALINE],
    settings: { isReminderEnabled: true },
  };

  test("silences the daily and habit reminders and not doses", async () => {
    const runtime = await startWith(OPTIONS);

    startFreeze(runtime.store, { reason: "illness" });
    await waitForSync();

    expect(listScheduledIds(runtime)).toEqual(["dose:08:00"]);
  });

  test("restores them when it ends", async () => {
    const runtime = await startWith(OPTIONS);
    startFreeze(runtime.store, { reason: "illness" });
    await waitForSync();

    endFreeze(runtime.store);
    await waitForSync();

    expect(listScheduledIds(runtime)).toEqual([
      "dose:08:00",
      "daily",
      "habit:walk:2027-01-12",
      "habit:walk:2027-01-19",
    ]);
  });
});

describe("with 100 habits that have reminders", () => {
  const habits = Array.from({ length: 100 }, (_, index) => ({ ...WALK, id: `habit-${index}` }));

  test("60 notifications are scheduled, under the iOS limit of 64", async () => {
    expect(listScheduled(await startWith({ habits }))).toHaveLength(60);
  });

  test("a timer and a dose displace habit reminders", async () => {
    const runtime = await startWith({ habits, medications: [SERTRALINE] });

    startTimer(runtime.store, { kind: "urge", durationMs: 300_000 });
    await waitForSync();

    expect(listScheduledIds(runtime, "habit")).toHaveLength(58);
    expect(listScheduledIds(runtime, "timer")).toEqual(["timer:urge:end"]);
    expect(listScheduledIds(runtime, "dose")).toEqual(["dose:08:00"]);
  });
});

describe("text", () => {
  const listTexts = (runtime) => [
    ...new Set(listScheduled(runtime).map(({ title, body }) => `${title} | ${body}`)),
  ];

  test("holds nothing clinical and nothing that the user wrote", async () => {
    const runtime = await startWith({
      habits: [{ ...WALK, name: "Delay a ritual", bronzeText: "Resist checking" }],
      medications: [{ ...SERTRALINE, refillDate: "2027-01-20" }],
      settings: { isReminderEnabled: true },
    });

    const details = { text: "Touch a door handle" };
    startTimer(runtime.store, { kind: "exposure", durationMs: 600_000, details });
    await waitForSync();

    expect(listTexts(runtime)).toEqual([
      "Check today’s doses | Tap to open your list.",
      "A refill may be due | Tap to check your supply.",
      "A moment for you | The smallest step counts today.",
      "👣 Your 19:00 habit | Bronze is enough.",
      "Your timer has finished | Come back when you’re ready.",
      "How is it now? | Tap to add a rating.",
    ]);
  });

  test("names the habit when the user opts in", async () => {
    const runtime = await startWith({ habits: [WALK] });

    updateDeviceSettings(runtime.store, { areHabitNamesInReminders: true });
    await waitForSync();

    expect(listTexts(runtime)).toEqual(["👣 Morning walk | Bronze is enough: Shoes on"]);
  });

  test("never names the habit while a PIN is set", async () => {
    const runtime = await startWith({ habits: [WALK] });

    updateDeviceSettings(runtime.store, { areHabitNamesInReminders: true, isPinEnabled: true });
    await waitForSync();

    expect(listTexts(runtime)).toEqual(["👣 Your 19:00 habit | Bronze is enough."]);
  });

  test("and the action button follow a language switch", async () => {
    const runtime = await startWith({ habits: [WALK] });

    updateSettings(runtime.store, { locale: "de" });
    await waitForSync();

    expect(listTexts(runtime)).toEqual(["👣 Deine Gewohnheit um 19:00 | Bronze reicht."]);
    expect(runtime.services.notifications.configuration.categories).toEqual([
      { id: "habitReminder", actions: [{ id: "logBronze", title: "Bronze eintragen" }] },
    ]);
  });
});
