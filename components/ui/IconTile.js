import { View } from "react-native";
import { useTheme } from "../../context/ThemeContext";
import { Icon } from "./Icon";

export function IconTile({ icon, tone, size = 44 }) {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center rounded-control"
      style={{ width: size, height: size, backgroundColor: colors[`${tone}Tint`] }}
    >
      <Icon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}
