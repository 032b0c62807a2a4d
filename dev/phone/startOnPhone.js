import { isRunningInExpoGo, registerRootComponent } from "expo";
import { getItem, setItem } from "expo-secure-store";
import { DevSettings } from "react-native";
import { createApp } from "../../runtime/createApp";
import { createRuntime } from "../../runtime/createRuntime";
import { registerBackgroundTasks } from "../../runtime/registerBackgroundTasks";
import { createDeviceServices } from "../../services/createDeviceServices";
import { createFakeCrisisSource } from "../fakeCrisis";
import { applyScenarios, SCENARIOS } from "../scenarios/applyScenarios";
import { createWidgetStandIn } from "../standIns/widget";

// The secure store is used because it can be read synchronously, before the runtime exists.
const SCENARIO_KEY = "dev.scenario";

function registerScenarioMenu() {
  const items = ["none", ...Object.keys(SCENARIOS)].map((name) => ({
    name: `Scenario: ${name}`,
    callback() {
      setItem(SCENARIO_KEY, name);
      DevSettings.reload();
    },
  }));
  if (isRunningInExpoGo())
    items.forEach(({ name, callback }) => DevSettings.addMenuItem(name, callback));
  else require("expo-dev-client").registerDevMenuItems(items);
}

// Expo Go has neither the widget's native module nor background tasks on Android.
function createExpoGoServices({ notifications, widget }) {
  return {
    notifications: { ...notifications, async registerActionTask() {} },
    widget: { ...createWidgetStandIn(), isSupported: widget.isSupported },
  };
}

export function startOnPhone() {
  const deviceServices = createDeviceServices();
  const services = {
    ...deviceServices,
    crisisSource: createFakeCrisisSource(),
    ...(isRunningInExpoGo() && createExpoGoServices(deviceServices)),
  };
  const runtime = createRuntime(applyScenarios(services, [getItem(SCENARIO_KEY) ?? "none"]));
  registerScenarioMenu();
  registerBackgroundTasks(runtime);
  registerRootComponent(createApp(runtime));
}
