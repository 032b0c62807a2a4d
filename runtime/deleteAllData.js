/**
 * Deletes the stored data, the PIN, the notifications and the cached files; the widget follows the
 * store. Resolves to whether every step succeeded. It is safe to repeat after a failure.
 */
export async function deleteAllData({ services, store, pinLock, soundPlayer }) {
  soundPlayer.stopAll();
  const previousHabits = store.getState().habits;
  const [storageResult] = await Promise.allSettled([store.deleteAll()]);
  // deleteAll can fail before or after it empties the state. While data remains, so must the PIN.
  const isStateEmptied = store.getState().habits !== previousHabits;
  if (!isStateEmptied) return false;

  const otherResults = await Promise.allSettled([
    pinLock.reset(),
    services.notifications.removeAll(),
    services.files.clearCache(),
  ]);
  return [storageResult, ...otherResults].every(({ status }) => status === "fulfilled");
}
