/**
 * Returns a function that runs `task` after its previous run and resolves when that run ends.
 * Calls made before a run starts share it. A failed run is logged and does not reject.
 */
export function createSerialTask(task) {
  let lastRun = Promise.resolve();
  let isQueued = false;

  function runTask() {
    isQueued = false;
    return task();
  }

  return () => {
    if (!isQueued) {
      isQueued = true;
      lastRun = lastRun.then(runTask).catch((error) => console.warn(error));
    }
    return lastRun;
  };
}
