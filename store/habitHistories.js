// A history indexes one habit's logs: `{ logByDate, tierByDate }`. Its Maps are updated in place, so
// that a tap costs the same at any history length. The history object itself is replaced on every
// change: depend on it, not on its Maps, to detect one.

function createHistory() {
  return { logByDate: new Map(), tierByDate: new Map() };
}

const EMPTY_HISTORY = createHistory();

function addLog(history, log) {
  history.logByDate.set(log.date, log);
  history.tierByDate.set(log.date, log.tier);
}

/** Returns a Map from habit id to history for the `habitLogs` collection. */
export function createHabitHistories(habitLogs) {
  const histories = new Map();
  for (const logs of Object.values(habitLogs.partitions)) {
    for (const log of logs) {
      if (!histories.has(log.habitId)) histories.set(log.habitId, createHistory());
      addLog(histories.get(log.habitId), log);
    }
  }
  return histories;
}

export function updateHabitHistories(histories, transitions) {
  const nextHistories = new Map(histories);
  function replaceHistory(habitId) {
    const history = { ...(nextHistories.get(habitId) ?? createHistory()) };
    nextHistories.set(habitId, history);
    return history;
  }
  for (const { previousRecord, record } of transitions) {
    if (previousRecord) {
      const history = replaceHistory(previousRecord.habitId);
      history.logByDate.delete(previousRecord.date);
      history.tierByDate.delete(previousRecord.date);
    }
    if (record) addLog(replaceHistory(record.habitId), record);
  }
  return nextHistories;
}

export function selectHabitHistory(state, habitId) {
  return state.habitHistories.get(habitId) ?? EMPTY_HISTORY;
}
