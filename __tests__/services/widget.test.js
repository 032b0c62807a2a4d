import { AppRegistry, PixelRatio, Platform } from "react-native";
import { androidWidgetModule } from "../support/nativeModules";

// The library and the adapter are loaded after the native mocks are installed.
const { TextWidget } = require("react-native-android-widget");
const { widget } = require("../../services/widget");

const WIDGET_INFO = { widgetName: "Habits", widgetId: 7, width: 300, height: 200 };

function renderSize({ width, height, fontScale }) {
  return {
    light: <TextWidget text={`${width} ${height} ${fontScale}`} />,
    dark: <TextWidget text="dark" />,
  };
}

async function updateWidget() {
  androidWidgetModule.getWidgetInfo.mockResolvedValueOnce([WIDGET_INFO]);
  await widget.update(renderSize);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.clearAllMocks());

test("isSupported is true only on Android", () => {
  expect(widget.isSupported).toBe(Platform.select({ android: true, ios: false }));
});

test("getTodayUrl is the root of the app's scheme", () => {
  expect(widget.getTodayUrl()).toBe("cairnwell:///");
});

if (Platform.OS === "android") {
  test("update draws both themes at the widget's size and the font scale", async () => {
    jest.spyOn(PixelRatio, "getFontScale").mockReturnValueOnce(1.5);

    await updateWidget();

    expect(androidWidgetModule.getWidgetInfo).toHaveBeenCalledWith("Habits");
    expect(androidWidgetModule.drawWidgetById.mock.calls).toMatchObject([
      [
        { light: { props: { text: "300 200 1.5" } }, dark: { props: { text: "dark" } } },
        "Habits",
        7,
      ],
    ]);
  });

  test("requestPin passes the widget's name", async () => {
    await widget.requestPin();

    expect(androidWidgetModule.requestPinWidget).toHaveBeenCalledWith("Habits");
  });

  test("registerTask passes a click and its parsed data to the handler", async () => {
    const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
    const handler = jest.fn();
    widget.registerTask(handler);
    const [[, getTask]] = registerHeadlessTask.mock.calls;

    await getTask()({
      ...WIDGET_INFO,
      widgetAction: "WIDGET_CLICK",
      clickAction: "LOG_BRONZE",
      clickActionData: '{"habitId":"walk"}',
    });

    expect(handler).toHaveBeenCalledWith({ actionId: "LOG_BRONZE", data: { habitId: "walk" } });
  });
} else {
  test("update draws nothing", async () => {
    await updateWidget();

    expect(androidWidgetModule.drawWidgetById).not.toHaveBeenCalled();
  });
}
