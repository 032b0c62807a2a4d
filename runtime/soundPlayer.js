import { createStore } from "zustand/vanilla";
import { computeGain } from "../domain/sounds/playback";
import { createTimer, getRemainingMs } from "../domain/timers/timer";
import { subscribeToSelection } from "../store/subscribeToSelection";
import { MS_PER_MINUTE } from "../utils/dates";

const SILENT_STATE = { activeSoundIds: [], isPaused: false, sleepTimer: null, hasFailed: false };

/**
 * Plays the loops independently of any screen. `playbackStore` holds the fields of SILENT_STATE;
 * volumes and the sleep timer's length are settings. The first of `activeSoundIds` is the primary
 * player, which owns the lock screen controls.
 */
export function createSoundPlayer({ services, store, i18n }) {
  const playbackStore = createStore(() => SILENT_STATE);
  const playersById = new Map();
  let sleepTimeoutId;

  function stopAll() {
    clearTimeout(sleepTimeoutId);
    playersById.forEach((player) => player.release());
    playersById.clear();
    playbackStore.setState(SILENT_STATE);
  }

  /** Applies the volumes and the fade-out, or stops playback once the sleep timer has ended. */
  function updateGains() {
    const { sleepTimer } = playbackStore.getState();
    const remainingMs = sleepTimer ? getRemainingMs(sleepTimer, store.getNowMs()) : Infinity;
    if (remainingMs === 0) {
      stopAll();
      return;
    }
    const { soundVolumes } = store.getState().settings;
    playersById.forEach((player, id) => player.setGain(computeGain(soundVolumes[id], remainingMs)));
  }

  function restartSleepTimer() {
    clearTimeout(sleepTimeoutId);
    const { sleepTimerMinutes } = store.getState().settings;
    if (sleepTimerMinutes === null || playersById.size === 0) {
      playbackStore.setState({ sleepTimer: null });
    } else {
      const durationMs = sleepTimerMinutes * MS_PER_MINUTE;
      const sleepTimer = createTimer({ kind: "sleep", nowMs: store.getNowMs(), durationMs });
      playbackStore.setState({ sleepTimer });
      // A paused player sends no playback events, so the deadline also has a timeout.
      sleepTimeoutId = setTimeout(stopAll, durationMs);
    }
    updateGains();
  }

  function publishActiveSounds() {
    const activeSoundIds = [...playersById.keys()];
    playbackStore.setState({ activeSoundIds, hasFailed: false });
    playersById.get(activeSoundIds[0]).showLockScreenControls({
      title: i18n.t("sounds:title"),
      artist: activeSoundIds.map((id) => i18n.t(`sounds:names.${id}`)).join(" · "),
    });
  }

  function setPaused(isPaused, players = [...playersById.values()]) {
    players.forEach((player) => (isPaused ? player.pause() : player.play()));
    playbackStore.setState({ isPaused });
  }

  function stopSound(soundId) {
    if (!playersById.has(soundId)) return;
    playersById.get(soundId).release();
    playersById.delete(soundId);
    if (playersById.size === 0) stopAll();
    else publishActiveSounds();
  }

  function handleFailure(soundId) {
    stopSound(soundId);
    playbackStore.setState({ hasFailed: true });
  }

  function createStatusListener(soundId) {
    let wasPlaying = false;
    return ({ isPlaying, hasFailed }) => {
      if (hasFailed) {
        handleFailure(soundId);
        return;
      }
      // The lock screen pauses and resumes only the primary player, so the others follow it.
      const isPrimary = soundId === playbackStore.getState().activeSoundIds[0];
      if (isPrimary && isPlaying !== wasPlaying) {
        setPaused(!isPlaying, [...playersById.values()].slice(1));
      }
      wasPlaying = isPlaying;
      // JavaScript timers stop while the phone is locked, so this event drives the sleep timer.
      updateGains();
    };
  }

  async function playSound(soundId) {
    try {
      await services.audio.enableBackgroundPlayback();
      if (playersById.has(soundId)) return;
      const player = services.audio.createLoopPlayer(soundId, createStatusListener(soundId));
      playersById.set(soundId, player);
      publishActiveSounds();
      if (playersById.size === 1) restartSleepTimer();
      else updateGains();
      setPaused(false);
    } catch {
      handleFailure(soundId);
    }
  }

  function start() {
    const subscribeToSetting = (name, listener) =>
      subscribeToSelection(store, (state) => [state.settings[name]], listener);
    const stopFunctions = [
      subscribeToSetting("soundVolumes", updateGains),
      subscribeToSetting("sleepTimerMinutes", restartSleepTimer),
      services.appState.subscribe(updateGains),
      stopAll,
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    playbackStore,
    start,
    playSound,
    stopSound,
    stopAll,
    pauseAll: () => setPaused(true),
    resumeAll: () => setPaused(false),
  };
}
