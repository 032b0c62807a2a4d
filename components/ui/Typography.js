import { Text } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { getFontFamily, TEXT_STYLES } from "../../design/theme";

const DEFAULT_TONE_BY_VARIANT = {
  paragraph: "textBody",
  detail: "textSubtle",
  overline: "textSubtle",
  tab: "textSubtle",
};

const EXTRA_STYLE_BY_VARIANT = {
  metric: { letterSpacing: -1.5, fontVariant: ["tabular-nums"] },
  display: { letterSpacing: -1 },
  title: { letterSpacing: -0.6 },
  prompt: { letterSpacing: -0.3 },
  overline: { letterSpacing: 0.6, textTransform: "uppercase" },
};

/**
 * All text. `variant` is a text token, `tone` a colour token and `weight` 400 to 700.
 * Use `className` for layout and alignment only.
 */
export function Typography({ variant = "paragraph", tone, weight, style, ...textProps }) {
  const { colors } = useTheme();
  const color = colors[tone ?? DEFAULT_TONE_BY_VARIANT[variant] ?? "textStrong"];
  const fontStyle = weight && { fontFamily: getFontFamily(weight) };
  return (
    <Text
      {...textProps}
      style={[TEXT_STYLES[variant], EXTRA_STYLE_BY_VARIANT[variant], { color }, fontStyle, style]}
    />
  );
}
