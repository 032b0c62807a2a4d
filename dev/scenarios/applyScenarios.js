import { MS_PER_DAY } from "../../utils/dates";
import { createNotificationsStandIn } from "../standIns/notifications";
import { DATA_SCENARIOS } from "./dataScenarios";
import { SAFETY_SCENARIOS } from "./safetyScenarios";

const CLOCK_SHIFT_MS = 5 * MS_PER_DAY;

function failWrites({ keyValueStorage }) {
  const multiSet = () => Promise.reject(new Error("Simulated write failure"));
  return { keyValueStorage: { ...keyValueStorage, multiSet } };
}

function failReads({ keyValueStorage }) {
  const rejectRead = () => Promise.reject(new Error("Simulated read failure"));
  const getItem = (key) =>
    key.includes(":habitLogs:") ? rejectRead() : keyValueStorage.getItem(key);
  return { keyValueStorage: { ...keyValueStorage, multiGet: rejectRead, getItem } };
}

/** Each scenario receives the services and returns the ones that it replaces. */
export const SCENARIOS = {
  ...DATA_SCENARIOS,
  ...SAFETY_SCENARIOS,
  "failing-writes": failWrites,
  "failing-reads": failReads,
  "notifications-granted": () => ({
    notifications: createNotificationsStandIn({ permission: "granted" }),
  }),
  "notifications-denied": () => ({
    notifications: createNotificationsStandIn({ permission: "denied" }),
  }),
  "shifted-clock": ({ clock }) => ({
    clock: { ...clock, getNowMs: () => clock.getNowMs() + CLOCK_SHIFT_MS },
  }),
};

/** Applies the scenarios in `names` in order, so list a data scenario first. */
export function applyScenarios(services, names) {
  return names
    .filter((name) => name !== "none")
    .reduce((current, name) => {
      if (!SCENARIOS[name]) {
        throw new Error(
          `Unknown scenario ${name}; expected one of ${Object.keys(SCENARIOS).join(", ")}`,
        );
      }
      return { ...current, ...SCENARIOS[name](current) };
    }, services);
}
