import { Children } from "react";
import { Text, View } from "react-native";
import { FlexWidget, SvgWidget, TextWidget } from "react-native-android-widget";
import { SvgXml } from "react-native-svg";

// The widget picks its layout from fontScale, which is always 1 in a browser. This marker keeps the
// large-text screenshots from enlarging text that was laid out for that scale.
const UNSCALED_DATA_SET = { "is-scaled": "true" };

function toViewStyle({ flexGap, width, height, ...style }) {
  const toDimension = (value) => (value === "match_parent" ? "100%" : value);
  return { ...style, gap: flexGap, width: toDimension(width), height: toDimension(height) };
}

function WidgetElement({ element: { type, props } }) {
  if (type === SvgWidget) return <SvgXml xml={props.svg} {...props.style} />;
  if (type === TextWidget) {
    return (
      <Text dataSet={UNSCALED_DATA_SET} numberOfLines={props.maxLines} style={props.style}>
        {props.text}
      </Text>
    );
  }
  if (type !== FlexWidget) return <WidgetElement element={type(props)} />;
  return (
    <View style={toViewStyle(props.style)}>
      {Children.toArray(props.children).map((child) => (
        <WidgetElement key={child.key} element={child} />
      ))}
    </View>
  );
}

/** Approximates the library's WidgetPreview, which draws with Android views. */
export function WidgetPreviewStandIn({ renderWidget, width, height }) {
  return (
    <View testID="widget-preview" style={{ width, height }}>
      <WidgetElement element={renderWidget({ width, height })} />
    </View>
  );
}
