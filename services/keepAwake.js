import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

// Timers are stored deadlines, so a screen that sleeps anyway loses nothing.
function ignoreError() {}

export const keepAwake = {
  activate: (tag) => activateKeepAwakeAsync(tag).catch(ignoreError),
  deactivate: (tag) => deactivateKeepAwake(tag).catch(ignoreError),
};
