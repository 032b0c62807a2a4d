import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { RuntimeContext } from "../../context/RuntimeContext";
import { FeedbackProvider } from "./FeedbackProvider";
import { FormattersProvider } from "./FormattersProvider";
import { StartupGate } from "./StartupGate";
import { ThemeRoot } from "./ThemeRoot";

export function AppProviders({ runtime, children }) {
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeRoot>
                <FormattersProvider>
                  <FeedbackProvider>
                    <StartupGate>{children}</StartupGate>
                  </FeedbackProvider>
                </FormattersProvider>
              </ThemeRoot>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeContext>
  );
}
