import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createAudio } from "../../services/audio";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function createOceanPlayer() {
  const subscription = { remove: jest.fn() };
  const nativePlayer = {
    addListener: jest.fn(() => subscription),
    pause: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  const onStatus = jest.fn();
  const player = createAudio().createLoopPlayer("ocean", onStatus);
  return { player, nativePlayer, subscription, onStatus };
}

test("enableBackgroundPlayback passes the whole audio mode", () => {
  createAudio().enableBackgroundPlayback();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
});

test("createLoopPlayer loops the bundled file with a status update every 500 ms", () => {
  const { nativePlayer } = createOceanPlayer();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(require("../../assets/sounds/ocean.wav"), {
    updateInterval: 500,
  });
  expect(nativePlayer.loop).toBe(true);
});

test("setGain sets the native volume", () => {
  const { player, nativePlayer } = createOceanPlayer();

  player.setGain(0.25);

  expect(nativePlayer.volume).toBe(0.25);
});

test("showLockScreenControls activates the player without seek controls", () => {
  const { player, nativePlayer } = createOceanPlayer();

  player.showLockScreenControls({ title: "Calming sounds" });

  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: "Calming sounds" },
    { showSeekForward: false, showSeekBackward: false, isLiveStream: true },
  );
});

test.each([
  [
    { playing: true, error: null },
    { isPlaying: true, hasFailed: false },
  ],
  [
    { playing: false, error: "Decoder failed" },
    { isPlaying: false, hasFailed: true },
  ],
])("the playbackStatusUpdate %j is reported as %j", (status, expectedStatus) => {
  const { nativePlayer, onStatus } = createOceanPlayer();
  const listeners = Object.fromEntries(nativePlayer.addListener.mock.calls);

  listeners.playbackStatusUpdate(status);

  expect(onStatus).toHaveBeenCalledWith(expectedStatus);
});

test("release frees the listener, the lock screen and the native player", () => {
  const { player, nativePlayer, subscription } = createOceanPlayer();

  player.release();

  expect(subscription.remove).toHaveBeenCalled();
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(false);
  expect(nativePlayer.remove).toHaveBeenCalled();
  expect(nativePlayer.release).toHaveBeenCalled();
});
