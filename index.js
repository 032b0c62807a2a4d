import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createApp } from "./runtime/createApp";
import { createRuntime } from "./runtime/createRuntime";
import { registerBackgroundTasks } from "./runtime/registerBackgroundTasks";
import { createDeviceServices } from "./services/createDeviceServices";

const runtime = createRuntime(createDeviceServices());
registerBackgroundTasks(runtime);
registerRootComponent(createApp(runtime));
