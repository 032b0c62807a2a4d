import { isFrozen } from "../domain/grace/freezes";
import { analyzeCorrelation, listPairs, MIN_PAIR_COUNT } from "../domain/insights/correlation";
import {
  aggregateValues,
  createHabitSeries,
  listAllHabitsValues,
  listHabitValues,
  RECORD_SERIES,
} from "../domain/insights/series";
import { groupBy } from "../utils/collections";
import { addDays, listRecentDates, toDayNumber } from "../utils/dates";
import { getScoreInput, selectActiveHabits, selectArchivedHabits } from "./habits";
import {
  createRecordDayGetter,
  listRecordsInRange,
  selectRecordCount,
  selectRecords,
} from "./records";

function listAvailableSeries(state) {
  const kinds = [...Object.keys(RECORD_SERIES), "allHabits"].filter(
    (kind) => kind !== "sleepEfficiency" || !state.settings.areScoresHidden,
  );
  const habits = [...selectActiveHabits(state), ...selectArchivedHabits(state)];
  return [...kinds.map((kind) => ({ id: kind, kind })), ...habits.map(createHabitSeries)];
}

// The default depends on which records exist, never on a result: searching all pairs for the
// strongest would present a chance correlation to most users.
function getDefaultXSeriesId(state) {
  const hasSleepDiary = selectRecordCount(state, "sleepEntries") >= MIN_PAIR_COUNT;
  return hasSleepDiary || selectRecordCount(state, "habits") === 0 ? "hoursAsleep" : "allHabits";
}

/** Returns the first of `preferredIds` that is in `seriesList`. */
function findSeries(seriesList, preferredIds) {
  return preferredIds.map((id) => seriesList.find((series) => series.id === id)).find(Boolean);
}

function listRecordValues(state, { collectionNames, getValue, aggregate, isNightly }, dates) {
  const recordDates = isNightly ? dates.map((date) => addDays(date, -1)) : dates;
  const range = { startDate: recordDates[0], endDate: recordDates.at(-1) };
  const recordsByDayMaps = collectionNames.map((name) =>
    groupBy(listRecordsInRange(state, name, range), createRecordDayGetter(state, name)),
  );
  return recordDates.map(toDayNumber).map((dayNumber) => {
    const records = recordsByDayMaps
      .find((recordsByDay) => recordsByDay.has(dayNumber))
      ?.get(dayNumber);
    const values = records?.map((record) => getValue(record, state.timeZone)) ?? [];
    return aggregateValues(values, aggregate);
  });
}

function listSeriesValues(state, { kind, habit }, dates) {
  if (kind === "habit") return listHabitValues(getScoreInput(state, habit), dates);
  if (kind !== "allHabits") return listRecordValues(state, RECORD_SERIES[kind], dates);
  const inputs = selectRecords(state, "habits").map((other) => getScoreInput(state, other));
  return listAllHabitsValues({ inputs, today: state.today }, dates);
}

function readSeries(state, series, dates) {
  const freezes = selectRecords(state, "graceFreezes");
  const values = listSeriesValues(state, series, dates).map((value, index) =>
    isFrozen(freezes, dates[index]) ? null : value,
  );
  return { ...series, dates, values, dayCount: values.filter((value) => value !== null).length };
}

/**
 * Returns the two series `x` and `y` over the last `dayCount` days, their `pairs` and the result of
 * analyzeCorrelation. An absent or unavailable series id is replaced by a default.
 */
export function deriveCorrelation(state, { xSeriesId, ySeriesId, dayCount, lagDays }) {
  const dates = listRecentDates(state.today, dayCount);
  const availableSeries = listAvailableSeries(state);
  const xSeries = findSeries(availableSeries, [xSeriesId, getDefaultXSeriesId(state)]);
  const otherSeries = availableSeries.filter((series) => series !== xSeries);
  const ySeries = findSeries(otherSeries, [ySeriesId, "mood", "allHabits"]);
  const x = readSeries(state, xSeries, dates);
  const y = readSeries(state, ySeries, dates);
  const pairs = listPairs(x.values, y.values, lagDays);
  return { availableSeries, x, y, lagDays, pairs, ...analyzeCorrelation(pairs) };
}
