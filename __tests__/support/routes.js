import { readdirSync } from "node:fs";
import { generateDataset } from "../../dev/demoData/generateDataset";
import { resources } from "../../locales/resources";
import { DEFAULT_NOW } from "./clock";

/** Has at least one record in every collection that a route can name. */
export const DEMO_DATASET = generateDataset({
  habitCount: 2,
  dayCount: 21,
  nowMs: Date.parse(DEFAULT_NOW),
  timeZone: "UTC",
});

const getLastId = (collectionName) => DEMO_DATASET.collections[collectionName].at(-1).id;

/** The `[id]` of a route, by the path before it. A new route with a parameter needs an entry. */
const ID_BY_PREFIX = {
  analyses: getLastId("functionalAnalyses"),
  doses: getLastId("doseLogs"),
  exposures: getLastId("exposures"),
  "exposures/ladder": getLastId("ladderItems"),
  habits: getLastId("habits"),
  lessons: "cbt",
  meals: getLastId("mealEntries"),
  medications: getLastId("medications"),
  pacing: getLastId("pacingEntries"),
  screeners: getLastId("screenerResults"),
  sleep: getLastId("sleepEntries"),
  thoughts: getLastId("thoughtRecords"),
};

function toRoutePattern(fileName) {
  const segments = fileName.replace(/\.js$/, "").split(/[\\/]/);
  return `/${segments.filter((segment) => segment !== "index" && !segment.startsWith("(")).join("/")}`;
}

/** Returns the pattern, such as "/habits/[id]/edit", of every screen in app/. */
export function listRoutePatterns() {
  return readdirSync("app", { recursive: true })
    .filter((fileName) => fileName.endsWith(".js") && !/_layout|\+native-intent/.test(fileName))
    .map(toRoutePattern)
    .sort();
}

/** Returns the path that opens `pattern` with a record of DEMO_DATASET. */
export function resolveRoutePath(pattern) {
  const prefix = pattern.slice(1).split("/[")[0];
  return pattern.replace(/\[\w+\]/g, () => {
    if (!ID_BY_PREFIX[prefix]) {
      throw new Error(`ID_BY_PREFIX has no entry ${prefix} for route ${pattern}`);
    }
    return ID_BY_PREFIX[prefix];
  });
}

function listStrings(value) {
  if (typeof value === "string") return [value];
  return Object.values(value ?? {}).flatMap(listStrings);
}

/** Returns what the user wrote in DEMO_DATASET, except phrases that the lock screen also uses. */
export function listRecordTexts() {
  const lockScreenText = listStrings([resources.en.pin, resources.en.crisis]).join("\n");
  return [...new Set(listStrings([DEMO_DATASET.collections, DEMO_DATASET.relapsePlan]))].filter(
    (text) => /^[A-Z][a-z]|[a-z] [a-z]/.test(text) && !lockScreenText.includes(text),
  );
}
