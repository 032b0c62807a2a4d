import { addDays } from "../../utils/dates";
import { fromMinuteOfDay } from "../../utils/times";
import { roundIntoRange } from "./random";

const ACTIVITIES = ["Walking", "Housework", "Gardening", "Desk work"];
const MEALS = [
  { kind: "meal", minuteOfDay: 8 * 60 },
  { kind: "meal", minuteOfDay: 11 * 60 + 45 },
  { kind: "snack", minuteOfDay: 15 * 60 },
  { kind: "meal", minuteOfDay: 18 * 60 + 30 },
];

function generateMood(random, day) {
  return roundIntoRange(0.7 + day.wellness * 3.4 + random.next() * 1.8, 1, 5);
}

function generateSleepEntry({ random, timeZone }, nightOf, wellness) {
  const lightsOutMinute = 23 * 60 + random.getInteger(-3, 6) * 5;
  const outOfBedMinute = 7 * 60 + random.getInteger(-2, 3) * 5;
  return {
    nightOf,
    timeZone,
    bedTime: fromMinuteOfDay(lightsOutMinute - 15),
    lightsOut: fromMinuteOfDay(lightsOutMinute),
    latencyMin: roundIntoRange(11 - wellness * 9, 1, 12) * 5,
    awakenings: roundIntoRange(3 - wellness * 3, 0, 3),
    wasoMin: roundIntoRange(14 - wellness * 14 + random.next() * 3, 2, 20) * 5,
    finalWake: fromMinuteOfDay(outOfBedMinute - 10),
    outOfBed: fromMinuteOfDay(outOfBedMinute),
    quality: roundIntoRange(1 + wellness * 4.5, 1, 5),
  };
}

function generateMeals(random, day) {
  return MEALS.map(({ kind, minuteOfDay }) => ({
    kind,
    at: day.getTimestamp(fromMinuteOfDay(minuteOfDay + random.getInteger(0, 9) * 5)),
    satietyBefore: random.getInteger(1, 4),
    satietyAfter: random.getInteger(5, 8),
    mood: generateMood(random, day),
    note: random.next() < 0.1 ? "Ate with a friend." : "",
  }));
}

function generatePacingEntry(random, day) {
  const minutes = random.getInteger(6, 12) * 5 + (day.index % 9 === 0 ? 40 : 0);
  return {
    date: day.date,
    activity: random.pickItem(ACTIVITIES),
    minutes,
    effort: random.getInteger(3, 7),
    fatigueAfter: roundIntoRange(minutes / 14 + random.next() * 2, 0, 10),
    pain: roundIntoRange(6 - day.wellness * 4 + random.next() * 2, 0, 10),
  };
}

export function generateDiaryRecords(input) {
  const { random, days } = input;
  return {
    sleepEntries: days.map((day) => generateSleepEntry(input, addDays(day.date, -1), day.wellness)),
    mealEntries: days.flatMap((day) => generateMeals(random, day)),
    medications: [
      { id: "medication-1", name: "Sertraline", dose: "50 mg", times: ["08:00"], pillsLeft: 19 },
      { id: "medication-2", name: "Ibuprofen", dose: "200 mg", times: [] },
    ],
    doseLogs: days.map((day) => ({
      medicationId: "medication-1",
      at: day.getTimestamp("08:05"),
      scheduledTime: "08:00",
      taken: random.next() < 0.95,
      sideEffects: random.next() < 0.04 ? "Dry mouth" : "",
    })),
    pacingEntries: days.map((day) => generatePacingEntry(random, day)),
    checkIns: days.map((day) => ({ date: day.date, mood: generateMood(random, day) })),
    customPrompts: [{ text: "What would make tomorrow a little easier?" }],
    reflections: days
      .filter(({ index }) => index % 4 === 0)
      .map((day) => ({
        date: day.date,
        prompt: "What went better than you expected?",
        answer: "The phone call I had been putting off took two minutes.",
        createdAt: day.getTimestamp("21:00"),
      })),
  };
}
