import * as SplashScreen from "expo-splash-screen";
import * as SystemUI from "expo-system-ui";

export const systemUi = {
  keepSplashVisible: () => SplashScreen.preventAutoHideAsync(),
  hideSplash: () => SplashScreen.hideAsync(),
  setBackgroundColor: (color) => SystemUI.setBackgroundColorAsync(color),
};
