/**
 * `playersById` holds the unreleased players. A player's `emitStatus(overrides)` delivers a
 * playback event, as native code would.
 */
export function createAudioStandIn() {
  const playersById = new Map();

  function createLoopPlayer(soundId, onStatus) {
    const player = {
      isPlaying: false,
      gain: 1,
      lockScreenMetadata: null,
      play: () => Object.assign(player, { isPlaying: true }),
      pause: () => Object.assign(player, { isPlaying: false }),
      setGain: (gain) => Object.assign(player, { gain }),
      showLockScreenControls: (lockScreenMetadata) => Object.assign(player, { lockScreenMetadata }),
      release: () => playersById.delete(soundId),
      emitStatus: (overrides) =>
        onStatus({ isPlaying: player.isPlaying, hasFailed: false, ...overrides }),
    };
    playersById.set(soundId, player);
    return player;
  }

  return { playersById, async enableBackgroundPlayback() {}, createLoopPlayer };
}
