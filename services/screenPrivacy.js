import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. Android's only means also blocks screenshots. */
export const screenPrivacy =
  Platform.OS === "ios"
    ? {
        enable: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
        disable: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
      }
    : {
        enable: () => ScreenCapture.preventScreenCaptureAsync(),
        disable: () => ScreenCapture.allowScreenCaptureAsync(),
      };
