import "react-native-gesture-handler/jestSetup";
import { DEFAULT_NOW } from "./clock";

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// The real sheet opens and closes from layout events, which Jest does not produce.
jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/mock"));
// require.context is a Metro feature.
jest.mock("../../runtime/routeContext", () => ({
  routeContext: require("expo-router/internal/testing").requireContext(`${process.cwd()}/app`),
}));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(DEFAULT_NOW), doNotFake: ["nextTick", "queueMicrotask"] });
});

// react-native-switch logs this warning on every toggle, and no prop prevents it.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes("`useNativeDriver` was not specified"))
    logWarning(message, ...details);
};
