import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { useEffect } from "react";
import { useColorScheme, View } from "react-native";
import { useServices } from "../../context/RuntimeContext";
import { ThemeContext } from "../../context/ThemeContext";
import { PALETTES } from "../../design/theme";
import { useSetting } from "../../hooks/useSetting";
import { mapValues } from "../../utils/collections";

const THEMES = mapValues(PALETTES, (colors, colorScheme) => ({ colorScheme, colors }));
const VARIABLES = mapValues(PALETTES, (colors) => vars(colors));

export function ThemeRoot({ children }) {
  const { systemUi } = useServices();
  const themeSetting = useSetting("theme");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = themeSetting === "system" ? systemScheme : themeSetting;

  useEffect(() => {
    systemUi.setBackgroundColor(PALETTES[colorScheme].canvas);
  }, [colorScheme, systemUi]);

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <View className="flex-1 bg-canvas" style={VARIABLES[colorScheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}
