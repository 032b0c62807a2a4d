import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

/** A short choice. `role` is "radio" or "checkbox" with `isSelected`, or "button" for a shortcut. */
export function Chip({
  label,
  icon,
  isSelected,
  role = "button",
  className = "",
  ...touchableProps
}) {
  const tone = isSelected ? "onAction" : "textStrong";
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      role={role}
      aria-checked={role === "button" ? undefined : Boolean(isSelected)}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-control border px-3 py-2 ${isSelected ? "border-action bg-action" : "border-divider bg-inset"} ${className}`}
    >
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <Typography variant="control" weight={500} tone={tone} className="shrink">
        {label}
      </Typography>
    </Touchable>
  );
}
