// Mocks at the native boundary, so that each library's own JavaScript runs. A library reads its
// native module when it is loaded, so load it with `require` after importing this file.
import { NativeModulesProxy } from "expo-modules-core";
import { NativeModules } from "react-native";
import appConfig from "../../app.config";

function createAsyncMock(value) {
  return jest.fn(async () => value);
}

export const expoModules = {
  ExponentConstants: { manifest: appConfig, executionEnvironment: "bare" },
  ExpoAudio: { AudioPlayer: jest.fn(), AudioRecorder: jest.fn() },
  ExpoBackgroundNotificationTasksModule: { registerTaskAsync: createAsyncMock(null) },
  ExpoNotificationCategoriesModule: { setNotificationCategoryAsync: createAsyncMock() },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: createAsyncMock() },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: createAsyncMock({ status: "denied", granted: false, canAskAgain: true }),
    requestPermissionsAsync: createAsyncMock({ status: "granted", granted: true }),
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: createAsyncMock([]),
    dismissNotificationAsync: createAsyncMock(),
    dismissAllNotificationsAsync: createAsyncMock(),
  },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: createAsyncMock([]),
    scheduleNotificationAsync: createAsyncMock(),
    cancelScheduledNotificationAsync: createAsyncMock(),
    cancelAllScheduledNotificationsAsync: createAsyncMock(),
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  },
  ExpoNotificationsHandlerModule: { handleNotificationAsync: createAsyncMock() },
  ExpoTaskManager: { EVENT_NAME: "TaskManager.executeTask", notifyTaskFinishedAsync: jest.fn() },
};

export const androidWidgetModule = {
  getWidgetInfo: createAsyncMock([]),
  drawWidgetById: jest.fn(),
  requestPinWidget: createAsyncMock(true),
};

for (const [name, nativeModule] of Object.entries(expoModules)) {
  globalThis.expo.modules[name] = { ...nativeModule, removeListeners() {} };
}
Object.assign(NativeModules, {
  AndroidWidget: androidWidgetModule,
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
});
NativeModules.SourceCode.getConstants = () => ({ scriptURL: "assets://index.bundle" });
// jest-expo mocks the module that exists only in Expo Go.
delete NativeModulesProxy.ExpoGo;
