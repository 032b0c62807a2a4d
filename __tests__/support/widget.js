// The library draws with this function and does not export it from its root.
import { buildWidgetTree } from "react-native-android-widget/src/api/build-widget-tree";

function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

/** Returns the props of every native view in the widget's last drawing, root first. */
export function listWidgetProps({ services }, colorScheme = "light") {
  return listNodes(buildWidgetTree(services.widget.drawing[colorScheme])).map(({ props }) => props);
}

export function listWidgetTexts(runtime) {
  return listWidgetProps(runtime).flatMap(({ text }) => text ?? []);
}

export function listWidgetButtonLabels(runtime) {
  return listWidgetProps(runtime)
    .filter(({ clickAction }) => clickAction === "LOG_BRONZE")
    .map(({ accessibilityLabel }) => accessibilityLabel);
}

/** Taps the view with the accessibility `label`, and resolves when the widget task has ended. */
export function tapWidget(runtime, label) {
  const props = listWidgetProps(runtime).find((other) => other.accessibilityLabel === label);
  return runtime.services.widget.runTask({
    actionId: props.clickAction,
    data: props.clickActionData,
  });
}
