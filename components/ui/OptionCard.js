import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { View } from "react-native";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Typography } from "./Typography";

const MARKS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

/** A full-width choice. `role` is "radio" or "checkbox". */
export function OptionCard({ title, description, leading, isSelected, role = "radio", onPress }) {
  return (
    <Touchable
      role={role}
      aria-label={[title, description].filter(Boolean).join(", ")}
      aria-checked={isSelected}
      className={`flex-row items-center gap-3 rounded-card border bg-card px-4 py-3.5 ${isSelected ? "border-textStrong" : "border-divider"}`}
      onPress={onPress}
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <Typography variant="control">{title}</Typography>
        {Boolean(description) && <Typography variant="detail">{description}</Typography>}
      </View>
      <Icon
        icon={isSelected ? MARKS[role].selected : MARKS[role].unselected}
        size={22}
        tone={isSelected ? "textStrong" : "controlBorder"}
      />
    </Touchable>
  );
}
