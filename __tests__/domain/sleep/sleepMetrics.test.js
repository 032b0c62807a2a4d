import { sleepEntrySchema } from "../../../domain/sleep/schemas";
import { computeSleepMetrics, getNightSpans } from "../../../domain/sleep/sleepMetrics";
import { createSleepEntryFixture } from "../../support/diaryFixtures";

test("computeSleepMetrics works for an entry without a timeZone", () => {
  expect(computeSleepMetrics(createSleepEntryFixture({ timeZone: undefined }))).toEqual({
    timeInBedMin: 480,
    totalSleepMin: 420,
    efficiencyPercent: 87.5,
  });
});

test.each([
  ["lights out after midnight", { lightsOut: "01:30", outOfBed: "08:00" }, 390],
  ["a day sleeper", { lightsOut: "08:00", outOfBed: "15:00" }, 420],
  ["the spring clock change", { nightOf: "2027-03-27", timeZone: "Europe/London" }, 420],
  ["the autumn clock change", { nightOf: "2026-10-24", timeZone: "Europe/London" }, 540],
  [
    "lights out after midnight on the spring clock change",
    { nightOf: "2027-03-27", lightsOut: "00:30", timeZone: "Europe/London" },
    330,
  ],
])("timeInBedMin is the elapsed time for %s", (_, fields, expectedMinutes) => {
  expect(computeSleepMetrics(createSleepEntryFixture(fields)).timeInBedMin).toBe(expectedMinutes);
});

test("getNightSpans places a bedTime before midnight ahead of a lightsOut after it", () => {
  const entry = createSleepEntryFixture({
    bedTime: "23:30",
    lightsOut: "00:30",
    finalWake: "06:30",
  });

  expect(getNightSpans(entry)).toEqual({ inBed: [1410, 1860], asleep: [1500, 1830] });
});

test("sleepEntrySchema drops a timeZone that the device does not know", () => {
  const entry = sleepEntrySchema.parse(createSleepEntryFixture({ timeZone: "Mars/Olympus" }));

  expect(entry.timeZone).toBeUndefined();
});
