import { COLLECTIONS } from "../../domain/dataModel";
import { getDurationMinutes, getPeakSuds } from "../../domain/exposures/exposureMetrics";
import { computeConsistencyScore } from "../../domain/habits/consistencyScore";
import { listMealGaps } from "../../domain/meals/mealGaps";
import { SCREENERS } from "../../domain/screeners/scoring";
import { computeSleepMetricsInZone } from "../../domain/sleep/sleepMetrics";
import { getScoreInput } from "../../store/habits";
import { selectRecords } from "../../store/records";
import { getLocalDate, getLocalTime } from "../../utils/times";

// Every function here returns columns as `{ [header]: (record) => value }`.

const PARENT_NAME_COLUMNS = {
  habits: { header: "habitName", field: "name" },
  ladderItems: { header: "ladderItemText", field: "text" },
  medications: { header: "medicationName", field: "name" },
};
const TIMESTAMP_DATE_FIELDS = ["at", "startAt"];

export function createParentNameColumns(state, name) {
  const { parent } = COLLECTIONS[name];
  if (!parent) return {};
  const { header, field } = PARENT_NAME_COLUMNS[parent.collectionName];
  const nameById = new Map(
    selectRecords(state, parent.collectionName).map((record) => [record.id, record[field]]),
  );
  return { [header]: (record) => nameById.get(record[parent.field]) };
}

export function createLocalTimeColumns({ timeZone }, name) {
  const { dateField } = COLLECTIONS[name];
  if (!TIMESTAMP_DATE_FIELDS.includes(dateField)) return {};
  return {
    localDate: (record) => getLocalDate(Date.parse(record[dateField]), { timeZone }),
    localTime: (record) => getLocalTime(Date.parse(record[dateField]), timeZone),
  };
}

function createSleepColumns({ timeZone }) {
  const getMetrics = (entry) => computeSleepMetricsInZone(entry, timeZone);
  return {
    timeInBedMin: (entry) => getMetrics(entry).timeInBedMin,
    totalSleepMin: (entry) => getMetrics(entry).totalSleepMin,
    efficiencyPercent: (entry) => Math.round(getMetrics(entry).efficiencyPercent * 10) / 10,
  };
}

function createMealColumns(state) {
  const gaps = listMealGaps(selectRecords(state, "mealEntries"), state.timeZone);
  const gapMinutesById = new Map(gaps.map(({ entry, gapMinutes }) => [entry.id, gapMinutes]));
  return { flaggedGapMin: (entry) => gapMinutesById.get(entry.id) };
}

function createScreenerItemColumns() {
  return Object.fromEntries(
    Array.from({ length: SCREENERS.PHQ9.itemCount }, (_, index) => [
      `item${index + 1}`,
      (result) => result.answers[index],
    ]),
  );
}

const METRIC_COLUMN_FACTORIES = {
  habits: (state) => ({
    consistencyScore: (habit) => computeConsistencyScore(getScoreInput(state, habit)),
  }),
  exposures: () => ({
    peakSuds: getPeakSuds,
    durationMin: (exposure) => exposure.endAt && getDurationMinutes(exposure),
  }),
  screenerResults: createScreenerItemColumns,
  sleepEntries: createSleepColumns,
  mealEntries: createMealColumns,
};

export function createMetricColumns(state, name) {
  return METRIC_COLUMN_FACTORIES[name]?.(state) ?? {};
}
