import { render, screen } from "@testing-library/react-native";
import { AppRegistry, Platform } from "react-native";
import { expoModules } from "../support/nativeModules";
import { advanceClock } from "../support/renderApp";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");

beforeAll(() => require("../../index"));

test("index.js registers the background tasks before anything renders", () => {
  const { registerTaskAsync } = expoModules.ExpoBackgroundNotificationTasksModule;

  expect(registerHeadlessTask).toHaveBeenCalledWith("RNWidgetBackgroundTask", expect.anything());
  expect(registerTaskAsync).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test("index.js boots to onboarding with the real adapters", async () => {
  const [, getComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === "main");
  const App = getComponent();

  render(<App />);
  await advanceClock(1000);

  expect(screen.getByRole("button", { name: "Get started" })).toBeOnTheScreen();
});
