import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const SURFACE_CLASSES = { outline: "border border-divider bg-card", inset: "bg-inset", plain: "" };

export function IconButton({ icon, label, tone, variant = "outline", ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      className={`h-touch w-touch items-center justify-center rounded-full ${SURFACE_CLASSES[variant]}`}
    >
      <Icon icon={icon} tone={tone} />
    </Touchable>
  );
}
