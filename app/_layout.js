import { Stack } from "expo-router";
import { NotificationNavigator } from "../components/notifications/NotificationNavigator";
import { LaunchLockGate } from "../components/pin/LaunchLockGate";
import { PinGate } from "../components/pin/PinGate";
import { NavigationTheme } from "../components/shell/NavigationTheme";
import { useFailedSaveToast } from "../hooks/shell/useFailedSaveToast";
import { useSetting } from "../hooks/useSetting";

export { RenderErrorScreen as ErrorBoundary } from "../components/shell/RenderErrorScreen";

function renderScreenLayout({ children }) {
  return <LaunchLockGate>{children}</LaunchLockGate>;
}

export default function RootLayout() {
  const isOnboarded = useSetting("onboarded");
  useFailedSaveToast();
  return (
    <NavigationTheme>
      <PinGate>
        <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
        <NotificationNavigator />
      </PinGate>
    </NavigationTheme>
  );
}
