import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

const SOURCES = {
  ocean: require("../assets/sounds/ocean.wav"),
  forest: require("../assets/sounds/forest.wav"),
  binaural: require("../assets/sounds/binaural.wav"),
};

// An omitted field reverts to its default, so the whole mode is passed.
const BACKGROUND_AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: "doNotMix",
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
};
const LOCK_SCREEN_OPTIONS = { showSeekForward: false, showSeekBackward: false, isLiveStream: true };
const STATUS_INTERVAL_MS = 500;

/** Native code calls `onStatus({ isPlaying, hasFailed })` during playback and on each change. */
function createLoopPlayer(soundId, onStatus) {
  const player = createAudioPlayer(SOURCES[soundId], { updateInterval: STATUS_INTERVAL_MS });
  player.loop = true;
  const subscription = player.addListener("playbackStatusUpdate", (status) =>
    onStatus({ isPlaying: status.playing, hasFailed: Boolean(status.error) }),
  );

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    setGain(gain) {
      player.volume = gain;
    },
    // Without lock screen controls, Android ends background playback after about three minutes.
    showLockScreenControls: (metadata) =>
      player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS),
    release() {
      subscription.remove();
      player.pause();
      // This can also clear another player's controls on iOS, so the caller shows them again.
      player.setActiveForLockScreen(false);
      // `remove` only unregisters the player; `release` frees it.
      player.remove();
      player.release();
    },
  };
}

export function createAudio() {
  return {
    enableBackgroundPlayback: () => setAudioModeAsync(BACKGROUND_AUDIO_MODE),
    createLoopPlayer,
  };
}
