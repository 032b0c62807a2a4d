import "../design/global.css";
import { ExpoRoot } from "expo-router";
import { AppProviders } from "../components/shell/AppProviders";
import { routeContext } from "./routeContext";

/** Returns the root component. Its props, such as `location`, go to ExpoRoot. */
export function createApp(runtime) {
  runtime.services.systemUi.keepSplashVisible();
  return function App(routerProps) {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routeContext} {...routerProps} />
      </AppProviders>
    );
  };
}
