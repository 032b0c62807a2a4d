import { createStore } from "zustand/vanilla";
import { createDatabase } from "../storage/database";
import { NewerFormatError } from "../storage/manifest";
import { createSnapshot } from "../storage/snapshot";
import { getLocalDate, toTimestamp } from "../utils/times";
import { applyChanges } from "./applyChanges";
import { listCoinChanges, listLedgerRepairs } from "./coinLedger";
import { createHabitHistories } from "./habitHistories";

/**
 * Returns the zustand store with the methods that every action builds on. The state holds each
 * collection and document of domain/dataModel.js under its name, plus the fields set here.
 */
export function createAppStore({ keyValueStorage, crypto, clock, deviceLocale }) {
  const database = createDatabase({ keyValueStorage, createId: crypto.createId });
  let partialLoad = null;

  function readClock({ dayStartTime }) {
    const timeZone = clock.getTimeZone();
    return { timeZone, today: getLocalDate(clock.getNowMs(), { timeZone, dayStartTime }) };
  }

  function createDataState(snapshot) {
    const habitHistories = createHabitHistories(snapshot.habitLogs);
    return {
      ...snapshot,
      habitHistories,
      ...readClock(snapshot.settings),
      hasUnsavedChanges: false,
    };
  }

  const store = createStore(() => ({
    ...createDataState(createSnapshot()),
    // "loading", "ready", "partlyUnreadable", "unreadable" or "newerFormat".
    loadStatus: "loading",
    isFreshInstall: false,
    quarantinedCount: 0,
    failedSaveCount: 0,
    deviceLocale: deviceLocale.read(),
    // "undetermined", "granted" or "denied".
    notificationPermission: "undetermined",
  }));

  /** Writes all pending changes and resolves to whether they are stored. */
  async function flush() {
    if (store.getState().loadStatus !== "ready") return false;
    try {
      await database.flush();
      if (store.getState().hasUnsavedChanges) store.setState({ hasUnsavedChanges: false });
      return true;
    } catch {
      store.setState(({ failedSaveCount }) => ({
        failedSaveCount: failedSaveCount + 1,
        hasUnsavedChanges: true,
      }));
      return false;
    }
  }

  /**
   * Applies `changes` to the state at once, then resolves to whether they are stored.
   * After a failed write they stay in memory and the next flush retries them.
   */
  function commit(changes) {
    const state = store.getState();
    if (state.loadStatus !== "ready") {
      throw new Error(`Cannot commit with loadStatus ${state.loadStatus}; expected ready`);
    }
    const { patch, entries } = applyChanges(state, [...changes, ...listCoinChanges(changes)]);
    database.stage(entries);
    store.setState(patch.settings ? { ...patch, ...readClock(patch.settings) } : patch);
    return flush();
  }

  function repairLedger(snapshot) {
    const { patch, entries } = applyChanges(snapshot, listLedgerRepairs(snapshot));
    return { snapshot: { ...snapshot, ...patch }, entries };
  }

  async function load() {
    try {
      const { snapshot, unreadableKeys, ...loadReport } = await database.load();
      if (unreadableKeys.length > 0) {
        partialLoad = { snapshot, retainedKeys: unreadableKeys };
        const { settings, deviceSettings } = snapshot;
        store.setState({ ...loadReport, settings, deviceSettings, loadStatus: "partlyUnreadable" });
        return;
      }
      const repaired = repairLedger(snapshot);
      if (repaired.entries.length > 0) database.stage(repaired.entries);
      store.setState({ ...createDataState(repaired.snapshot), ...loadReport, loadStatus: "ready" });
    } catch (error) {
      store.setState({
        loadStatus: error instanceof NewerFormatError ? "newerFormat" : "unreadable",
      });
      return;
    }
    await flush();
  }

  function replaceSnapshot({ snapshot: unrepairedSnapshot, ...options }) {
    const { snapshot } = repairLedger(unrepairedSnapshot);
    const onReplaced = () => store.setState({ ...createDataState(snapshot), loadStatus: "ready" });
    return database.replaceAll({ ...options, snapshot, onReplaced });
  }

  /** Reads the clock and returns today's date. Actions use this in place of `state.today`. */
  function refreshToday() {
    const state = store.getState();
    const { today, timeZone } = readClock(state.settings);
    if (today !== state.today || timeZone !== state.timeZone) store.setState({ today, timeZone });
    return today;
  }

  return Object.assign(store, {
    load,
    commit,
    flush,
    refreshToday,
    createId: crypto.createId,
    getNowMs: clock.getNowMs,
    getTimestamp: () => toTimestamp(clock.getNowMs()),
    /** Leaves "partlyUnreadable" with the readable data. The unreadable keys stay in storage. */
    continueWithReadableData: () => replaceSnapshot(partialLoad),
    /**
     * Replaces all data with the valid `dataset` (`{ collections, relapsePlan, settings }`), or
     * rejects and changes nothing. deviceSettings is kept. `onProgress` receives 0 to 1.
     */
    replaceAll: (dataset, onProgress) => {
      const { deviceSettings } = store.getState();
      return replaceSnapshot({
        snapshot: createSnapshot({ ...dataset, deviceSettings }),
        onProgress,
      });
    },
    /** Removes every stored key and empties the state. Rejects if a write fails. */
    deleteAll: () => {
      const emptyState = { ...createDataState(createSnapshot()), quarantinedCount: 0 };
      return database.deleteAll({ onDeleted: () => store.setState(emptyState) });
    },
  });
}
