// Widget components are called as plain functions: they take no hooks and never return null.
import { FlexWidget, SvgWidget, TextWidget } from "react-native-android-widget";
import { getFontFamily, PALETTES, RADIUS } from "../design/theme";
import { createCairnSvg, createIconSvg } from "./svgMarkup";

export const CENTERED_STYLE = { alignItems: "center", justifyContent: "center" };

export function WidgetText({ text, color, fontSize = 13, weight = 400, maxLines = 1, textAlign }) {
  const style = { color, fontSize, textAlign, fontFamily: getFontFamily(weight) };
  return <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />;
}

export function WidgetSvg({ svg, size }) {
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

export function WidgetCairnMark({ size }) {
  return <WidgetSvg size={size} svg={createCairnSvg((tier) => ({ fill: PALETTES.dark[tier] }))} />;
}

export function WidgetIconTile({ icon, tone, size, colors }) {
  const style = {
    ...CENTERED_STYLE,
    width: size,
    height: size,
    borderRadius: RADIUS.control,
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <FlexWidget style={style}>
      <WidgetSvg svg={createIconSvg(icon, colors[tone])} size={size / 2} />
    </FlexWidget>
  );
}
