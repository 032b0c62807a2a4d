import { WidgetPreviewStandIn } from "./WidgetPreview";

/**
 * Simulates a launcher. `add` places a widget, `drawing` is what it last drew (`{ light, dark }`),
 * and `runTask` sends it an event. Set `canPin` to false for a launcher without a prompt.
 */
export function createWidgetStandIn() {
  let size = null;
  let taskHandler = null;

  const widget = {
    isSupported: true,
    canPin: true,
    pinRequestCount: 0,
    drawing: null,
    Preview: WidgetPreviewStandIn,
    getTodayUrl: () => "cairnwell:///",
    async update(renderWidget) {
      if (size) widget.drawing = renderWidget(size);
    },
    async requestPin() {
      widget.pinRequestCount += 1;
      return widget.canPin;
    },
    registerTask(handler) {
      taskHandler = handler;
    },

    runTask: (event = { data: {} }) => taskHandler(event),
    add(sizeOverrides) {
      size = { width: 320, height: 200, fontScale: 1, ...sizeOverrides };
      return widget.runTask();
    },
  };
  return widget;
}
