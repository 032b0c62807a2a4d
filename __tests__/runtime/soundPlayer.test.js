import { updateSettings } from "../../store/settings";
import { startTestRuntime } from "../support/createTestRuntime";

const FULL_VOLUMES = { ocean: 1, forest: 1, binaural: 1 };

async function playOceanAndForest(settings) {
  const { services, soundPlayer, store } = await startTestRuntime({ settings });
  await soundPlayer.playSound("ocean");
  await soundPlayer.playSound("forest");
  const { playersById } = services.audio;
  const [ocean, forest] = playersById.values();
  ocean.emitStatus();
  return { soundPlayer, store, playersById, ocean, forest };
}

// jest.setSystemTime moves the clock without firing a timer, as a locked phone does.
describe("the sleep timer", () => {
  test("stops every sound from a playback event", async () => {
    const { playersById, ocean } = await playOceanAndForest({ sleepTimerMinutes: 15 });
    jest.setSystemTime(new Date("2027-01-11T09:15:00.000Z"));
    expect(playersById.size).toBe(2);

    ocean.emitStatus();

    expect(playersById.size).toBe(0);
  });

  test.each([
    ["2027-01-11T09:14:00.000Z", 1],
    ["2027-01-11T09:14:30.000Z", 0.25],
    ["2027-01-11T09:14:54.000Z", 0.01],
  ])("at %s fades every sound to gain %d", async (now, expectedGain) => {
    const { ocean, forest } = await playOceanAndForest({
      sleepTimerMinutes: 15,
      soundVolumes: FULL_VOLUMES,
    });
    jest.setSystemTime(new Date(now));

    ocean.emitStatus();

    expect(forest.gain).toBeCloseTo(expectedGain);
  });

  test("restores the gain when it is switched off during the fade", async () => {
    const { store, ocean } = await playOceanAndForest({
      sleepTimerMinutes: 15,
      soundVolumes: FULL_VOLUMES,
    });
    jest.setSystemTime(new Date("2027-01-11T09:14:30.000Z"));
    ocean.emitStatus();

    await updateSettings(store, { sleepTimerMinutes: null });

    expect(ocean.gain).toBe(1);
  });

  test("keeps its deadline when another sound is added", async () => {
    const { soundPlayer } = await playOceanAndForest({ sleepTimerMinutes: 15 });
    jest.setSystemTime(new Date("2027-01-11T09:10:00.000Z"));

    await soundPlayer.playSound("binaural");

    expect(soundPlayer.playbackStore.getState().sleepTimer.deadlineAt).toBe(
      "2027-01-11T09:15:00.000Z",
    );
  });

  test("releases paused players, which send no events", async () => {
    const { soundPlayer, playersById } = await playOceanAndForest({ sleepTimerMinutes: 15 });
    soundPlayer.pauseAll();

    await jest.advanceTimersByTimeAsync(900_000);

    expect(playersById.size).toBe(0);
  });
});

describe("the lock screen", () => {
  test("names every active sound", async () => {
    const { ocean } = await playOceanAndForest();

    expect(ocean.lockScreenMetadata).toEqual({ title: "Calming sounds", artist: "Ocean · Forest" });
  });

  test("passes to the next player when the primary player stops", async () => {
    const { soundPlayer, forest } = await playOceanAndForest();

    soundPlayer.stopSound("ocean");

    expect(forest.lockScreenMetadata).toEqual({ title: "Calming sounds", artist: "Forest" });
  });

  test("pauses the other players with the primary player", async () => {
    const { ocean, forest } = await playOceanAndForest();

    ocean.emitStatus({ isPlaying: false });

    expect(forest.isPlaying).toBe(false);
  });

  test("resumes the other players with the primary player", async () => {
    const { ocean, forest } = await playOceanAndForest();
    ocean.emitStatus({ isPlaying: false });

    ocean.emitStatus({ isPlaying: true });

    expect(forest.isPlaying).toBe(true);
  });
});

test("a playback error releases only the failed player", async () => {
  const { playersById, forest } = await playOceanAndForest();

  forest.emitStatus({ hasFailed: true });

  expect([...playersById.keys()]).toEqual(["ocean"]);
});

test("overlapping playSound calls create one player", async () => {
  const { services, soundPlayer } = await startTestRuntime();
  const createLoopPlayer = jest.spyOn(services.audio, "createLoopPlayer");

  await Promise.all([soundPlayer.playSound("ocean"), soundPlayer.playSound("ocean")]);

  expect(createLoopPlayer).toHaveBeenCalledTimes(1);
});
