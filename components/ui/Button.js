import { ActivityIndicator } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

const VARIANTS = {
  primary: { surfaceClass: "bg-action", tone: "onAction" },
  secondary: { surfaceClass: "border border-divider bg-inset", tone: "textStrong" },
  danger: { surfaceClass: "bg-dangerTint", tone: "danger" },
  plain: { surfaceClass: "", tone: "textBody" },
  outline: { surfaceClass: "border border-divider bg-card", tone: "textStrong" },
};

/** `isPill` gives the compact rounded form that headers use. */
export function Button({
  label,
  icon,
  iconTone,
  variant = "primary",
  isPill = false,
  isBusy = false,
  disabled = false,
  className = "",
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { surfaceClass, tone } = VARIANTS[variant];
  const shapeClass = isPill ? "shrink rounded-full py-2" : "rounded-control py-4";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      disabled={disabled || isBusy}
      className={`flex-row items-center justify-center gap-2 px-4 ${shapeClass} ${surfaceClass} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isBusy && <Icon icon={icon} size={18} tone={iconTone ?? tone} />}
      <Typography variant="control" tone={tone} className="shrink text-center">
        {label}
      </Typography>
    </Touchable>
  );
}
