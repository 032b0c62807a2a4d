import { Pressable } from "react-native";

/** The base of every control: at least 48 points high, with a role and pressed feedback. */
export function Touchable({ className = "", role = "button", disabled, ...pressableProps }) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      className={`min-h-touch active:opacity-70 ${disabled ? "opacity-40" : ""} ${className}`}
    />
  );
}
