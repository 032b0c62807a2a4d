import { screen } from "@testing-library/react-native";
import { expectText } from "../support/exercises";
import {
  backgroundApp,
  navigateTo,
  press,
  relaunchApp,
  renderApp,
  setSlider,
} from "../support/renderApp";

async function playOcean() {
  const runtime = await renderApp({ path: "/sounds" });
  await press(/^Ocean/, "switch");
  return runtime;
}

test("a volume change applies only to its own sound", async () => {
  const { playersById } = (await playOcean()).services.audio;
  await press(/^Forest/, "switch");

  await setSlider("Volume: Forest", 50);

  expect(playersById.get("forest").gain).toBeCloseTo(0.25);
  expect(playersById.get("ocean").gain).toBeCloseTo(0.49);
});

test("a volume is remembered across a relaunch", async () => {
  const runtime = await playOcean();
  await setSlider("Volume: Ocean", 20);
  await relaunchApp(runtime, { path: "/sounds" });

  await press(/^Ocean/, "switch");

  expect(runtime.services.audio.playersById.get("ocean").gain).toBeCloseTo(0.04);
});

test("a second tap switches a sound off", async () => {
  const { services } = await playOcean();

  await press(/^Ocean/, "switch");

  expect(services.audio.playersById.size).toBe(0);
});

test("the sleep timer shows its remaining time", async () => {
  const runtime = await playOcean();
  await press("30 min", "radio");

  await backgroundApp(runtime, 600_000);

  expectText("Stops in 20 min");
});

test("the control on the Tools tab stops playback and then disappears", async () => {
  const { services } = await playOcean();
  await press("Back");
  await navigateTo("/tools");
  expect(services.audio.playersById.get("ocean").isPlaying).toBe(true);

  await press("Stop all sounds");

  expect(services.audio.playersById.size).toBe(0);
  expect(screen.queryByRole("button", { name: "Stop all sounds" })).toBeNull();
});

test("a sound that cannot start shows a notice", async () => {
  const { services } = await renderApp({ path: "/sounds" });
  jest.spyOn(services.audio, "enableBackgroundPlayback").mockRejectedValue(new Error("No session"));

  await press(/^Ocean/, "switch");

  expectText("That sound couldn’t play. Tap it to try again.");
});
