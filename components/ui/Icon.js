import { useTheme } from "../../context/ThemeContext";

/** A decorative lucide `icon`. The control that contains it carries the label. */
export function Icon({ icon: LucideIcon, size = 20, tone = "textStrong" }) {
  const { colors } = useTheme();
  return (
    <LucideIcon
      aria-hidden
      size={size}
      color={colors[tone]}
      strokeWidth={1.8}
      style={{ flexShrink: 0 }}
    />
  );
}
