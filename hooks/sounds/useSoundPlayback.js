import { useStore as useZustandStore } from "zustand";
import { useRuntime } from "../../context/RuntimeContext";

/** Returns the sound player's state with its controls. */
export function useSoundPlayback() {
  const { soundPlayer } = useRuntime();
  const playback = useZustandStore(soundPlayer.playbackStore);
  return {
    ...playback,
    togglePause: playback.isPaused ? soundPlayer.resumeAll : soundPlayer.pauseAll,
    stopAll: soundPlayer.stopAll,
    toggleSound: (soundId) =>
      playback.activeSoundIds.includes(soundId)
        ? soundPlayer.stopSound(soundId)
        : soundPlayer.playSound(soundId),
  };
}
