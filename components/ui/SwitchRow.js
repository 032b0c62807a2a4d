import { View } from "react-native";
import { Switch } from "react-native-switch";
import { useTheme } from "../../context/ThemeContext";
import { ListRow } from "./ListRow";

// react-native-switch drops its accessibility state, so the row is the switch and this only draws.
function SwitchGraphic({ isOn }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="pointer-events-none">
      <Switch
        value={isOn}
        focusable={false}
        circleSize={22}
        barHeight={28}
        circleBorderWidth={0}
        switchWidthMultiplier={2.2}
        switchLeftPx={2.2}
        switchRightPx={2.2}
        renderActiveText={false}
        renderInActiveText={false}
        backgroundActive={colors.progress}
        backgroundInactive={colors.controlBorder}
        circleActiveColor={colors.card}
        circleInActiveColor={colors.card}
        circleActiveBorderColor={colors.card}
        circleInactiveBorderColor={colors.card}
      />
    </View>
  );
}

export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchGraphic isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
