import * as Linking from "expo-linking";
import { PixelRatio, Platform } from "react-native";
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  WidgetPreview,
} from "react-native-android-widget";

// The widget's name in app.config.js.
const WIDGET_NAME = "Habits";

// On iOS the library's functions do nothing.
export const widget = {
  isSupported: Platform.OS === "android",
  Preview: WidgetPreview,
  getTodayUrl: () => Linking.createURL("/"),

  /** Draws `renderWidget({ width, height, fontScale })` on each widget on the home screen. */
  update: (renderWidget) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: ({ width, height }) =>
        renderWidget({ width, height, fontScale: PixelRatio.getFontScale() }),
    }),

  /** Opens the launcher's prompt to add the widget. Resolves to false if the launcher has none. */
  requestPin: () => requestPinWidget({ widgetName: WIDGET_NAME }),

  /** Runs `handler({ actionId, data })` on every widget event. actionId is set only for a click. */
  registerTask: (handler) =>
    registerWidgetTaskHandler(({ clickAction, clickActionData }) =>
      handler({ actionId: clickAction, data: clickActionData }),
    ),
};
