import { addDays, listRecentDates } from "../../utils/dates";
import { TODAY } from "./clock";

/** Ten moods with no period or trend. */
export const MOODS = [3, 5, 2, 2, 4, 1, 5, 4, 1, 3];

/** Returns one check-in for each of `moods`, on consecutive days up to `endDate`. */
export function createCheckInFixtures(moods, endDate = TODAY) {
  return listRecentDates(endDate, moods.length).map((date, index) => ({
    id: `checkIn-${date}`,
    date,
    mood: moods[index],
  }));
}

/** Returns one night of `3 + rating` hours for each of `ratings`; the last one ends on `endDate`. */
export function createNightFixtures(ratings, endDate = TODAY) {
  return listRecentDates(addDays(endDate, -1), ratings.length).map((nightOf, index) => ({
    id: `night-${nightOf}`,
    nightOf,
    bedTime: "23:00",
    lightsOut: "23:00",
    latencyMin: (5 - ratings[index]) * 60,
    awakenings: 0,
    wasoMin: 0,
    finalWake: "07:00",
    outOfBed: "07:00",
    quality: ratings[index],
  }));
}

export function createMoodMealFixture(at, mood) {
  return { id: `meal-${at}`, at, kind: "meal", satietyBefore: 3, satietyAfter: 7, mood };
}

/** Returns one thought record for each of `distortions`, at the timestamp `at`. */
export function createDistortionFixtures(distortions, at = `${TODAY}T08:00:00.000Z`) {
  return distortions.map((distortion, index) => ({
    id: `thought-${at}-${index}`,
    at,
    situation: "No reply",
    thought: "They are angry",
    distortion,
    reframe: "They may be busy",
    emotionName: "Anxious",
    emotionBefore: 80,
    emotionAfter: 40,
  }));
}
