import { chunk, mean, sum } from "simple-statistics";
import { getPeakSuds } from "../exposures/exposureMetrics";
import { getFirstTrackedDate, isScheduled } from "../habits/schedule";
import { PERCENT_BY_TIER } from "../habits/tiers";
import { computeSleepMetricsInZone } from "../sleep/sleepMetrics";

const MINUTES_PER_HOUR = 60;

/**
 * The daily series that come from records. A day's value is `aggregate` (the mean by default) of
 * `getValue(record, timeZone)` over the first of `collectionNames` that has a value on that day.
 * The record of an `isNightly` series belongs to the day after its date.
 */
export const RECORD_SERIES = {
  mood: { collectionNames: ["checkIns", "mealEntries"], getValue: (record) => record.mood },
  hoursAsleep: {
    collectionNames: ["sleepEntries"],
    isNightly: true,
    getValue: (entry, timeZone) =>
      computeSleepMetricsInZone(entry, timeZone).totalSleepMin / MINUTES_PER_HOUR,
  },
  sleepEfficiency: {
    collectionNames: ["sleepEntries"],
    isNightly: true,
    getValue: (entry, timeZone) => computeSleepMetricsInZone(entry, timeZone).efficiencyPercent,
  },
  sleepQuality: {
    collectionNames: ["sleepEntries"],
    isNightly: true,
    getValue: (entry) => entry.quality,
  },
  pain: { collectionNames: ["pacingEntries"], getValue: (entry) => entry.pain },
  fatigue: { collectionNames: ["pacingEntries"], getValue: (entry) => entry.fatigueAfter },
  activityMinutes: {
    collectionNames: ["pacingEntries"],
    getValue: (entry) => entry.minutes,
    aggregate: sum,
  },
  urgeStrength: { collectionNames: ["urgeSessions"], getValue: (session) => session.urgeStart },
  exposureDistress: { collectionNames: ["exposures"], getValue: getPeakSuds },
  emotionIntensity: {
    collectionNames: ["thoughtRecords"],
    getValue: (record) => record.emotionBefore,
  },
};

/** A series `id` is its `kind`, except for the kind "habit", whose id also names the habit. */
export function createHabitSeries(habit) {
  return { id: `habit:${habit.id}`, kind: "habit", habit };
}

export function isNightlySeries({ kind }) {
  return RECORD_SERIES[kind]?.isNightly ?? false;
}

/** Returns whether one of the two series is computed from the other's value on the same day. */
export function hasSharedInput(firstSeries, secondSeries) {
  const kinds = [firstSeries.kind, secondSeries.kind].sort().join();
  return kinds === "allHabits,habit" || kinds === "hoursAsleep,sleepEfficiency";
}

/** Returns `aggregate` of the `values` that are not null, or null when there are none. */
export function aggregateValues(values, aggregate = mean) {
  const presentValues = values.filter((value) => value !== null);
  return presentValues.length > 0 ? aggregate(presentValues) : null;
}

/** Returns the tier percentage on each of `dates`. A missed scheduled day before `today` is 0. */
export function listHabitValues({ habit, tierByDate, today }, dates) {
  const firstDate = getFirstTrackedDate(habit, tierByDate);
  return dates.map((date) => {
    const tier = tierByDate.get(date);
    if (tier) return PERCENT_BY_TIER[tier];
    return date >= firstDate && date < today && isScheduled(habit, date) ? 0 : null;
  });
}

/** Returns the mean of listHabitValues over `inputs`. Today is incomplete, so it is null. */
export function listAllHabitsValues({ inputs, today }, dates) {
  const valuesByHabit = inputs.map((input) => listHabitValues(input, dates));
  return dates.map((date, index) =>
    date < today ? aggregateValues(valuesByHabit.map((values) => values[index])) : null,
  );
}

/** Removes the leading days on which no series has a value, but keeps `minimumDayCount` days. */
export function trimLeadingGap(seriesList, minimumDayCount) {
  const { dates } = seriesList[0];
  const firstValueIndex = dates.findIndex((_, index) =>
    seriesList.some(({ values }) => values[index] !== null),
  );
  const startIndex = Math.min(firstValueIndex, dates.length - minimumDayCount);
  return seriesList.map((series) => ({
    ...series,
    dates: dates.slice(startIndex),
    values: series.values.slice(startIndex),
  }));
}

/** Returns `{ date, value }` for each run of `bucketDayCount` days: its first date and its mean. */
export function listBucketMeans({ dates, values }, bucketDayCount) {
  return chunk(values, bucketDayCount).map((bucketValues, index) => ({
    date: dates[index * bucketDayCount],
    value: aggregateValues(bucketValues),
  }));
}
