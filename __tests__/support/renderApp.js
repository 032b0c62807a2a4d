import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { toast } from "sonner-native";
import { createApp } from "../../runtime/createApp";
import { createTestRuntime, createTestServices } from "./createTestRuntime";

afterEach(() => act(() => toast.dismiss()));

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceClock(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `services` at the route `path`, and returns its runtime. */
export async function launchApp(services, path = "/") {
  const runtime = createTestRuntime(services);
  const App = createApp(runtime);
  render(<App location={path} />);
  await act(runtime.start);
  await advanceClock();
  return runtime;
}

/** Launches the app at `path` with the data and services of createTestServices(options). */
export async function renderApp({ path, ...options } = {}) {
  return launchApp(await createTestServices(options), path);
}

/** Kills the app and launches it again on the same services, at the timestamp `now` if given. */
export async function relaunchApp(runtime, { path, now } = {}) {
  screen.unmount();
  runtime.stop();
  if (now) jest.setSystemTime(new Date(now));
  return launchApp(runtime.services, path);
}

/** Leaves the app for `durationMs`, during which no JavaScript timer fires, and returns to it. */
export async function backgroundApp({ services }, durationMs = 0) {
  await act(async () => services.appState.setStatus("background"));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => services.appState.setStatus("active"));
  await advanceClock();
}

export async function navigateTo(path) {
  await act(async () => router.navigate(path));
  await advanceClock();
}

/** Presses the control with the accessible `name`. With several, it is the topmost: a sheet's. */
export async function press(name, role = "button") {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceClock();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceClock();
}

export async function setSlider(label, value) {
  fireEvent(screen.getByLabelText(label), "valueChange", value);
  await advanceClock();
}

/** Opens the TimeRow with the accessible `name` and confirms the HH:mm `time`. */
export async function pickTime(name, time) {
  await press(name);
  fireEvent(screen.getByTestId("time-picker"), "change", time);
  await press("Done");
}
