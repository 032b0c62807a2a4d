import { EVERY_WEEKDAY } from "../../domain/habits/schemas";
import { listDates } from "../../utils/dates";
import { DEFAULT_NOW, TODAY } from "./clock";

export function createHabitFixture(overrides) {
  return {
    id: "walk",
    name: "Morning walk",
    bronzeText: "Shoes on",
    silverText: "10 minutes",
    goldText: "30 minutes",
    anchor: "pour my coffee",
    microHabit: "put my shoes on",
    location: "the hallway",
    scheduleDays: EVERY_WEEKDAY,
    scheduleHistory: [],
    coinValue: 5,
    startDate: TODAY,
    createdAt: DEFAULT_NOW,
    ...overrides,
  };
}

export function createHabitLogFixture({ habitId = "walk", date = TODAY, ...overrides } = {}) {
  return {
    id: `${habitId}-${date}`,
    habitId,
    date,
    tier: "gold",
    createdAt: `${date}T08:00:00.000Z`,
    ...overrides,
  };
}

/** Returns one log for each day from `startDate` to `endDate`. */
export function createHabitLogFixtures({ startDate, endDate, ...overrides }) {
  return listDates(startDate, endDate).map((date) => createHabitLogFixture({ date, ...overrides }));
}
